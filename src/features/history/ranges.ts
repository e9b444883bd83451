import { DAY_MS, MAX_CLOCK_SKEW_MS } from "@hereabouts/contract";
import { endOfDay } from "date-fns/endOfDay";
import { isSameDay } from "date-fns/isSameDay";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import type { Period } from "./track";

export const PRESET_RANGES = ["last24Hours", "today", "yesterday", "last7Days"] as const;

/** Whole calendar days in the phone's time zone. */
export interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

export type HistoryRange = (typeof PRESET_RANGES)[number] | DayRange;

/** Returns the period that `range` covers at server time `nowMs`. */
export function resolveRange(range: HistoryRange, nowMs: number): Period {
  const resolveDays = (firstDay: Date | number, lastDay: Date | number): Period => ({
    fromMs: startOfDay(firstDay).getTime(),
    toMs: endOfDay(lastDay).getTime(),
  });
  switch (range) {
    case "last24Hours":
      return { fromMs: nowMs - DAY_MS, toMs: nowMs + MAX_CLOCK_SKEW_MS };
    case "today":
      return resolveDays(nowMs, nowMs);
    case "yesterday":
      return resolveDays(subDays(nowMs, 1), subDays(nowMs, 1));
    case "last7Days":
      return resolveDays(subDays(nowMs, 6), nowMs);
    default:
      return resolveDays(range.firstDay, range.lastDay);
  }
}

export function isAtMostOneDay(range: HistoryRange): boolean {
  return typeof range === "string" ? range !== "last7Days" : isSameDay(range.firstDay, range.lastDay);
}
