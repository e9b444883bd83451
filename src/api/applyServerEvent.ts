import { setServerTime } from "@/stores/clockStore";
import { removeDevice, updateDeviceState, upsertDevice } from "@/stores/deviceStore";
import type { AlertEvent, CommandRequest, Fence, StreamEvent } from "@hereabouts/contract";
import type { QueryKey } from "@tanstack/react-query";
import { evictInaccessibleData } from "./evictInaccessibleData";
import { queryClient, queryKeys, type AlertFeed } from "./queryClient";

function updateQueryData<Data>(queryKey: QueryKey, updateData: (data: Data) => Data): void {
  const { fetchStatus, status } = queryClient.getQueryState(queryKey) ?? {};
  // A response that is in flight can predate the event, and would overwrite it.
  if (fetchStatus === "fetching" || status === "error") {
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
  queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data));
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
      return updateQueryData<AlertFeed>(queryKeys.alertFeed, (feed) => upsertAlert(feed, event.alert));
  }
}
