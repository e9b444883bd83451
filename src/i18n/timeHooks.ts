import { useServerTime } from "@/stores/clockStore";
import { MINUTE_MS } from "@hereabouts/contract";
import { startOfDay } from "date-fns/startOfDay";
import { formatAge } from "./format";

/** Returns the age of `timestamp` against server time, rounded down to minutes and never negative. */
export function useAgeMs(timestamp: string | null | undefined): number | null {
  return useServerTime((nowMs) =>
    timestamp ? Math.max(0, Math.floor((nowMs - Date.parse(timestamp)) / MINUTE_MS)) * MINUTE_MS : null,
  );
}

export function useAgeText(timestamp: string | null | undefined): string | null {
  const ageMs = useAgeMs(timestamp);
  return ageMs === null ? null : formatAge(ageMs);
}

/** Returns the start of the current calendar day, for the `nowMs` parameter of formatDay. */
export function useTodayStartMs(): number {
  return useServerTime((nowMs) => startOfDay(nowMs).getTime());
}
