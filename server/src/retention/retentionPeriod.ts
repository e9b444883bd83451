import { DAY_MS, RETENTION_MS, type TimeRange } from "@hereabouts/contract";

/** Both bounds are inclusive. The range is empty when `from` is after `to`. */
export interface DateRange {
  from: Date;
  to: Date;
}

/** Returns the time before which data has expired. */
export function getRetentionCutoff(now: Date): Date {
  return new Date(now.getTime() - RETENTION_MS);
}

/**
 * Returns the part of `range` between the cutoff and 24 hours after `now`. A read therefore does not depend on when
 * the purge last ran, and covers a bounded number of days.
 */
export function clampToRetention(range: TimeRange | DateRange, now: Date): DateRange {
  const fromMs = Math.max(new Date(range.from).getTime(), getRetentionCutoff(now).getTime());
  const toMs = Math.min(new Date(range.to).getTime(), now.getTime() + DAY_MS);
  return { from: new Date(fromMs), to: new Date(Math.max(toMs, fromMs - 1)) };
}
