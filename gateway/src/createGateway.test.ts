import { COMMAND_TIMEOUT_MS, HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import {
  buildWatchFrame,
  buildWatchHeartbeatFrame,
  buildWatchLocationFrame,
} from "@hereabouts/dev/simulator/watchFrames";
import { createTestDevice, createTestUser, generateImei, HOME_POSITION } from "@hereabouts/dev/testing/fixtures";
import { startTestGateway } from "@hereabouts/dev/testing/testGateway";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { once } from "node:events";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";

const SOS_CONTACTS = ["+447700900123", "+447700900456"];

let server, owner, gateway, device;

function fetchDeviceResource(path = "") {
  return owner.client.fetchJson("GET", `/devices/${device.id}${path}`);
}

async function fetchAlerts() {
  return (await owner.client.fetchJson("GET", `/alerts?deviceId=${device.id}`)).alerts;
}

function fetchRecentData(path) {
  const [from, to] = [-HOUR_MS, HOUR_MS].map((offsetMs) =>
    new Date(server.clock.getNow().getTime() + offsetMs).toISOString(),
  );
  return fetchDeviceResource(`${path}?from=${from}&to=${to}&timeZone=UTC`);
}

/** Returns the function that makes the server listen again. */
function stopListening() {
  const httpServer = server.app.server;
  const { port } = httpServer.address();
  httpServer.close().closeAllConnections();
  return () => once(httpServer.listen(port, "127.0.0.1"), "listening");
}

function createCommand(command) {
  return owner.client.fetchJson("POST", `/devices/${device.id}/commands`, command);
}

async function waitUntilCommandsApplied(expectedCount) {
  const fetchStates = async () => (await fetchDeviceResource("/commands")).commands.map(({ state }) => state);
  await expect.poll(fetchStates).toEqual(Array(expectedCount).fill("applied"));
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestUser(server);
});
afterAll(() => server.close());

beforeEach(async () => {
  gateway = await startTestGateway(server);
  device = await createTestDevice(server, owner);
});
afterEach(() => gateway.close());

describe.each(["watch", "eview"])("%s", (protocol) => {
  let tracker;

  beforeEach(async () => {
    tracker = await gateway.connectTracker(protocol, device.imei, { firmware: "FW_2.1", retryIntervalMs: 50 });
    // The first report creates the setInterval command of the claim.
    await waitUntilCommandsApplied(1);
    server.clock.advanceBy(1000);
  });

  test("a fix, the battery level and the firmware reach the device", async () => {
    tracker.batteryPct = 64;
    server.clock.advanceBy(1000);
    const fix = { ...HOME_POSITION, accuracyM: 20, speedKmh: 4 };
    tracker.sendFix(fix);
    await expect.poll(fetchDeviceResource).toMatchObject({ lastFix: fix, batteryPct: 64, firmware: "FW_2.1" });
  });

  test("fixes with a time zone error that arrive in one millisecond are all stored, in order", async () => {
    tracker.disconnect();
    let offsetMs = HOUR_MS;
    const clock = { getNow: () => new Date(server.clock.getNow().getTime() + offsetMs) };
    const offsetTracker = await gateway.connectTracker(protocol, device.imei, { clock });
    for (const lat of [10, 11, 12]) {
      offsetMs += MINUTE_MS;
      offsetTracker.sendFix({ lat, lng: 20 });
    }
    await expect
      .poll(() => fetchRecentData("/fixes"))
      .toMatchObject({ fixes: [{ lat: 10 }, { lat: 11 }, { lat: 12 }] });
    expect(await fetchDeviceResource()).toMatchObject({ lastFix: { lat: 12 } });
  });

  test("a heartbeat sets lastSeenAt", async () => {
    tracker.sendHeartbeat();
    await expect
      .poll(fetchDeviceResource)
      .toMatchObject({ lastSeenAt: server.clock.getNow().toISOString(), lastFix: null });
  });

  test.each([
    ["sendSos", HOME_POSITION, { type: "sos", ...HOME_POSITION }],
    ["sendSos", undefined, { type: "sos", lat: null }],
    ["sendFall", HOME_POSITION, { type: "fall", ...HOME_POSITION }],
  ])("the alert of %s(%j) is stored before the acknowledgement", async (method, fix, expectedAlert) => {
    tracker[method](fix);
    await once(tracker, "alarmAcknowledged");
    expect(await fetchAlerts()).toMatchObject([expectedAlert]);
  });

  test("steps and heart rate reach the health summary", async () => {
    tracker.sendSteps(412);
    tracker.sendHeartRate(68);
    const fetchReadings = async () => {
      const { latestReadings } = await fetchRecentData("/health");
      return Object.fromEntries(latestReadings.map(({ kind, value }) => [kind, value]));
    };
    await expect.poll(fetchReadings).toEqual({ steps: 412, heartRate: 68 });
  });

  test("all three commands are applied once with two gateways, and logged without numbers or coordinates", async () => {
    const otherGateway = await startTestGateway(server);
    onTestFinished(() => otherGateway.close());
    let changeCount = 0;
    tracker.on("settingsChanged", () => changeCount++);
    tracker.position = HOME_POSITION;
    await createCommand({ kind: "setInterval", value: 300 });
    await owner.client.fetchJson("PATCH", `/devices/${device.id}`, { sosContacts: SOS_CONTACTS });
    await createCommand({ kind: "requestFix" });
    await waitUntilCommandsApplied(4);
    expect([tracker.updateIntervalSec, tracker.sosContacts, changeCount]).toEqual([300, SOS_CONTACTS, 2]);
    await expect.poll(fetchDeviceResource).toMatchObject({ updateIntervalSec: 300, lastFix: HOME_POSITION });
    expect(gateway.logLines.join()).not.toMatch(/447700900|37\.766|122\.448/);
  });

  test("a pending command is sent when the tracker reconnects, and a failed one is not", async () => {
    tracker.disconnect();
    await createCommand({ kind: "setInterval", value: 10 });
    await server.advanceClock(COMMAND_TIMEOUT_MS);
    await owner.client.fetchJson("PATCH", `/devices/${device.id}`, { sosContacts: SOS_CONTACTS });
    await tracker.connect();
    await expect.poll(() => tracker.sosContacts).toEqual(SOS_CONTACTS);
    expect(tracker.updateIntervalSec).toBe(60);
  });

  test("an SOS that is sent and resent while the server is down is recorded once", async () => {
    const resumeListening = stopListening();
    tracker.sendSos(HOME_POSITION);
    await expect.poll(() => gateway.logLines.join()).toMatch(/ECONNREFUSED","msg":"Upload failed/);
    tracker.disconnect();
    await tracker.connect();
    expect(tracker.unacknowledgedAlarmCount).toBe(1);
    await resumeListening();
    await expect.poll(() => tracker.unacknowledgedAlarmCount).toBe(0);
    expect(await fetchAlerts()).toMatchObject([{ type: "sos" }]);
  });

  test("an SOS that is raised while the gateway is down arrives after its restart", async () => {
    await gateway.close();
    tracker.sendSos();
    const connectionPromise = tracker.connect();
    onTestFinished(() => tracker.disconnect());
    gateway = await startTestGateway(server, { ports: gateway.ports });
    await connectionPromise;
    await expect.poll(fetchAlerts).toMatchObject([{ type: "sos" }]);
  });

  test("an unregistered tracker is logged once, and works on the same connection after its claim", async () => {
    const imei = generateImei();
    const newTracker = await gateway.connectTracker(protocol, imei, { firmware: "FW_3.0" });
    newTracker.sendSos();
    await once(newTracker, "alarmAcknowledged");
    device = await createTestDevice(server, owner, { imei });
    newTracker.sendHeartbeat();
    await expect.poll(fetchDeviceResource).toMatchObject({ firmware: "FW_3.0" });
    expect(gateway.logLines.filter((line) => line.includes("not registered"))).toEqual([
      expect.stringContaining(imei.slice(4, 14)),
    ]);
  });

  test("a tracker that is claimed again during its connection reports its firmware again", async () => {
    await expect.poll(fetchDeviceResource).toMatchObject({ firmware: "FW_2.1" });
    await owner.client.fetchJson("DELETE", `/devices/${device.id}`);
    device = await createTestDevice(server, owner, { imei: device.imei });
    server.clock.advanceBy(1000);
    tracker.sendHeartbeat();
    await expect.poll(fetchDeviceResource).toMatchObject({ firmware: "FW_2.1" });
  });
});

test("an SOS with an unset clock is recorded once if its resends continue after a long outage", async () => {
  const sosFrame = buildWatchLocationFrame(device.imei, { ts: new Date("2010-01-01"), batteryPct: 50, alarm: "sos" });
  const { socket, getReceivedText } = await gateway.connectSocket("watch");
  const countReplies = (keyword) => getReceivedText().split(`*${keyword}]`).length - 1;
  const resumeListening = stopListening();
  for (let sendCount = 1; sendCount <= 3; sendCount++) {
    socket.write(Buffer.concat([sosFrame, buildWatchFrame(device.imei, "TKQ")]));
    await expect.poll(() => countReplies("TKQ")).toBe(sendCount);
    server.clock.advanceBy(MINUTE_MS);
  }
  await resumeListening();
  await expect.poll(() => countReplies("AL")).toBe(1);
  socket.write(sosFrame);
  await expect.poll(() => countReplies("AL")).toBe(2);
  expect(await fetchAlerts()).toMatchObject([{ type: "sos" }]);
});

test("a watch whose clock is slow does not have its steps counted twice", async () => {
  const { socket } = await gateway.connectSocket("watch");
  socket.write(buildWatchHeartbeatFrame(device.imei, 80, 4000));
  await expect.poll(fetchDeviceResource).toMatchObject({ batteryPct: 80 });
  const ts = new Date(server.clock.getNow().getTime() - 30_000);
  server.clock.advanceBy(10_000);
  socket.write(buildWatchLocationFrame(device.imei, { ts, batteryPct: 80, cumulativeStepCount: 4010 }));
  socket.write(buildWatchHeartbeatFrame(device.imei, 79, 4020));
  await expect.poll(fetchDeviceResource).toMatchObject({ batteryPct: 79 });
  const { days } = await fetchRecentData("/health");
  expect(days.reduce((stepCount, day) => stepCount + (day.steps ?? 0), 0)).toBe(4020);
});
