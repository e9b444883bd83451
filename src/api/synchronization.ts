import { hasErrorCode } from "@/lib/RequestError";
import { setServerTime } from "@/stores/clockStore";
import { useConnectionStore } from "@/stores/connectionStore";
import { replaceDevices, useDeviceStore } from "@/stores/deviceStore";
import { useSessionStore } from "@/stores/sessionStore";
import { SECOND_MS, type DeviceList, type StreamEvent, type User } from "@hereabouts/contract";
import NetInfo from "@react-native-community/netinfo";
import { replaceEqualDeep, type Query } from "@tanstack/react-query";
import { AppState } from "react-native";
import { applyServerEvent } from "./applyServerEvent";
import { evictInaccessibleData } from "./evictInaccessibleData";
import { sendRequest, subscribeToRequestErrors } from "./httpClient";
import { openLiveStream } from "./liveStream";
import { queryClient } from "./queryClient";

const POLL_INTERVAL_MS = 10 * SECOND_MS;
const RETRY_DELAY_MS = 500;

/** The device events since the newest device list request was sent; null when no request is in flight. */
let eventsDuringRequest: StreamEvent[] | null = null;

function fetchStoreData(): Promise<[DeviceList, User] | Error> {
  return Promise.all([sendRequest<DeviceList>("GET", "/devices"), sendRequest<User>("GET", "/me")]).catch(
    (error: Error) => error,
  );
}

async function refreshStores(): Promise<void> {
  const events: StreamEvent[] = [];
  eventsDuringRequest = events;
  const previousUser = useSessionStore.getState().user;
  let result = await fetchStoreData();
  // A single failure, such as a request on a connection that the peer has closed, does not mean offline.
  if (hasErrorCode(result, "NETWORK_ERROR", "UNAVAILABLE") && !useConnectionStore.getState().syncError) {
    await new Promise<void>((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    if (eventsDuringRequest === events) result = await fetchStoreData();
  }
  if (eventsDuringRequest !== events) return;
  eventsDuringRequest = null;
  if (result instanceof Error) {
    if (!hasErrorCode(result, "SESSION_CHANGED", "UNAUTHENTICATED")) useConnectionStore.setState({ syncError: result });
    return;
  }
  const [{ devices, serverTime }, user] = result;
  setServerTime(serverTime);
  replaceDevices(devices);
  // The responses can predate the changes that were applied while they were in flight.
  events.forEach(applyServerEvent);
  useSessionStore.setState((state) =>
    state.user === previousUser ? { user: replaceEqualDeep(state.user, user) } : state,
  );
  evictInaccessibleData();
  useConnectionStore.setState({ syncError: null });
}

async function refreshQueries(shouldRestartRequests: boolean): Promise<void> {
  const isLive = (query: Query): boolean => query.meta?.isLive === true;
  if (shouldRestartRequests) await queryClient.cancelQueries({ predicate: isLive });
  await queryClient.invalidateQueries(
    { predicate: (query) => isLive(query) || query.state.status === "error" },
    { cancelRefetch: false },
  );
}

/** Refetches the user, the devices, and every live or failed query. Supersedes requests in flight and never rejects. */
export async function synchronizeData(): Promise<void> {
  await Promise.all([refreshStores(), refreshQueries(true)]);
}

/** Like synchronizeData, but lets requests in flight finish, so that a slow connection still makes progress. */
function pollData(): void {
  if (!eventsDuringRequest) void refreshStores();
  void refreshQueries(false);
}

function getEventDeviceId(event: StreamEvent): string | undefined {
  if (event.type === "device") return event.device.id;
  if (event.type === "fence") return event.fence.deviceId;
  return event.type === "alert" ? event.alert.deviceId : undefined;
}

/** Applies a change that the server has committed: a stream event, or the result of a mutation. */
export function applyChange(event: StreamEvent): void {
  const deviceId = getEventDeviceId(event);
  const isUnknownDevice = deviceId !== undefined && !(deviceId in useDeviceStore.getState().devicesById);
  if (event.type.startsWith("device")) eventsDuringRequest?.push(event);
  applyServerEvent(event);
  // An unknown device was just joined, or was removed during a mutation. Responses in flight can contain a removed
  // device's data, and a new connection has missed events.
  if (isUnknownDevice || event.type === "deviceRemoved" || event.type === "ready") void synchronizeData();
}

/** Keeps the data of the session current until the returned function is called. */
export function startSynchronization(token: string): () => void {
  const stream = openLiveStream(token, applyChange, pollData);
  const restartConnection = (): void => {
    stream.reconnect();
    void synchronizeData();
  };
  const pollTimer = setInterval(() => {
    const hasFailedQuery = queryClient
      .getQueryCache()
      .findAll({ type: "active" })
      .some((query) => query.meta?.isLive && query.state.status === "error");
    if (!stream.isReady() || useConnectionStore.getState().syncError || hasFailedQuery) pollData();
  }, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") restartConnection();
  });

  // NetInfo's reachability test would request a third-party URL; only the API's reachability matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let previousNetwork: string | undefined;
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}:${isConnected}`;
    if (previousNetwork !== undefined && network !== previousNetwork) restartConnection();
    previousNetwork = network;
  });
  const unsubscribeFromErrors = subscribeToRequestErrors((error) => {
    if (
      hasErrorCode(error, "NETWORK_ERROR", "TIMEOUT") &&
      !eventsDuringRequest &&
      !useConnectionStore.getState().syncError
    ) {
      void refreshStores();
    }
  });

  pollData();
  return () => {
    eventsDuringRequest = null;
    stream.close();
    clearInterval(pollTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromErrors();
  };
}
