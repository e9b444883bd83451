import { DAY_MS, HOUR_MS, MINUTE_MS, type Coordinates } from "@hereabouts/contract";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { i18n } from ".";

/** An ISO 8601 string, epoch milliseconds or a Date. */
type Timestamp = string | number | Date;

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString(undefined, { maximumFractionDigits });
}

/** Example results: "18 min", "2 h", "2 h 5 min". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return i18n.t("common.units.minutes", { count: minutes });
  return minutes === 0
    ? i18n.t("common.units.hours", { count: hours })
    : i18n.t("common.units.hoursAndMinutes", { hours: String(hours), minutes: String(minutes) });
}

/** Formats `durationMs` in its largest whole unit: "18 min", "2 h", "3 days". */
export function formatCoarseDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return i18n.t("common.units.minutes", { count: Math.floor(durationMs / MINUTE_MS) });
  if (durationMs < DAY_MS) return i18n.t("common.units.hours", { count: Math.floor(durationMs / HOUR_MS) });
  return i18n.t("common.units.days", { count: Math.floor(durationMs / DAY_MS) });
}

/** Example results: "just now" (also for a negative `ageMs`), "5 min ago". */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? i18n.t("common.justNow") : i18n.t("common.ago", { duration: formatCoarseDuration(ageMs) });
}

export function formatDistance(distanceM: number): string {
  return Math.round(distanceM) < 1000
    ? i18n.t("common.units.meters", { value: formatNumber(distanceM) })
    : i18n.t("common.units.kilometers", { value: formatNumber(distanceM / 1000, 1) });
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Formats the time of day in the phone's locale and time zone. */
export function formatTime(timestamp: Timestamp): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: "2-digit", minute: "2-digit" });
}

/** Example results: "Today", "Yesterday", "Tue 5 Jan". */
export function formatDay(timestamp: Timestamp, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timestamp);
  if (dayCount === 0) return i18n.t("common.today");
  if (dayCount === 1) return i18n.t("common.yesterday");
  return new Date(timestamp).toLocaleDateString(undefined, { weekday: "short", day: "numeric", month: "short" });
}

export function formatDayAndTime(timestamp: Timestamp, nowMs: number): string {
  return i18n.t("common.dayAndTime", { day: formatDay(timestamp, nowMs), time: formatTime(timestamp) });
}
