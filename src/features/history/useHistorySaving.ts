import { runInBackground } from "@/lib/runInBackground";
import { getServerNowMs } from "@/stores/clockStore";
import { useConnectionStore } from "@/stores/connectionStore";
import { useDeviceStore } from "@/stores/deviceStore";
import { useSessionStore } from "@/stores/sessionStore";
import { SECOND_MS, type Device, type Fix } from "@hereabouts/contract";
import { useEffect } from "react";
import { fetchTrack } from "./api";
import { resolveRange } from "./ranges";
import { appendLiveFix, isRefreshDue, MAX_FETCHED_POINT_COUNT } from "./savedTrack";
import { readSavedTrack, writeSavedTrack } from "./trackStorage";

/** Devices are saved one at a time with this delay, which limits the request rate. */
const QUEUE_DELAY_MS = 250;
const DEVICE_SAVE_INTERVAL_MS = 30 * SECOND_MS;

function startSavingHistory(token: string): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  /** The devices that need saving, with their unsaved fixes. */
  const queue = new Map<string, Fix[]>();
  const saveTimesMs = new Map<string, number>();

  function enqueueDevice(deviceId: string, ...fixes: Fix[]): void {
    queue.set(deviceId, [...(queue.get(deviceId) ?? []), ...fixes]);
  }

  function enqueueNewFixes(previousDevicesById: Record<string, Device>): void {
    for (const { id, lastFix } of Object.values(useDeviceStore.getState().devicesById)) {
      if (lastFix && lastFix.id !== previousDevicesById[id]?.lastFixId) enqueueDevice(id, lastFix);
    }
  }

  async function saveDevice({ id, updateIntervalSec }: Device, fixes: Fix[]): Promise<void> {
    const storedTrack = await readSavedTrack(id);
    const savedTrack = fixes.reduce((track, fix) => appendLiveFix(track, fix, updateIntervalSec), storedTrack);
    if (savedTrack !== storedTrack) writeSavedTrack(token, id, savedTrack);
    const nowMs = getServerNowMs();
    if (!isRefreshDue(savedTrack, nowMs)) return;
    // The next save retries a refresh that is skipped or fails.
    enqueueDevice(id);
    if (useConnectionStore.getState().syncError) return;
    const fetchedPoints = await fetchTrack(id, resolveRange("last24Hours", nowMs), signal, MAX_FETCHED_POINT_COUNT);
    writeSavedTrack(token, id, { fetchedAtMs: nowMs, fetchedPoints, livePoints: [] });
  }

  async function saveNextDevice(): Promise<void> {
    // The absolute value covers a phone clock that has been set back.
    const isDue = (id: string): boolean => Math.abs(Date.now() - (saveTimesMs.get(id) ?? 0)) >= DEVICE_SAVE_INTERVAL_MS;
    const entry = [...queue].find(([id]) => isDue(id));
    if (!entry) return;
    const [deviceId, fixes] = entry;
    queue.delete(deviceId);
    saveTimesMs.set(deviceId, Date.now());
    const device = useDeviceStore.getState().devicesById[deviceId];
    if (device) await saveDevice(device, fixes);
  }

  function processQueue(): void {
    if (signal.aborted) return;
    runInBackground(
      "Saving history",
      saveNextDevice().finally(() => setTimeout(processQueue, QUEUE_DELAY_MS)),
    );
  }

  const unsubscribe = useDeviceStore.subscribe((_state, previousState) => enqueueNewFixes(previousState.devicesById));
  enqueueNewFixes({});
  processQueue();
  return () => {
    unsubscribe();
    abortController.abort();
  };
}

/** Keeps the last 24 hours of every device in storage for the duration of the session. */
export function useHistorySaving(): void {
  const token = useSessionStore((state) => state.token);
  useEffect(() => (token === null ? undefined : startSavingHistory(token)), [token]);
}
