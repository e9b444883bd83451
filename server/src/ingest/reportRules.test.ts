import { getDefaultProtocolDeviceId, MINUTE_MS } from "@hereabouts/contract";
import { createFixAtDistance, createTestUser, generateImei, type TestUser } from "@hereabouts/dev/testing/fixtures";
import { ReportScenario } from "@hereabouts/dev/testing/ReportScenario";
import { openStream } from "@hereabouts/dev/testing/streamClient";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

let server: TestServer;
let owner: TestUser;
let scenario: ReportScenario;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestUser(server);
});
beforeEach(async () => {
  scenario = await ReportScenario.create(server, owner);
});
afterAll(() => server.close());

const fix = createFixAtDistance(50);

function listRows(table: "healthReadings" | "batteryReadings") {
  return server.context.db
    .selectFrom(table)
    .selectAll()
    .where("deviceId", "=", scenario.device.id)
    .orderBy("ts")
    .execute();
}

async function reclaimTracker() {
  await scenario.removeDevice();
  scenario = await ReportScenario.create(server, owner, scenario.device.imei);
}

test("a member's stream receives the device state and the changed fence as the API returns them", async () => {
  await scenario.createFence();
  const stream = await openStream(server, owner);
  await scenario.postReports({ fix: { ...fix, accuracyM: 12.3456789 }, batteryPct: 76, firmware: "1.2" });
  const { lastFix, lastSeenAt } = await scenario.getDevice();
  expect((await stream.waitForEvent("deviceState")).state).toEqual({
    lastFix,
    lastSeenAt,
    batteryPct: 76,
    firmware: "1.2",
  });
  expect([(await stream.waitForEvent("fence", (event) => event.fence.lastInside)).fence]).toEqual(
    await scenario.listFences(),
  );
  await stream.close();
});

describe("values", () => {
  test("every part of a report is stored once, however often it is posted", async () => {
    const [ts, receivedAt] = [scenario.getTimestamp(-2), scenario.getTimestamp(-1)];
    const state = { batteryPct: 76, firmware: 'v1 "β" {a,b} \\ NULL' };
    const report = {
      ts,
      receivedAt,
      fix: { ...fix, speedKmh: 3.7 },
      cumulativeStepCount: 4210,
      heartRate: 68,
      ...state,
    };
    await scenario.postBatch(report, report);
    await scenario.postBatch(report);
    expect(await scenario.getDevice()).toMatchObject({
      ...state,
      lastFix: { ts, ...report.fix },
      lastSeenAt: receivedAt,
    });
    expect(await scenario.listFixTimes()).toEqual([ts]);
    expect(await listRows("batteryReadings")).toMatchObject([{ ts: new Date(ts), batteryPct: 76 }]);
    expect((await listRows("healthReadings")).map((row) => `${row.kind} ${row.value}`).sort()).toEqual([
      "cumulativeStepCount 4210",
      "heartRate 68",
    ]);
  });

  test("each kind of data is compared with its own newest time", async () => {
    const [oldTs, newTs] = [scenario.getTimestamp(-10), scenario.getTimestamp(-1)];
    await scenario.postReports(
      { ts: newTs, receivedAt: newTs, batteryPct: 80, firmware: "2" },
      { ts: oldTs, receivedAt: oldTs, batteryPct: 5, firmware: "1", fix },
    );
    expect(await scenario.getDevice()).toMatchObject({
      batteryPct: 80,
      firmware: "2",
      lastFix: { ts: oldTs },
      lastSeenAt: newTs,
    });
    expect(await scenario.listAlerts()).toEqual([]);
  });

  test("a batch is applied in time order, and only changes of the battery level are recorded", async () => {
    const reports = [30, 30, 15, 15, 40].map((batteryPct, index) => ({
      ts: scenario.getTimestamp(index - 5),
      batteryPct,
    }));
    await scenario.postBatch(...reports.toReversed());
    expect((await listRows("batteryReadings")).map((row) => row.batteryPct)).toEqual([30, 15, 40]);
    expect(await scenario.listAlerts()).toMatchObject([{ type: "lowBattery", ...reports[2] }]);
  });

  test("the lowest of several battery levels with the same ts counts", async () => {
    await scenario.postReports(...[40, 15, 40, 15].map((batteryPct) => ({ ts: scenario.getTimestamp(), batteryPct })));
    expect(await scenario.listAlertTypes()).toEqual(["lowBattery"]);
  });

  describe.each(["ts", "receivedAt"])("different fixes with the same %s", (timeField) => {
    test.each([[[[50, 100, 400]]], [[[50], [100, 400]]], [[[50, 50], [400]]]])(
      "count in order of arrival, and once, in the batches %j",
      async (batches) => {
        await scenario.createFence();
        const createReport = (distanceM) => ({
          [timeField]: scenario.getTimestamp(),
          fix: createFixAtDistance(distanceM),
        });
        for (const distancesM of [...batches, ...batches, batches.flat()]) {
          await scenario.postBatch(...distancesM.map(createReport));
        }
        expect(await scenario.listAlertTypes()).toEqual(["fenceExit"]);
        expect(await scenario.getDevice()).toMatchObject({ lastFix: createFixAtDistance(400) });
        expect(await scenario.listFixTimes()).toHaveLength(new Set(batches.flat()).size);
      },
    );
  });

  test.each([[[]], [["ts"]], [["receivedAt"]]])(
    "battery 25, 18, 17, 19 with the same %j raises one alert",
    async (timeFields) => {
      const times = Object.fromEntries(timeFields.map((field) => [field, scenario.getTimestamp()]));
      const reports = [25, 18, 17, 19].map((batteryPct) => ({ ...times, batteryPct }));
      await scenario.postBatch(...reports);
      await scenario.postReports(...reports);
      expect(await scenario.listAlerts()).toMatchObject([{ type: "lowBattery", batteryPct: 18 }]);
    },
  );

  test("undated reports in one request are all stored, in order", async () => {
    const lastFix = createFixAtDistance(900);
    await scenario.postBatch({ fix, stepDelta: 10 }, { fix: lastFix, stepDelta: 20 });
    expect(await scenario.getDevice()).toMatchObject({ lastFix });
    expect(await scenario.listFixTimes()).toHaveLength(2);
    expect(await listRows("healthReadings")).toMatchObject([{ value: 10 }, { value: 20 }]);
  });

  test("a ts in a wrong time zone and a future receivedAt become the server's time", async () => {
    await scenario.postReports({ ts: scenario.getTimestamp(120), receivedAt: "2094-01-01T00:00:00Z", fix });
    const now = scenario.getTimestamp();
    expect(await scenario.getDevice()).toMatchObject({ lastFix: { ts: now }, lastSeenAt: now });
  });

  test("a new report re-arms the report timeout, and a repeated one does not", async () => {
    const { db } = server.context;
    const getState = () =>
      db.selectFrom("deviceStates").selectAll().where("deviceId", "=", scenario.device.id).executeTakeFirst();
    const heartbeat = { receivedAt: scenario.getTimestamp(-1) };
    await scenario.postReports(heartbeat);
    await db.updateTable("deviceStates").set({ isReportTimeoutArmed: false }).execute();
    await scenario.postReports(heartbeat);
    expect(await getState()).toMatchObject({ isReportTimeoutArmed: false });
    await scenario.postReports({});
    expect(await getState()).toMatchObject({ isReportTimeoutArmed: true });
  });
});

describe("settings", () => {
  test("a changed threshold applies to the next report", async () => {
    await scenario.postReports({ batteryPct: 35 });
    await owner.client.fetchJson("PATCH", `/devices/${scenario.device.id}`, { lowBatteryPct: 40 });
    await scenario.postReports({ batteryPct: 34 });
    expect(await scenario.listAlerts()).toMatchObject([{ type: "lowBattery", batteryPct: 34 }]);
  });

  test("a created, edited or deleted fence applies to the next report", async () => {
    const postExcursion = () => scenario.postBatch({ fix: createFixAtDistance(900) }, { fix });
    await scenario.postReports({ fix });
    const { id } = await scenario.createFence();
    await postExcursion();
    await owner.client.fetchJson("PATCH", `/fences/${id}`, { name: "Flat", alertsOn: false, enterAlertsOn: true });
    await postExcursion();
    await owner.client.fetchJson("DELETE", `/fences/${id}`);
    await postExcursion();
    expect(await scenario.listAlerts()).toMatchObject([
      { type: "fenceExit", fenceName: "Home" },
      { type: "fenceEnter", fenceName: "Flat" },
    ]);
  });
});

describe("alarms", () => {
  test("a late alarm has both times and its own position, and is stored once", async () => {
    const ts = scenario.getTimestamp(-40);
    const receivedAt = scenario.getTimestamp();
    await scenario.postReports({ fix: createFixAtDistance(900) }, { ts, fix, alarms: ["fall"] });
    server.clock.advanceBy(3 * MINUTE_MS);
    await scenario.postReports({ ts, fix, alarms: ["fall"] });
    expect(await scenario.listAlerts()).toMatchObject([{ type: "fall", ts, receivedAt, positionTs: ts, lng: fix.lng }]);
  });

  test("an implausibly dated report keeps only its alarm, at receivedAt", async () => {
    const receivedAt = scenario.getTimestamp(-1);
    await scenario.postReports({ ts: "2000-01-01T00:00:00Z", receivedAt, fix, batteryPct: 5, alarms: ["sos"] });
    expect(await scenario.listAlerts()).toMatchObject([{ type: "sos", ts: receivedAt, lat: null, positionTs: null }]);
    expect(await scenario.getDevice()).toMatchObject({ lastFix: null, batteryPct: null, lastSeenAt: receivedAt });
  });

  test.each([undefined, "2000-01-01T00:00:00Z"])(
    "an SOS with ts %s is a duplicate within 2 minutes of its last arrival",
    async (ts) => {
      const reports = [-10, -8, -6, -3].map((offset) => ({
        ts,
        receivedAt: scenario.getTimestamp(offset),
        alarms: ["sos"],
      }));
      await scenario.postReports(...reports, ...reports);
      expect((await scenario.listAlerts()).map((alert) => alert.ts)).toEqual([
        reports[0].receivedAt,
        reports[3].receivedAt,
      ]);
    },
  );

  test("sosEnded raises an SOS only without one in the preceding 30 minutes", async () => {
    const reports = [-40, -10, -9, -8].map((offset) => ({ ts: scenario.getTimestamp(offset), alarms: ["sosEnded"] }));
    await scenario.postReports({ ...reports[0], alarms: ["sosEnded", "sos"] }, ...reports);
    expect(await scenario.listAlerts()).toMatchObject([
      { type: "sos", ts: reports[0].ts },
      { type: "sos", ts: reports[2].ts },
    ]);
  });

  test("an undated sosEnded raises no second SOS after one from a tracker whose clock is ahead", async () => {
    await scenario.postReports({ ts: scenario.getTimestamp(3), alarms: ["sos"] }, { alarms: ["sosEnded"] });
    expect(await scenario.listAlertTypes()).toEqual(["sos"]);
  });
});

describe("commands", () => {
  test("only a new SOS without a fix requests one", async () => {
    const listRequests = async () => (await scenario.listCommands()).filter((command) => command.kind === "requestFix");
    await scenario.postReports({ ts: scenario.getTimestamp(-1), fix, alarms: ["sos"] });
    expect(await listRequests()).toEqual([]);
    await scenario.postReports({ alarms: ["sos", "fall"] }, { alarms: ["sos"] });
    expect(await listRequests()).toMatchObject([{ state: "pending" }]);
  });

  test("the first report creates the command for the default interval", async () => {
    await scenario.postReports({ receivedAt: scenario.getTimestamp(-1) }, {});
    expect(await scenario.listCommands()).toMatchObject([{ kind: "setInterval", value: 60, state: "pending" }]);
  });

  test("the first report does not supersede a user's interval", async () => {
    await owner.client.fetchJson("POST", `/devices/${scenario.device.id}/commands`, { kind: "setInterval", value: 10 });
    await scenario.postReports({});
    expect(await scenario.listCommands()).toMatchObject([{ kind: "setInterval", value: 10, state: "pending" }]);
  });

  test.each([[[]], [["+14155550199"]]])(
    "a reclaimed tracker's first report sets the SOS contacts %j",
    async (sosContacts) => {
      await reclaimTracker();
      if (sosContacts.length > 0)
        await owner.client.fetchJson("PATCH", `/devices/${scenario.device.id}`, { sosContacts });
      await scenario.postReports({});
      expect(await scenario.listCommands()).toContainEqual(
        expect.objectContaining({ kind: "setSosContacts", value: sosContacts, state: "pending" }),
      );
    },
  );
});

describe("trackers", () => {
  test("reports of unnamed, unknown and unclaimed trackers are rejected alone, and nothing is stored", async () => {
    const { imei } = await server.gateway.registerTracker(generateImei());
    expect(
      await scenario.postBatch({ imei: "1" }, { imei: generateImei() }, { fix }, { imei, fix, alarms: ["sos"] }),
    ).toEqual({
      acceptedCount: 1,
      rejectedReports: [
        { index: 0, code: "VALIDATION_FAILED" },
        { index: 1, code: "TRACKER_NOT_FOUND" },
        { index: 3, code: "TRACKER_NOT_CLAIMED" },
      ],
    });
    scenario = await ReportScenario.create(server, owner, imei);
    expect(await scenario.getDevice()).toMatchObject({ lastFix: null, lastSeenAt: null });
    expect(await scenario.listAlerts()).toEqual([]);
  });

  test("imei and protocolDeviceId name the same device", async () => {
    const protocolDeviceId = getDefaultProtocolDeviceId(scenario.device.imei);
    const report = { ts: scenario.getTimestamp(), alarms: ["sos"] };
    await scenario.postReports({});
    await scenario.postBatch({ ...report, batteryPct: 70 }, { ...report, imei: undefined, protocolDeviceId, fix });
    expect(await scenario.getDevice()).toMatchObject({ lastFix: fix, batteryPct: 70 });
    expect(await scenario.listAlertTypes()).toEqual(["sos"]);
  });

  test("a reclaimed tracker's reports from before the claim are dropped", async () => {
    await scenario.postReports({ fix });
    await reclaimTracker();
    const earlierTime = scenario.getTimestamp(-1);
    await scenario.postReports(
      { ts: earlierTime, fix, alarms: ["sos"] },
      { ts: scenario.getTimestamp(1), receivedAt: earlierTime, fix },
    );
    await scenario.postReports({ ts: "2000-01-01T00:00:00Z", alarms: ["fall"] });
    expect(await scenario.listFixTimes()).toEqual([]);
    expect(await scenario.listAlerts()).toMatchObject([{ type: "fall", lat: null }]);
  });
});
