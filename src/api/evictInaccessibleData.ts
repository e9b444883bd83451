import { runInBackground } from "@/lib/runInBackground";
import { HISTORY_KEY_PREFIX, removeStoredValues, storageKeys } from "@/lib/storage";
import { getDeviceIds, useDeviceStore } from "@/stores/deviceStore";
import type { AlertEvent, Fence } from "@hereabouts/contract";
import { queryClient, queryKeys, type AlertFeed } from "./queryClient";

/** Removes the cached and saved data of every device that is not in the device store. */
export function evictInaccessibleData(): void {
  const { devicesById, isLoaded } = useDeviceStore.getState();
  if (!isLoaded) return;
  const isAccessible = ({ deviceId }: { deviceId: string }): boolean => deviceId in devicesById;

  const fences = queryClient.getQueryData<Fence[]>(queryKeys.fences);
  if (fences && !fences.every(isAccessible)) queryClient.setQueryData(queryKeys.fences, fences.filter(isAccessible));

  const feed = queryClient.getQueryData<AlertFeed>(queryKeys.alertFeed);
  if (feed && !feed.pages.every((page) => page.alerts.every(isAccessible))) {
    const pages = feed.pages.map((page) => ({ ...page, alerts: page.alerts.filter(isAccessible) }));
    // updatedAt 0 marks a feed that was restored from storage and not yet fetched.
    const updatedAt = queryClient.getQueryState(queryKeys.alertFeed)?.dataUpdatedAt;
    queryClient.setQueryData(queryKeys.alertFeed, { ...feed, pages }, { updatedAt });
  }

  for (const query of queryClient.getQueryCache().getAll()) {
    const [scope, id] = query.queryKey as [string, string];
    const alert = scope === "alert" ? (query.state.data as AlertEvent | undefined) : undefined;
    const deviceId = scope === "device" ? id : alert?.deviceId;
    // Unlike removal from the cache, a reset also clears the data of a mounted observer.
    if (deviceId !== undefined && !isAccessible({ deviceId })) query.reset();
  }

  const retainedKeys = getDeviceIds().map(storageKeys.getHistoryKey);
  runInBackground("Removing saved history", removeStoredValues(HISTORY_KEY_PREFIX, retainedKeys));
}
