import { queryKeys, type AlertFeed } from "@/api/queryClient";
import { applyChange } from "@/api/synchronization";
import { hasErrorCode } from "@/lib/RequestError";
import { isPinnedAlert, type AlertEvent } from "@hereabouts/contract";
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { acknowledgeAlert, fetchAlert, fetchAlertPage } from "./api";

interface AlertResult {
  data: AlertEvent | undefined;
  error: Error | null;
  /** True when the alert has expired, or the user has lost access to its device. */
  isUnavailable: boolean;
  refetch: () => void;
}

function listFeedAlerts(feed: AlertFeed): AlertEvent[] {
  return feed.pages.flatMap((page) => page.alerts);
}

export function useAlertFeed(): UseInfiniteQueryResult<AlertEvent[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.alertFeed,
    queryFn: ({ pageParam, signal }) => fetchAlertPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listFeedAlerts,
  });
}

export function usePinnedAlerts(): AlertEvent[] {
  return useAlertFeed().data?.filter(isPinnedAlert) ?? [];
}

/** Returns one alert. The feed's copy stands in while the request is pending or the phone is offline. */
export function useAlert(alertId: string | undefined): AlertResult {
  const feedAlert = useAlertFeed().data?.find(({ id }) => id === alertId);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.getAlertKey(alertId ?? ""),
    queryFn: alertId === undefined ? skipToken : ({ signal }) => fetchAlert(alertId, signal),
    meta: { isLive: true },
  });
  // An acknowledgement is final, so the copy that has one is the newer.
  const alert = feedAlert?.state === "acknowledged" ? feedAlert : (data ?? feedAlert);
  // evictInaccessibleData leaves the query idle, without data or an error.
  const isEvicted = alertId !== undefined && !alert && !error && !isFetching;
  const isUnavailable = isEvicted || hasErrorCode(error, "NOT_FOUND");
  return { data: isUnavailable ? undefined : alert, error, isUnavailable, refetch: () => void refetch() };
}

/** Acknowledges each alert id in its own request. One whose request fails stays pinned. */
export function useAcknowledgement(): UseMutationResult<unknown, Error, Set<string>> {
  return useMutation({
    mutationFn: (alertIds) =>
      Promise.all(
        [...alertIds].map((id) => acknowledgeAlert(id).then((alert) => applyChange({ type: "alert", alert }))),
      ),
  });
}
