import { runInBackground } from "@/lib/runInBackground";
import { readStoredValue, storageKeys, writeStoredValue } from "@/lib/storage";
import {
  PUSH_CHANNEL_BY_TYPE,
  pushDataSchema,
  pushTokenSchema,
  SECOND_MS,
  type PushData,
  type PushToken,
} from "@hereabouts/contract";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";
import type { PushPermission, PushService } from "../pushService";
import { createNotificationChannels } from "./notificationChannels";

/** iOS leaves a token request pending while it cannot reach APNs. */
const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

type PushHandler = (data: PushData) => void;

/** On both platforms and in every app state, `content.data` is the parsed `body` key of the payload. */
function parsePushData(notification: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(notification.request.content.data).data;
}

function forwardPush(notification: Notifications.Notification, handler: PushHandler): void {
  const data = parsePushData(notification);
  if (data) handler(data);
}

async function forwardLaunchPush(handler: PushHandler): Promise<void> {
  const notification = Notifications.getLastNotificationResponse()?.notification;
  if (!notification) return;
  Notifications.clearLastNotificationResponse();
  // Android delivers the launch intent again when it restores the app from the recent apps.
  const pushId = `${notification.request.identifier}/${notification.date}`;
  if (pushId === (await readStoredValue(storageKeys.launchPushId, z.string()))) return;
  writeStoredValue(storageKeys.launchPushId, pushId);
  forwardPush(notification, handler);
}

async function isSosChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(PUSH_CHANNEL_BY_TYPE.sos);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return (await isSosChannelBlocked()) ? "denied" : "granted";
  // Android 13 reports the status "denied" before the first request too.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function requestPermission(): Promise<PushPermission> {
  if (Platform.OS === "android") await createNotificationChannels();
  await Notifications.requestPermissionsAsync();
  return getPermission();
}

async function registerPhone(): Promise<PushToken> {
  // Android 12 and earlier grant the permission without a request.
  if (Platform.OS === "android") await createNotificationChannels();
  const deviceToken = await new Promise<Notifications.DevicePushToken>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No push token within ${TOKEN_TIMEOUT_MS} ms`)), TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
  return pushTokenSchema.parse({ token: deviceToken.data as unknown, platform: deviceToken.type });
}

export function createPushService(): PushService {
  // Without a handler, a push that arrives in the foreground is neither shown nor heard.
  Notifications.setNotificationHandler({
    handleNotification: (notification) =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: parsePushData(notification)?.type !== "acknowledgement",
        shouldSetBadge: false,
      }),
  });
  return {
    getPermission,
    requestPermission,
    openSettings,
    register: registerPhone,
    onTokenChange: (handler) => {
      let previousToken: unknown;
      // Each token request also emits this event, so an unchanged token must not start another request.
      const subscription = Notifications.addPushTokenListener(({ data: token }) => {
        if (token === previousToken) return;
        previousToken = token;
        handler();
      });
      return () => subscription.remove();
    },
    onReceive: (handler) => {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        forwardPush(notification, handler),
      );
      return () => subscription.remove();
    },
    onOpen: (handler) => {
      const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
        Notifications.clearLastNotificationResponse();
        forwardPush(notification, handler);
      });
      runInBackground("Reading the launch push", forwardLaunchPush(handler));
      return () => subscription.remove();
    },
  };
}
