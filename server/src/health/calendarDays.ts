import { DateTime, type Zone } from "luxon";
import type { DateRange } from "../retention/retentionPeriod";

export interface CalendarDay extends DateRange {
  /** YYYY-MM-DD. */
  date: string;
}

/** Splits `range` at each midnight in `zone`. */
export function splitIntoCalendarDays(range: DateRange, zone: Zone): CalendarDay[] {
  const days: CalendarDay[] = [];
  let { from } = range;
  while (from <= range.to) {
    // Where a clock change repeats midnight, endOf finds the first one only when called on the start of the day.
    const dayStart = DateTime.fromJSDate(from, { zone }).startOf("day");
    const toMs = Math.min(range.to.getTime(), dayStart.endOf("day").toMillis());
    days.push({ date: dayStart.toISODate() as string, from, to: new Date(toMs) });
    from = new Date(toMs + 1);
  }
  return days;
}
