import { z } from "zod";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "./time";

export const deviceStatusSchema = z.enum(["online", "stale", "offline"]);
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

const TOLERATED_INTERVAL_COUNT = 3;
const MIN_REPORT_TIMEOUT_MS = 30 * MINUTE_MS;

/** Returns the status at server time `nowMs`. A device without a fix is offline. */
export function getDeviceStatus(
  device: { lastFix: { ts: string } | null; updateIntervalSec: number },
  nowMs: number,
): DeviceStatus {
  if (!device.lastFix) return "offline";
  const ageMs = nowMs - Date.parse(device.lastFix.ts);
  if (ageMs <= TOLERATED_INTERVAL_COUNT * device.updateIntervalSec * SECOND_MS) return "online";
  return ageMs < DAY_MS ? "stale" : "offline";
}

/** Returns the duration without any report after which a reportTimeout alert is due. */
export function getReportTimeoutMs(updateIntervalSec: number): number {
  return Math.max(TOLERATED_INTERVAL_COUNT * updateIntervalSec * SECOND_MS, MIN_REPORT_TIMEOUT_MS);
}
