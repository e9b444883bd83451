import { i18n } from "@/i18n";
import type { PushChannelId } from "@hereabouts/contract";
import {
  AndroidAudioUsage,
  AndroidImportance,
  setNotificationChannelAsync,
  type NotificationChannelInput,
} from "expo-notifications";

// A channel without `sound` has the default sound; any string, "default" included, names a bundled file.
// Android fixes these settings when it first creates a channel, so a later change requires a new channel id.
const SETTINGS_BY_CHANNEL: Record<PushChannelId, Omit<NotificationChannelInput, "name">> = {
  sos: {
    importance: AndroidImportance.MAX,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800],
  },
  "fence-exit": { importance: AndroidImportance.HIGH, enableVibrate: true },
  "report-timeout": { importance: AndroidImportance.HIGH, enableVibrate: true },
  "fence-enter": { importance: AndroidImportance.DEFAULT },
  "low-battery": { importance: AndroidImportance.DEFAULT },
  acknowledgement: { importance: AndroidImportance.LOW, sound: null },
};

/** Creates the Android channels that the server addresses. Idempotent. */
export async function createNotificationChannels(): Promise<void> {
  const channelIds = Object.keys(SETTINGS_BY_CHANNEL) as PushChannelId[];
  await Promise.all(
    channelIds.map((id) =>
      setNotificationChannelAsync(id, { name: i18n.t(`alerts.push.channels.${id}`), ...SETTINGS_BY_CHANNEL[id] }),
    ),
  );
}
