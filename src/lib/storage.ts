import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { runInBackground } from "./runInBackground";

/** Keys with this prefix hold one account's data and are removed when its session ends. */
export const USER_KEY_PREFIX = "user/";
export const HISTORY_KEY_PREFIX = `${USER_KEY_PREFIX}history/`;

/** Every AsyncStorage key of the app. */
export const storageKeys = {
  appearance: "appearance",
  launchPushId: "launchPushId",
  serverTimeOffset: "serverTimeOffset",
  profile: `${USER_KEY_PREFIX}profile`,
  devices: `${USER_KEY_PREFIX}devices`,
  fences: `${USER_KEY_PREFIX}fences`,
  alerts: `${USER_KEY_PREFIX}alerts`,
  hasSeenPushPrompt: `${USER_KEY_PREFIX}hasSeenPushPrompt`,
  getHistoryKey: (deviceId: string): string => HISTORY_KEY_PREFIX + deviceId,
} as const;

/** Returns the value under `key`, or null if it is missing, corrupt or does not match `schema`. */
export async function readStoredValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Stored value ${key} is unreadable: ${(error as Error).name}`);
    return null;
  }
}

export function writeStoredValue(key: string, value: unknown): void {
  runInBackground(`Writing ${key}`, AsyncStorage.setItem(key, JSON.stringify(value)));
}

/** Removes every key that starts with `prefix`, except `retainedKeys`. */
export async function removeStoredValues(prefix: string, retainedKeys: string[] = []): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix) && !retainedKeys.includes(key));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
