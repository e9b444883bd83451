import { HOUR_MS } from "@hereabouts/contract";
import {
  createFixAtDistance,
  createTestUser,
  registerPushToken,
  type TestUser,
} from "@hereabouts/dev/testing/fixtures";
import { ReportScenario } from "@hereabouts/dev/testing/ReportScenario";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

let server: TestServer;
let owner: TestUser;
let scenario: ReportScenario;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestUser(server);
  await registerPushToken(owner);
});
beforeEach(async () => {
  scenario = await ReportScenario.create(server, owner);
});
afterAll(() => server.close());

function createFixReport(offsetMinutes: number, distanceM: number, accuracyM = 20) {
  return { ts: scenario.getTimestamp(offsetMinutes), fix: createFixAtDistance(distanceM, accuracyM) };
}

async function listPushTypes() {
  await server.context.backgroundTasks.waitUntilIdle();
  return server.pushSender.recordedPushes
    .filter((push) => push.payload.data.deviceId === scenario.device.id)
    .map((push) => push.payload.data.type);
}

describe("with the device inside a fence of radius 200 m", () => {
  beforeEach(async () => {
    await scenario.postReports(createFixReport(-40, 50, 10));
    await scenario.createFence();
  });

  test("acceptance check 4: a fix 400 m away raises one fenceExit and one push", async () => {
    const report = createFixReport(-1, 400);
    await scenario.postReports(report, createFixReport(0, 450));
    const [fence] = await scenario.listFences();
    const { lat, lng } = report.fix;
    expect(fence.lastInside).toBe(false);
    expect(await scenario.listAlerts()).toMatchObject([
      { type: "fenceExit", ts: report.ts, lat, lng, accuracyM: 20, fenceId: fence.id, fenceName: "Home" },
    ]);
    expect(await listPushTypes()).toEqual(["fenceExit"]);
  });

  test("field case 1: jitter at the boundary raises no alert", async () => {
    await scenario.postReports(
      ...[190, 215, 195, 225].map((distanceM, index) => createFixReport(index - 4, distanceM, 30)),
    );
    expect(await scenario.listFixTimes()).toHaveLength(5);
    expect(await scenario.listAlerts()).toEqual([]);
  });

  test("field case 2: a distant cell fix is stored and leaves lastInside unchanged", async () => {
    await scenario.postReports({
      ts: scenario.getTimestamp(),
      fix: { ...createFixAtDistance(3000, 1400), source: "cell" },
    });
    expect(await scenario.listAlerts()).toEqual([]);
    expect((await scenario.getDevice()).lastFix).toMatchObject({ accuracyM: 1400, source: "cell" });
    expect(await scenario.listFixTimes()).toHaveLength(2);
    expect(await scenario.listFences()).toMatchObject([{ lastInside: true }]);
  });

  test("field case 3: a new fence away from the device raises no alert", async () => {
    const { lat, lng } = createFixAtDistance(1050);
    await scenario.createFence({ name: "Park", centerLat: lat, centerLng: lng });
    await scenario.postReports(createFixReport(0, 50, 10));
    expect(await scenario.listAlerts()).toEqual([]);
  });

  test("field case 4: a newly started server detects an exit after 3 h without reports", async () => {
    const { databaseUrl, clock, pushSender } = server;
    const restartedServer = await startTestServer({ databaseUrl, clock, pushSender });
    clock.advanceBy(3 * HOUR_MS);
    await restartedServer.gateway
      .postReports([{ imei: scenario.device.imei, ...createFixReport(0, 900) }])
      .finally(() => restartedServer.close());
    expect((await scenario.listAlertTypes()).filter((type) => type !== "reportTimeout")).toEqual(["fenceExit"]);
  });

  test("field case 5: out-of-order fixes raise one alert and are stored in time order", async () => {
    await scenario.postReports(
      createFixReport(-10, 900),
      createFixReport(-19, 50),
      createFixReport(-9, 900),
      createFixReport(-18, 50),
    );
    expect(await scenario.listAlertTypes()).toEqual(["fenceExit"]);
    expect((await scenario.getDevice()).lastFix.ts).toBe(scenario.getTimestamp(-9));
    expect(await scenario.listFixTimes()).toEqual(
      [-40, -19, -18, -10, -9].map((offset) => scenario.getTimestamp(offset)),
    );
  });

  test("field case 6: (0, 0) is no fix, and the battery level beside it counts", async () => {
    await scenario.postReports({ ts: scenario.getTimestamp(), fix: { lat: 0, lng: 0 }, batteryPct: 15 });
    expect(await scenario.listFixTimes()).toEqual([scenario.getTimestamp(-40)]);
    expect(await scenario.listAlerts()).toMatchObject([{ type: "lowBattery", batteryPct: 15 }]);
  });

  test("field case 7: a fix dated 2094 does not hide a correct one", async () => {
    await scenario.postReports({ ts: "2094-01-01T00:00:00Z", fix: createFixAtDistance(900) }, createFixReport(-1, 60));
    expect(await scenario.getDevice()).toMatchObject({
      lastFix: { ts: scenario.getTimestamp(-1) },
      lastSeenAt: scenario.getTimestamp(),
    });
    expect(await scenario.listFixTimes()).toHaveLength(2);
  });

  test("field case 8: an SOS without a fix is pushed and carries the last position with its time", async () => {
    await scenario.postReports({ ts: scenario.getTimestamp(), alarms: ["sos"] });
    const { lat, lng } = createFixAtDistance(50);
    expect(await scenario.listAlerts()).toMatchObject([
      { type: "sos", ts: scenario.getTimestamp(), lat, lng, positionTs: scenario.getTimestamp(-40) },
    ]);
    expect(await listPushTypes()).toEqual(["sos"]);
  });

  test("an SOS that overtakes queued fixes receives the newest one that precedes it", async () => {
    await scenario.postReports({ ts: scenario.getTimestamp(-1), alarms: ["sos"] });
    const expectedReport = createFixReport(-2, 90);
    await scenario.postBatch(createFixReport(-5, 70), expectedReport, createFixReport(0, 110));
    await scenario.postReports(createFixReport(-3, 80));
    expect(await scenario.listAlerts()).toMatchObject([{ lng: expectedReport.fix.lng, positionTs: expectedReport.ts }]);
    expect(await listPushTypes()).toEqual(["sos"]);
  });

  test("field case 9: the previous report again with an SOS gives one fix and one SOS", async () => {
    const report = createFixReport(0, 60);
    await scenario.postReports(report, { ...report, alarms: ["sos"] });
    expect(await scenario.listFixTimes()).toEqual([scenario.getTimestamp(-40), report.ts]);
    expect(await scenario.listAlerts()).toMatchObject([{ type: "sos", positionTs: report.ts }]);
  });

  test("field case 15: a stored fix that is older than a heartbeat still raises the exit", async () => {
    await scenario.postReports({ ts: scenario.getTimestamp(-10), batteryPct: 80 }, createFixReport(-30, 900));
    expect(await scenario.listAlertTypes()).toEqual(["fenceExit"]);
    expect((await scenario.getDevice()).lastFix.ts).toBe(scenario.getTimestamp(-30));
  });
});

test("field case 14: a battery report does not make a device with an old fix online", async () => {
  const fixTs = scenario.getTimestamp(-120);
  await scenario.postReports({ ...createFixReport(-120, 50), receivedAt: fixTs }, { batteryPct: 80 });
  expect(await scenario.getDevice()).toMatchObject({
    status: "stale",
    lastFix: { ts: fixTs },
    lastSeenAt: scenario.getTimestamp(),
  });
});

test.each(["postReports", "postBatch"] as const)(
  "acceptance check 5: battery levels 25, 18, 17 and 19 raise one lowBattery through %s",
  async (method) => {
    await scenario[method](...[25, 18, 17, 19].map((batteryPct) => ({ batteryPct })));
    expect(await scenario.listAlerts()).toMatchObject([{ type: "lowBattery", batteryPct: 18 }]);
    expect((await scenario.getDevice()).batteryPct).toBe(19);
    expect(await listPushTypes()).toEqual(["lowBattery"]);
  },
);
