import type { Change } from "../stream/publishChanges";
import type { BatchChanges } from "./batchChanges";

/** Returns one stream event per changed device and per changed fence. */
export function listReportEvents({ changedDevices, changedFences }: BatchChanges): Change[] {
  const changes: Change[] = [];
  for (const device of changedDevices) changes.push({ type: "deviceState", deviceId: device.id, state: device });
  for (const [{ isEnterArmed: _isEnterArmed, ...fence }, deviceId] of changedFences) {
    changes.push({ type: "event", deviceId, event: { type: "fence", fence: { ...fence, deviceId } } });
  }
  return changes;
}
