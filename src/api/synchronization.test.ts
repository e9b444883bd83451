import { storageKeys } from "@/lib/storage";
import { useConnectionStore } from "@/stores/connectionStore";
import { useDeviceStore } from "@/stores/deviceStore";
import { useSessionStore } from "@/stores/sessionStore";
import {
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
  shareDevice,
} from "@hereabouts/dev/testing/fixtures";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { InfiniteQueryObserver, QueryObserver } from "@tanstack/react-query";
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { WebSocket } from "ws";
import { sendRequest, setApiUrl } from "./httpClient";
import { queryClient, queryKeys } from "./queryClient";
import { clearSavedData, startSavingData } from "./savedData";
import { applyChange, startSynchronization, synchronizeData } from "./synchronization";

const storedValues = vi.hoisted(() => new Map());
vi.mock("@react-native-async-storage/async-storage", () => ({
  default: {
    setItem: async (key, value) => storedValues.set(key, value),
    getAllKeys: async () => [...storedValues.keys()],
    multiRemove: async (keys) => keys.forEach((key) => storedValues.delete(key)),
  },
}));
vi.mock("@react-native-community/netinfo", () => ({ default: { configure() {}, addEventListener: () => () => {} } }));
vi.mock("react-native", () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
vi.stubGlobal("WebSocket", WebSocket);

/** Each function runs after its GET route has produced the response body. */
const interceptorsByPath = new Map();
let server, owner, viewer, device, stopFunctions;

const getDevice = () => useDeviceStore.getState().devicesById[device.id];
const getFences = () => queryClient.getQueryData(queryKeys.fences);
const getAlerts = () => queryClient.getQueryData(queryKeys.alertFeed)?.pages[0].alerts;
const revokeViewer = () => owner.client.fetchJson("DELETE", `/devices/${device.id}/members/${viewer.id}`);

function postReport(report) {
  server.clock.advanceBy(1000);
  return server.gateway.postReports([{ imei: device.imei, ts: server.clock.getNow().toISOString(), ...report }]);
}

/** Resolves, once the next response of `path` is ready, to the function that sends it. */
function delayNextResponse(path) {
  return new Promise((resolve) =>
    interceptorsByPath.set(path, () => {
      interceptorsByPath.delete(path);
      return new Promise(resolve);
    }),
  );
}

/** Starts the data layer in the session of `viewer`, and waits until the stream is ready and no query is fetching. */
async function startDataLayer() {
  const addConnection = vi.spyOn(server.app.streamHub, "addConnection");
  useSessionStore.setState({ token: viewer.token });
  stopFunctions = [
    new QueryObserver(queryClient, {
      queryKey: queryKeys.fences,
      queryFn: async ({ signal }) => (await sendRequest("GET", "/fences", { signal })).fences,
    }).subscribe(() => {}),
    new InfiniteQueryObserver(queryClient, {
      queryKey: queryKeys.alertFeed,
      queryFn: ({ signal }) => sendRequest("GET", "/alerts", { signal }),
      initialPageParam: null,
      getNextPageParam: () => null,
    }).subscribe(() => {}),
    startSavingData(viewer.token),
    startSynchronization(viewer.token),
  ];
  await expect.poll(() => addConnection.mock.settledResults[0]?.type).toBe("fulfilled");
  addConnection.mockRestore();
  await owner.client.fetchJson("PATCH", `/devices/${device.id}`, { name: "Renamed" });
  await expect.poll(() => getDevice()?.name).toBe("Renamed");
  await synchronizeData();
}

beforeAll(async () => {
  server = await startTestServer({
    registerPlugins: (app) =>
      void app.addHook("onSend", async (request, reply) => {
        if (request.method === "GET") await interceptorsByPath.get(request.url)?.(reply);
      }),
  });
  setApiUrl(server.url);
  [owner, viewer] = await Promise.all([createTestUser(server), createTestUser(server)]);
});
afterAll(() => server.close());

beforeEach(async () => {
  device = await createTestDevice(server, owner);
  await shareDevice(owner, device.id, viewer, "viewer");
  await createTestFence(owner, device.id);
  await postReport({ fix: createFixAtDistance(0), batteryPct: 9 });
});
afterEach(async () => {
  stopFunctions.forEach((stop) => stop());
  interceptorsByPath.clear();
  useSessionStore.setState({ token: null, user: null });
  await clearSavedData();
  await owner.client.fetchJson("DELETE", `/devices/${device.id}`);
});

test("an SOS from the stream enters the feed although the feed has never loaded", async () => {
  interceptorsByPath.set("/alerts", (reply) => void reply.code(503));
  await startDataLayer();
  await postReport({ alarms: ["sos"] });
  await expect.poll(getAlerts, { timeout: 5000 }).toMatchObject([{ type: "sos" }]);

  interceptorsByPath.clear();
  await synchronizeData();
  expect(getAlerts()).toMatchObject([{ type: "sos" }, { type: "lowBattery" }]);
});

test("responses that predate a fix and an SOS do not overwrite them", async () => {
  await startDataLayer();
  const delayedResponses = Promise.all(["/devices", "/alerts"].map(delayNextResponse));
  const synchronization = synchronizeData();
  const sendFunctions = await delayedResponses;
  await postReport({ fix: createFixAtDistance(50, 33), alarms: ["sos"] });
  await expect.poll(() => [getDevice().lastFix.accuracyM, getAlerts()[0].type]).toEqual([33, "sos"]);

  sendFunctions.forEach((sendResponse) => sendResponse());
  await synchronization;
  await expect.poll(() => queryClient.isFetching()).toBe(0);
  expect([getDevice().lastFix.accuracyM, getAlerts()[0].type]).toEqual([33, "sos"]);
});

test("a mutation result that predates a report changes the settings and keeps the reported state", async () => {
  await startDataLayer();
  const mutationResult = { ...getDevice(), lowBatteryPct: 30 };
  await postReport({ fix: createFixAtDistance(50, 33), batteryPct: 8 });
  await expect.poll(() => getDevice().batteryPct).toBe(8);

  applyChange({ type: "device", device: mutationResult });
  expect(getDevice()).toMatchObject({ lowBatteryPct: 30, batteryPct: 8, lastFix: { accuracyM: 33 } });
});

test("responses that predate a revocation do not restore the device, its fences or its alerts", async () => {
  await startDataLayer();
  expect(storedValues.get(storageKeys.fences)).toContain(device.id);
  const delayedResponses = Promise.all(["/devices", "/fences", "/alerts"].map(delayNextResponse));
  const synchronization = synchronizeData();
  const sendFunctions = await delayedResponses;
  await revokeViewer();
  await expect.poll(getDevice).toBeUndefined();

  sendFunctions.forEach((sendResponse) => sendResponse());
  await synchronization;
  await expect.poll(() => queryClient.isFetching()).toBe(0);
  expect([getDevice(), getFences(), getAlerts()]).toEqual([undefined, [], []]);
  expect([...storedValues.values()].join()).not.toContain(device.id);
});

test.each(["device", "fence", "alert"])(
  "a late mutation result of type %s does not outlast a revocation",
  async (type) => {
    await startDataLayer();
    const mutationResult = { device: getDevice(), fence: getFences()[0], alert: getAlerts()[0] }[type];
    await revokeViewer();
    await expect.poll(getDevice).toBeUndefined();

    applyChange({ type, [type]: mutationResult });
    await expect.poll(() => [getDevice(), getFences(), getAlerts()], { timeout: 5000 }).toEqual([undefined, [], []]);
  },
);

test("one failed request does not enter the offline state; a repeated failure does, and keeps the data", async () => {
  await startDataLayer();
  interceptorsByPath.set("/devices", (reply) => {
    interceptorsByPath.clear();
    reply.code(503);
  });
  await synchronizeData();
  expect(useConnectionStore.getState().syncError).toBeNull();

  interceptorsByPath.set("/devices", (reply) => void reply.code(503));
  await synchronizeData();
  expect(useConnectionStore.getState().syncError).toMatchObject({ code: "UNAVAILABLE" });
  expect(getDevice()).toBeDefined();

  interceptorsByPath.clear();
  await synchronizeData();
  expect(useConnectionStore.getState().syncError).toBeNull();
});

test("a response to the previous account is discarded", async () => {
  await startDataLayer();
  const delayedResponse = delayNextResponse("/devices");
  const synchronization = synchronizeData();
  const sendResponse = await delayedResponse;
  useSessionStore.setState({ token: "token-of-the-next-account" });
  await clearSavedData();

  sendResponse();
  await synchronization;
  expect(getDevice()).toBeUndefined();
  expect(useConnectionStore.getState().syncError).toBeNull();
});
