import { queryKeys } from "@/api/queryClient";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { MINUTE_MS, type HealthSummary } from "@hereabouts/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { endOfDay } from "date-fns/endOfDay";
import { subDays } from "date-fns/subDays";
import { useCalendars } from "expo-localization";
import { fetchHealth } from "./api";

/** Returns the query for the last `dayCount` calendar days, including today, in the phone's time zone. */
export function useHealth(deviceId: string, dayCount: number): UseQueryResult<HealthSummary> {
  const todayStartMs = useTodayStartMs();
  const [{ timeZone }] = useCalendars();
  const query = {
    from: subDays(todayStartMs, dayCount - 1).toISOString(),
    to: endOfDay(todayStartMs).toISOString(),
    timeZone: timeZone ?? "UTC",
  };
  return useQuery({
    queryKey: queryKeys.getDeviceKey(deviceId, "health", query),
    queryFn: ({ signal }) => fetchHealth(deviceId, query, signal),
    refetchInterval: MINUTE_MS,
    meta: { isLive: true },
  });
}
