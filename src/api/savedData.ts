import { readStoredValue, removeStoredValues, storageKeys, USER_KEY_PREFIX, writeStoredValue } from "@/lib/storage";
import { setServerTimeOffset, useClockStore } from "@/stores/clockStore";
import { useConnectionStore } from "@/stores/connectionStore";
import { replaceDevices, useDeviceStore } from "@/stores/deviceStore";
import { useSessionStore } from "@/stores/sessionStore";
import {
  alertEventSchema,
  deviceSchema,
  fenceSchema,
  isPinnedAlert,
  SECOND_MS,
  userSchema,
} from "@hereabouts/contract";
import { z } from "zod";
import { evictInaccessibleData } from "./evictInaccessibleData";
import { createAlertFeed, queryClient, queryKeys, type AlertFeed } from "./queryClient";

/** Positions change several times a second with 50 devices; they are written at most once in this interval. */
const POSITION_WRITE_DELAY_MS = SECOND_MS;
const MAX_SAVED_ALERT_COUNT = 100;

/** Loads the saved user, devices, fences and alerts. An unreadable entry does not affect the others. */
export async function restoreSavedData(): Promise<void> {
  const [offsetMs, user, devices, fences, alerts] = await Promise.all([
    readStoredValue(storageKeys.serverTimeOffset, z.number()),
    readStoredValue(storageKeys.profile, userSchema),
    readStoredValue(storageKeys.devices, z.array(deviceSchema)),
    readStoredValue(storageKeys.fences, z.array(fenceSchema)),
    readStoredValue(storageKeys.alerts, z.array(alertEventSchema)),
  ]);
  setServerTimeOffset(offsetMs ?? 0);
  useSessionStore.setState({ user });
  if (devices) replaceDevices(devices);
  if (fences) queryClient.setQueryData(queryKeys.fences, fences, { updatedAt: 0 });
  if (alerts) queryClient.setQueryData(queryKeys.alertFeed, createAlertFeed(alerts), { updatedAt: 0 });
  evictInaccessibleData();
}

/** Saves the data of the session with `token` whenever it changes, until the returned function is called. */
export function startSavingData(token: string): () => void {
  const savedSourcesByKey = new Map<string, unknown>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function saveIfChanged<Source>(
    key: string,
    source: Source | null | undefined,
    serialize?: (source: Source) => unknown,
  ): void {
    if (source === null || source === undefined || savedSourcesByKey.get(key) === source) return;
    if (useSessionStore.getState().token !== token) return;
    savedSourcesByKey.set(key, source);
    writeStoredValue(key, serialize ? serialize(source) : source);
  }

  function saveStores(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    const { devicesById, isLoaded } = useDeviceStore.getState();
    if (isLoaded) saveIfChanged(storageKeys.devices, devicesById, Object.values);
    saveIfChanged(storageKeys.profile, useSessionStore.getState().user, (user) => ({ ...user, pushTokens: [] }));
    saveIfChanged(storageKeys.serverTimeOffset, useClockStore.getState().offsetMs);
  }

  function saveQueries(): void {
    saveIfChanged(storageKeys.fences, queryClient.getQueryData(queryKeys.fences));
    saveIfChanged(
      storageKeys.alerts,
      queryClient.getQueryData<AlertFeed>(queryKeys.alertFeed)?.pages[0]?.alerts,
      (alerts) => alerts.filter((alert, index) => index < MAX_SAVED_ALERT_COUNT || isPinnedAlert(alert)),
    );
  }

  const unsubscribeFunctions = [
    useSessionStore.subscribe(saveStores),
    useDeviceStore.subscribe((state, previousState) => {
      const hasSameDevices = Object.keys(state.devicesById).join() === Object.keys(previousState.devicesById).join();
      if (hasSameDevices && previousState.isLoaded) writeTimer ??= setTimeout(saveStores, POSITION_WRITE_DELAY_MS);
      else saveStores();
    }),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === "updated") saveQueries();
    }),
  ];
  saveStores();
  return () => {
    clearTimeout(writeTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Removes the account's data from memory and from storage. */
export function clearSavedData(): Promise<void> {
  useDeviceStore.setState(useDeviceStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  queryClient.clear();
  return removeStoredValues(USER_KEY_PREFIX);
}
