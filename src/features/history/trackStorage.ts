import { readStoredValue, storageKeys, writeStoredValue } from "@/lib/storage";
import { useDeviceStore } from "@/stores/deviceStore";
import { useSessionStore } from "@/stores/sessionStore";
import { appendLiveFix, EMPTY_SAVED_TRACK, getSavedPoints, savedTrackSchema, type SavedTrack } from "./savedTrack";
import { sliceTrack, type Period, type Track } from "./track";

export async function readSavedTrack(deviceId: string): Promise<SavedTrack> {
  return (await readStoredValue(storageKeys.getHistoryKey(deviceId), savedTrackSchema)) ?? EMPTY_SAVED_TRACK;
}

/** Returns the saved points in `period`, up to the device's last fix, which is saved more often than its track. */
export async function readSavedPeriod(deviceId: string, period: Period): Promise<Track> {
  let savedTrack = await readSavedTrack(deviceId);
  const device = useDeviceStore.getState().devicesById[deviceId];
  if (device?.lastFix) savedTrack = appendLiveFix(savedTrack, device.lastFix, device.updateIntervalSec);
  return sliceTrack(getSavedPoints(savedTrack), period);
}

/** Writes nothing if the session with `token` has ended or has lost access to the device. */
export function writeSavedTrack(token: string, deviceId: string, savedTrack: SavedTrack): void {
  if (useSessionStore.getState().token !== token || !(deviceId in useDeviceStore.getState().devicesById)) return;
  writeStoredValue(storageKeys.getHistoryKey(deviceId), savedTrackSchema.encode(savedTrack));
}
