import { MAX_CLOCK_SKEW_MS, MINUTE_MS, type Alarm, type EmergencyAlertType } from "@hereabouts/contract";
import type { ReportTime } from "./resolveReportTime";

const DUPLICATE_ALARM_WINDOW_MS = 2 * MINUTE_MS;
const SOS_ENDED_WINDOW_MS = 30 * MINUTE_MS;

export type AlarmReceipt = { alarm: Alarm } & Pick<ReportTime, "reportedTsMs" | "receivedAtMs">;

/** The earlier alarms of one device. */
export interface AlarmHistory {
  receipts: AlarmReceipt[];
  /** The ts of each SOS alert. */
  sosTimesMs: number[];
}

function isDuplicateAlarm({ receipts }: AlarmHistory, alarm: Alarm, time: ReportTime): boolean {
  // A restarted tracker reuses its dates, so only a plausible ts identifies an alarm indefinitely.
  const isIdentifiedByTs = time.reportedTsMs !== null && !time.isImplausible;
  return receipts.some(
    (receipt) =>
      receipt.alarm === alarm &&
      receipt.reportedTsMs === time.reportedTsMs &&
      (isIdentifiedByTs || Math.abs(time.receivedAtMs - receipt.receivedAtMs) <= DUPLICATE_ALARM_WINDOW_MS),
  );
}

/** Returns the range of ts in which an SOS is the one that a sosEnded at `time` ends. */
export function getSosEndedWindow({ tsMs, timeSource }: ReportTime): { startMs: number; endMs: number } {
  // The SOS can be dated by a tracker clock that is ahead of the clock that dated the sosEnded.
  return { startMs: tsMs - SOS_ENDED_WINDOW_MS, endMs: timeSource === "tracker" ? tsMs : tsMs + MAX_CLOCK_SKEW_MS };
}

/** Returns the type of the alert that `alarm` raises, or null if it raises none. */
export function evaluateAlarm(history: AlarmHistory, alarm: Alarm, time: ReportTime): EmergencyAlertType | null {
  if (isDuplicateAlarm(history, alarm, time)) return null;
  if (alarm !== "sosEnded") return alarm;
  const { startMs, endMs } = getSosEndedWindow(time);
  return history.sosTimesMs.some((tsMs) => tsMs >= startMs && tsMs <= endMs) ? null : "sos";
}
