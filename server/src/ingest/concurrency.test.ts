import { createFixAtDistance, createTestUser, type TestUser } from "@hereabouts/dev/testing/fixtures";
import { ReportScenario } from "@hereabouts/dev/testing/ReportScenario";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { sql } from "kysely";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { PARTITIONED_TABLES } from "../database/partitions";
import { lockDevices } from "../devices/deviceLock";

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

const BLOCKED_BACKENDS = "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

async function waitForBlockedQueries(expectedCount: number) {
  await expect
    .poll(async () => (await server.context.pool.query(`SELECT FROM ${BLOCKED_BACKENDS}`)).rowCount)
    .toBeGreaterThanOrEqual(expectedCount);
}

async function startReplica() {
  const replica = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  onTestFinished(() => replica.close());
  return new ReportScenario(replica, owner, scenario.device);
}

async function createOccupiedFence() {
  await scenario.createFence();
  await scenario.postReports({ ts: scenario.getTimestamp(-20), fix: createFixAtDistance(0) });
}

test("two servers given the same report at once store each of its alerts once", async () => {
  const replicaScenario = await startReplica();
  await createOccupiedFence();
  const report = { ts: scenario.getTimestamp(), fix: createFixAtDistance(900), batteryPct: 5, alarms: ["sos"] };
  const requests = await server.context.db.transaction().execute(async (transaction) => {
    // One server holds the device's lock and waits for the table, while the other retries the device's lock.
    await sql`LOCK TABLE fixes IN SHARE MODE`.execute(transaction);
    const blockedRequests = [scenario.postBatch(report), replicaScenario.postBatch(report)];
    await waitForBlockedQueries(1);
    return blockedRequests;
  });
  await Promise.all(requests);
  expect((await scenario.listAlertTypes()).sort()).toEqual(["fenceExit", "lowBattery", "sos"]);
});

test("a locked device delays no other device of its batch, and its reports keep their order", async () => {
  const otherScenario = await ReportScenario.create(server, owner);
  const requests = await server.context.db.transaction().execute(async (transaction) => {
    await lockDevices(transaction, [scenario.device.id]);
    const deferredRequests = [];
    for (const batteryPct of [80, 70]) {
      deferredRequests.push(scenario.postBatch({ batteryPct }, { imei: otherScenario.device.imei, batteryPct }));
      await expect.poll(() => otherScenario.getDevice()).toMatchObject({ batteryPct });
    }
    await otherScenario.postReports({ alarms: ["sos"] });
    expect(await otherScenario.listAlertTypes()).toEqual(["sos"]);
    return deferredRequests;
  });
  expect(await Promise.all(requests)).toMatchObject([{ acceptedCount: 2 }, { acceptedCount: 2 }]);
  expect(await scenario.getDevice()).toMatchObject({ batteryPct: 70 });
});

test("a server sees the state that another server wrote", async () => {
  const replicaScenario = await startReplica();
  await scenario.postReports({ batteryPct: 10 });
  await replicaScenario.postReports({ batteryPct: 90, firmware: "2" });
  await scenario.postReports({ batteryPct: 11 });
  expect(await scenario.listAlerts()).toMatchObject([{ batteryPct: 10 }, { batteryPct: 11 }]);
  expect(await scenario.getDevice()).toMatchObject({ firmware: "2" });
});

test("a report whose connection is cut gets 503, and raises its alert when posted again", async () => {
  await createOccupiedFence();
  const reports = [{ imei: scenario.device.imei, ts: scenario.getTimestamp(), fix: createFixAtDistance(900) }];
  await server.context.db.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE fixes IN SHARE MODE`.execute(transaction);
    const request = server.gateway.sendRequest("POST", "/gateway/reports", { reports });
    await waitForBlockedQueries(1);
    await server.context.pool.query(`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS}`);
    expect(await request).toMatchObject({ status: 503 });
  });
  await server.gateway.postReports(reports);
  expect(await scenario.listAlertTypes()).toEqual(["fenceExit"]);
});

test("a report that waits for the removal of its device leaves no data", async () => {
  const values = { fix: createFixAtDistance(0), batteryPct: 80, heartRate: 70 };
  await scenario.postReports(
    { ts: scenario.getTimestamp(-60), ...values },
    { ts: scenario.getTimestamp(-30), ...values },
  );
  const [removal, request] = await server.context.db.transaction().execute(async (transaction) => {
    // The removal holds the device's lock while it waits for this table.
    await sql`LOCK TABLE memberships IN SHARE MODE`.execute(transaction);
    const blockedRemoval = scenario.removeDevice();
    await waitForBlockedQueries(1);
    return [blockedRemoval, scenario.postBatch(values)];
  });
  await removal;
  expect(await request).toMatchObject({ rejectedReports: [{ code: "TRACKER_NOT_CLAIMED" }] });
  await server.advanceClock(0);
  for (const table of PARTITIONED_TABLES) {
    const { rows } = await server.context.pool.query(`SELECT * FROM ${table} WHERE device_id = $1`, [
      scenario.device.id,
    ]);
    expect(rows).toEqual([]);
  }
});
