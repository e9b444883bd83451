import { queryKeys } from "@/api/queryClient";
import { getServerNowMs } from "@/stores/clockStore";
import { MINUTE_MS } from "@hereabouts/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { resolveRange, type HistoryRange } from "./ranges";
import type { Period } from "./track";

/** New data restarts the replay, so a result is refetched only when the app returns after this duration. */
const MAX_RESULT_AGE_MS = 5 * MINUTE_MS;

/** The period of a preset range depends on the time of the request, so an unobserved result is not cached. */
export function useRangeQuery<Data>(
  name: string,
  deviceId: string,
  range: HistoryRange,
  loadData: (deviceId: string, period: Period, signal: AbortSignal) => Promise<Data>,
  isEnabled = true,
): UseQueryResult<Data> {
  const query = useQuery({
    queryKey: queryKeys.getDeviceKey(deviceId, name, range),
    queryFn: ({ signal }) => loadData(deviceId, resolveRange(range, getServerNowMs()), signal),
    enabled: isEnabled,
    gcTime: 0,
  });
  const { dataUpdatedAt, refetch } = query;
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && Date.now() - dataUpdatedAt > MAX_RESULT_AGE_MS) void refetch();
    });
    return () => subscription.remove();
  }, [isEnabled, dataUpdatedAt, refetch]);
  return query;
}
