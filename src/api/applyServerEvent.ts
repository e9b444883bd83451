import { setServerTime } from "@/stores/clockStore";
import { removeDevice, updateDeviceState, upsertDevice } from "@/stores/deviceStore";
import type { AlertEvent, CommandRequest, Fence, StreamEvent } from "@hereabouts/contract";
import type { QueryKey } from "@tanstack/react-query";
import { evictInaccessibleData } from "./evictInaccessibleData";
import { createAlertFeed, queryClient, queryKeys, type AlertFeed } from "./queryClient";

/** Applies `updateData` to the query's data, or to `defaultData` if the query has none. */
function updateQueryData<Data>(queryKey: QueryKey, updateData: (data: Data) => Data, defaultData?: Data): void {
  const { data = defaultData, fetchStatus, status, isInvalidated } = queryClient.getQueryState<Data>(queryKey) ?? {};
  // setQueryData marks the query as fresh, and a response that is in flight can predate the event.
  if (fetchStatus === "fetching" || status !== "success" || isInvalidated) {
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
  if (data) queryClient.setQueryData<Data>(queryKey, updateData(data));
}

/** Returns `items` with the item that has the id of `replacement` replaced, or null if there is none. */
function replaceItem<Item extends { id: string }>(items: Item[], replacement: Item): Item[] | null {
  if (!items.some((item) => item.id === replacement.id)) return null;
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

function upsertAlert(feed: AlertFeed, alert: AlertEvent): AlertFeed {
  const isNew = !feed.pages.some((page) => page.alerts.some(({ id }) => id === alert.id));
  const pages = feed.pages.map((page, pageIndex) => ({
    ...page,
    alerts: isNew && pageIndex === 0 ? [alert, ...page.alerts] : (replaceItem(page.alerts, alert) ?? page.alerts),
  }));
  return { ...feed, pages };
}

/** Writes `event` to the store or query that owns its data. */
export function applyServerEvent(event: StreamEvent): void {
  switch (event.type) {
    case "ready":
      return;
    case "heartbeat":
      return setServerTime(event.serverTime);
    case "deviceState":
      return updateDeviceState(event.deviceId, event.state);
    case "device":
      return upsertDevice(event.device);
    case "deviceRemoved":
      removeDevice(event.deviceId);
      return evictInaccessibleData();
    case "members":
      return void queryClient.invalidateQueries({ queryKey: queryKeys.getSharingKey(event.deviceId) });
    case "fence":
      return updateQueryData<Fence[]>(
        queryKeys.fences,
        (fences) => replaceItem(fences, event.fence) ?? [...fences, event.fence],
      );
    case "fenceRemoved":
      return updateQueryData<Fence[]>(queryKeys.fences, (fences) => fences.filter(({ id }) => id !== event.fenceId));
    case "command":
      return updateQueryData<CommandRequest[]>(
        queryKeys.getCommandsKey(event.command.deviceId),
        (commands) => replaceItem(commands, event.command) ?? [event.command, ...commands],
      );
    case "alert":
      updateQueryData<AlertEvent>(queryKeys.getAlertKey(event.alert.id), () => event.alert);
      // An SOS must open its view even if every request for the feed has failed.
      return updateQueryData(queryKeys.alertFeed, (feed) => upsertAlert(feed, event.alert), createAlertFeed([]));
  }
}
