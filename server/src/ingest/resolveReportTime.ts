import { DAY_MS, HOUR_MS, MAX_CLOCK_SKEW_MS, RETENTION_MS } from "@hereabouts/contract";

const MAX_TIME_ZONE_OFFSET_MS = 14 * HOUR_MS;
const GPS_WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;

export interface ReportTime {
  /** The time at which the report's values are stored. */
  tsMs: number;
  /** The tracker's own ts, uncorrected. */
  reportedTsMs: number | null;
  receivedAtMs: number;
  /** The clock that supplied tsMs. */
  timeSource: "tracker" | "gateway" | "server";
  /** If true, only the report's alarms are kept. */
  isImplausible: boolean;
}

/** Corrects the `ts` and `receivedAt` of a report, given in milliseconds since the epoch, at server time `nowMs`. */
export function resolveReportTime(
  reportedTsMs: number | null,
  gatewayTimeMs: number | null,
  nowMs: number,
): ReportTime {
  const oldestMs = nowMs - RETENTION_MS;
  const hasGatewayTime =
    gatewayTimeMs !== null && gatewayTimeMs >= oldestMs && gatewayTimeMs <= nowMs + MAX_CLOCK_SKEW_MS;
  const receivedAtMs = hasGatewayTime ? gatewayTimeMs : nowMs;
  const timeSource = hasGatewayTime ? "gateway" : "server";
  if (reportedTsMs === null)
    return { tsMs: receivedAtMs, reportedTsMs, receivedAtMs, timeSource, isImplausible: false };

  const tsMs = reportedTsMs < oldestMs ? reportedTsMs + GPS_WEEK_ROLLOVER_MS : reportedTsMs;
  const isImplausible = tsMs < oldestMs || tsMs > receivedAtMs + MAX_TIME_ZONE_OFFSET_MS;
  return isImplausible || tsMs > receivedAtMs + MAX_CLOCK_SKEW_MS
    ? { tsMs: receivedAtMs, reportedTsMs, receivedAtMs, timeSource, isImplausible }
    : { tsMs, reportedTsMs, receivedAtMs, timeSource: "tracker", isImplausible };
}

/**
 * Returns the time of one of a report's values; `newestTsMs` is the newest time of that kind of value. A report that
 * the server dates is newer than all that arrived before it, even within one millisecond.
 */
export function getValueTimeMs({ tsMs, timeSource }: ReportTime, newestTsMs: number | null | undefined): number {
  return timeSource === "server" ? Math.max(tsMs, (newestTsMs ?? -Infinity) + 1) : tsMs;
}
