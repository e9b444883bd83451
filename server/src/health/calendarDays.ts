import { DateTime, type Zone } from "luxon";
import type { DateRange } from "../retention/retentionPeriod";

export interface CalendarDay extends DateRange {
  /** YYYY-MM-DD. */
  date: string;
}

/** Returns the part of `range` that is in the same calendar day as `time`. */
export function getCalendarDay(time: Date, zone: Zone, range: DateRange): CalendarDay {
  const localTime = DateTime.fromJSDate(time, { zone });
  return {
    date: localTime.toISODate() as string,
    from: new Date(Math.max(range.from.getTime(), localTime.startOf("day").toMillis())),
    to: new Date(Math.min(range.to.getTime(), localTime.endOf("day").toMillis())),
  };
}

export function splitIntoCalendarDays(range: DateRange, zone: Zone): CalendarDay[] {
  const days: CalendarDay[] = [];
  let { from } = range;
  while (from <= range.to) {
    const day = { ...getCalendarDay(from, zone, range), from };
    days.push(day);
    from = new Date(day.to.getTime() + 1);
  }
  return days;
}
