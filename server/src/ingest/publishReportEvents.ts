import { createFix, type DeviceState } from "@hereabouts/contract";
import type { Database } from "../database/connection";
import { publishChanges, type Change } from "../stream/publishChanges";
import type { BatchChanges } from "./batchChanges";
import type { DeviceSnapshot } from "./deviceSnapshots";

function serializeDeviceState({ id, lastFix, lastSeenAtMs, batteryPct, firmware }: DeviceSnapshot): DeviceState {
  return {
    lastFix: lastFix && createFix(id, new Date(lastFix.tsMs), lastFix),
    lastSeenAt: lastSeenAtMs === null ? null : new Date(lastSeenAtMs).toISOString(),
    batteryPct,
    firmware,
  };
}

/** Publishes one event per changed device and per changed fence. */
export function publishReportEvents(
  transaction: Database,
  { changedDevices, changedFences }: BatchChanges,
): Promise<void> {
  const changes: Change[] = [];
  for (const device of changedDevices) {
    const deviceId = device.id;
    changes.push({
      type: "event",
      deviceId,
      event: { type: "deviceState", deviceId, state: serializeDeviceState(device) },
    });
  }
  for (const [{ isEnterArmed: _isEnterArmed, ...fence }, deviceId] of changedFences) {
    changes.push({ type: "event", deviceId, event: { type: "fence", fence: { ...fence, deviceId } } });
  }
  return publishChanges(transaction, changes);
}
