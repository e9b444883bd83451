import { ApiClient } from "@hereabouts/dev/standIns/ApiClient";
import { createFixAtDistance, createTestDevice, createTestUser, shareDevice } from "@hereabouts/dev/testing/fixtures";
import { openStream, StreamClient } from "@hereabouts/dev/testing/streamClient";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import * as sessions from "../accounts/sessions";
import * as deviceQueries from "../devices/deviceQueries";
import * as accessQueries from "./accessQueries";

// Requests go to `server` and streams connect to `replica`, so every event crosses PostgreSQL.
let server: TestServer;
let replica: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  replica = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await replica.close();
  await server.close();
});

async function createScenario({ isShared = true } = {}) {
  const [owner, viewer] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const ownerStream = await openStream(replica, owner);
  const device = await createTestDevice(server, owner);
  if (isShared) await shareDevice(owner, device.id, viewer, "viewer");
  await expect.poll(() => ownerStream.getEvents("members").length).toBeGreaterThanOrEqual(isShared ? 2 : 1);
  const postBattery = async (batteryPct: number) => {
    server.clock.advanceBy(1000);
    await server.gateway.postReports([{ imei: device.imei, batteryPct }]);
  };
  const waitForBattery = (stream: StreamClient, batteryPct: number) =>
    stream.waitForEvent("deviceState", ({ state }) => state.batteryPct === batteryPct);
  /** Resolves after the replica has dispatched the report and every earlier change. */
  const dispatchBattery = async (batteryPct: number) => {
    await postBattery(batteryPct);
    await waitForBattery(ownerStream, batteryPct);
  };
  await dispatchBattery(100);
  const revokeViewer = () => owner.client.fetchJson("DELETE", `/devices/${device.id}/members/${viewer.id}`);
  return { owner, viewer, device, ownerStream, postBattery, waitForBattery, dispatchBattery, revokeViewer };
}

/** Lets the replica's next call of `module[name]` run its query, and withholds the result until releaseResult. */
function delayNextResult(module: object, name: string) {
  const runQuery = module[name];
  let releaseResult: () => void;
  const released = new Promise<void>((resolve) => (releaseResult = resolve));
  const queryCompleted = new Promise<void>((resolve) => {
    const spy = vi.spyOn(module, name).mockImplementation(async (...parameters) => {
      const result = await runQuery(...parameters);
      if (![replica.context, replica.context.db].includes(parameters[0])) return result;
      spy.mockRestore();
      resolve();
      await released;
      return result;
    });
  });
  return { queryCompleted, releaseResult };
}

/** Returns the types of all events that the replica has sent to `stream` so far. */
async function getSentEventTypes(stream: StreamClient) {
  await stream.waitForEvent("ready");
  replica.clock.advanceBy(1);
  replica.app.streamHub.sendHeartbeats();
  await stream.waitForEvent("heartbeat", ({ serverTime }) => serverTime === replica.clock.getNow().toISOString());
  return stream.events.map(({ type }) => type).filter((type) => type !== "heartbeat");
}

test("members receive fixes and alerts, and another user receives nothing", async () => {
  const { owner, viewer, device, ownerStream } = await createScenario();
  const otherUser = await createTestUser(server);
  const otherStream = await openStream(replica, otherUser);
  const viewerStream = await openStream(server, viewer);
  const fix = createFixAtDistance(50);
  await server.gateway.postReports([{ imei: device.imei, fix, alarms: ["sos"] }]);
  const { lastFix } = await owner.client.fetchJson("GET", `/devices/${device.id}`);
  for (const stream of [ownerStream, viewerStream]) {
    expect((await stream.waitForEvent("deviceState", ({ state }) => !!state.lastFix)).state.lastFix).toEqual(lastFix);
    expect((await stream.waitForEvent("alert")).alert.type).toBe("sos");
  }
  expect(await getSentEventTypes(otherStream)).toEqual(["ready"]);
});

test("a settings change gives each member their own view, with the IMEI for the owner only", async () => {
  const { owner, viewer, device, ownerStream } = await createScenario();
  const viewerStream = await openStream(replica, viewer);
  await owner.client.fetchJson("PATCH", `/devices/${device.id}`, { name: "Nana" });
  const [ownerEvent, viewerEvent] = await Promise.all(
    [ownerStream, viewerStream].map((stream) => stream.waitForEvent("device", (event) => event.device.name === "Nana")),
  );
  expect(ownerEvent.device).toMatchObject({ role: "owner", imei: device.imei });
  expect(viewerEvent.device).toEqual({ ...ownerEvent.device, role: "viewer", imei: undefined });
});

test("a revoked member receives deviceRemoved and nothing after it, and the others receive members", async () => {
  const { viewer, ownerStream, dispatchBattery, revokeViewer } = await createScenario();
  const viewerStream = await openStream(replica, viewer);
  const previousCount = ownerStream.getEvents("members").length;
  await revokeViewer();
  await dispatchBattery(80);
  expect(await getSentEventTypes(viewerStream)).toEqual(["ready", "deviceRemoved"]);
  expect(ownerStream.getEvents("members")).toHaveLength(previousCount + 1);
});

test("removing a device sends deviceRemoved to every member", async () => {
  const { owner, viewer, device, ownerStream } = await createScenario();
  const viewerStream = await openStream(replica, viewer);
  await owner.client.fetchJson("DELETE", `/devices/${device.id}`);
  for (const stream of [ownerStream, viewerStream]) {
    expect((await stream.waitForEvent("deviceRemoved")).deviceId).toBe(device.id);
  }
});

test("signing out closes the streams of that session only", async () => {
  const { viewer, postBattery, waitForBattery } = await createScenario();
  const { email, password } = viewer;
  const secondSession = await new ApiClient(server.url).fetchJson("POST", "/auth/login", { email, password });
  const [endedStream, secondStream] = await Promise.all(
    [viewer, secondSession].map((user) => openStream(replica, user)),
  );
  await viewer.client.fetchJson("POST", "/auth/logout");
  await postBattery(80);
  await waitForBattery(secondStream, 80);
  expect(await endedStream.closeCode).toBe(4401);
  expect(endedStream.getEvents("deviceState")).toEqual([]);
});

test.each([
  ["authenticateSession", sessions],
  ["listAccessibleDeviceIds", accessQueries],
])("a sign-out during %s closes the stream without any event", async (name, module) => {
  const { viewer, dispatchBattery } = await createScenario();
  const lookup = delayNextResult(module, name);
  const stream = new StreamClient(replica);
  await stream.sendAuth(viewer.token);
  await lookup.queryCompleted;
  await viewer.client.fetchJson("POST", "/auth/logout");
  await dispatchBattery(80);
  lookup.releaseResult();
  expect(await stream.closeCode).toBe(4401);
  expect(stream.events).toEqual([]);
});

test.each([
  ["revocation", true, ["ready"]],
  ["join", false, ["ready", "deviceState"]],
])("a %s during the initial lookup applies to the stream", async (_description, isShared, expectedTypes) => {
  const { owner, viewer, device, dispatchBattery, revokeViewer } = await createScenario({ isShared });
  const lookup = delayNextResult(accessQueries, "listAccessibleDeviceIds");
  const stream = new StreamClient(replica);
  await stream.sendAuth(viewer.token);
  await lookup.queryCompleted;
  await (isShared ? revokeViewer() : shareDevice(owner, device.id, viewer, "viewer"));
  await dispatchBattery(80);
  lookup.releaseResult();
  await stream.waitForEvent("ready");
  await dispatchBattery(79);
  expect(await getSentEventTypes(stream)).toEqual(expectedTypes);
});

test("a join and a revocation during one lookup deliver exactly the events between them", async () => {
  const { owner, viewer, device, postBattery, dispatchBattery, revokeViewer } = await createScenario({
    isShared: false,
  });
  const stream = await openStream(replica, viewer);
  const lookup = delayNextResult(deviceQueries, "listDevices");
  await postBattery(81);
  await shareDevice(owner, device.id, viewer, "viewer");
  await lookup.queryCompleted;
  await postBattery(80);
  await revokeViewer();
  await postBattery(79);
  lookup.releaseResult();
  await dispatchBattery(78);
  expect(await getSentEventTypes(stream)).toEqual(["ready", "device", "members", "deviceState", "deviceRemoved"]);
  expect(stream.getEvents("deviceState")[0].state.batteryPct).toBe(80);
});
