import { MINUTE_MS, type AlertEvent, type AlertPage } from "@hereabouts/contract";
import { QueryClient, type InfiniteData, type QueryKey } from "@tanstack/react-query";

export type AlertFeed = InfiniteData<AlertPage, string | null>;

export function createAlertFeed(alerts: AlertEvent[]): AlertFeed {
  return { pages: [{ alerts, nextCursor: null }], pageParams: [null] };
}

export const queryKeys = {
  /** Fence[] of all devices. */
  fences: ["fences"],
  /** AlertFeed. */
  alertFeed: ["alertFeed"],
  /** AlertEvent. */
  getAlertKey: (alertId: string): QueryKey => ["alert", alertId],
  /** Data of one device. Every query under this key is removed with the device. */
  getDeviceKey: (deviceId: string, ...parts: unknown[]): QueryKey => ["device", deviceId, ...parts],
  /** CommandRequest[], newest first. */
  getCommandsKey: (deviceId: string): QueryKey => ["device", deviceId, "commands"],
  /** Prefix of the member and invite queries. */
  getSharingKey: (deviceId: string, ...parts: unknown[]): QueryKey => ["device", deviceId, "sharing", ...parts],
} as const;

declare module "@tanstack/react-query" {
  interface Register {
    /** A query with isLive is refetched at each synchronization, which includes polling. */
    queryMeta: { isLive?: boolean };
  }
}

// networkMode "always" makes a request fail instead of pause without a network; synchronize refetches failed queries.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

for (const queryKey of [queryKeys.fences, queryKeys.alertFeed]) {
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity, staleTime: MINUTE_MS, meta: { isLive: true } });
}
