import { DAY_MS, HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import { createTemporaryDatabase, runAdminQuery } from "@hereabouts/dev/database/databases";
import { createSharedDevice, fetchAlerts, getPushes, postReportAndWait } from "@hereabouts/dev/testing/alertFixtures";
import { createFixAtDistance, createTestFence } from "@hereabouts/dev/testing/fixtures";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { afterEach, beforeEach, expect, test } from "vitest";

let database, server, owner, device;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  server = await startTestServer({ databaseUrl: database.url });
  ({ owner, device } = await createSharedDevice(server));
});
afterEach(async () => {
  await server.close();
  await database.drop();
});

const startReplica = () =>
  startTestServer({ databaseUrl: database.url, clock: server.clock, pushSender: server.pushSender });

async function applyInterval(value) {
  const { id } = await owner.client.fetchJson("POST", `/devices/${device.id}/commands`, { kind: "setInterval", value });
  await server.gateway.fetchJson("POST", `/gateway/commands/${id}/result`, { state: "applied" });
}

async function expectTimeoutAfter(durationMs) {
  const previousAlerts = await fetchAlerts(server, owner);
  await server.advanceClock(durationMs - 1);
  expect(await fetchAlerts(server, owner)).toEqual(previousAlerts);
  await server.advanceClock(1);
  expect(await fetchAlerts(server, owner)).toMatchObject([{ type: "reportTimeout" }, ...previousAlerts]);
}

test("a tracker that stops raises exactly one alert, with its last time, battery level and smallest fence", async () => {
  await createTestFence(owner, device.id, { name: "Town", radiusM: 5000 });
  const fence = await createTestFence(owner, device.id);
  const fix = createFixAtDistance(50);
  const lastSeenAt = server.clock.getNow().toISOString();
  await postReportAndWait(server, device, { fix, batteryPct: 64 });
  await expectTimeoutAfter(30 * MINUTE_MS);
  await server.advanceClock(DAY_MS);
  expect(await fetchAlerts(server, owner)).toMatchObject([
    {
      lastSeenAt,
      positionTs: lastSeenAt,
      lat: fix.lat,
      lng: fix.lng,
      batteryPct: 64,
      fenceId: fence.id,
      fenceName: "Home",
    },
  ]);
  expect(getPushes(server, owner)).toMatchObject([
    { priority: "high", message: "Rosa stopped sending updates 30 minutes ago." },
  ]);
});

test("the next report re-arms the alert, which names no fence when the device is outside", async () => {
  await createTestFence(owner, device.id);
  await postReportAndWait(server, device);
  await expectTimeoutAfter(30 * MINUTE_MS);
  await postReportAndWait(server, device, { fix: createFixAtDistance(900) });
  await expectTimeoutAfter(30 * MINUTE_MS);
  expect(await fetchAlerts(server, owner)).toMatchObject([{ fenceId: null }, { fenceId: null, lat: null }]);
});

test("the timeout is 3 hours at an interval of 60 minutes", async () => {
  await applyInterval(3600);
  await postReportAndWait(server, device);
  await expectTimeoutAfter(3 * HOUR_MS);
});

test("the timeout of a shortened interval starts at the change", async () => {
  await applyInterval(3600);
  await postReportAndWait(server, device);
  await server.advanceClock(50 * MINUTE_MS);
  await applyInterval(60);
  await expectTimeoutAfter(30 * MINUTE_MS);
});

test("a night of heartbeats raises nothing", async () => {
  for (let elapsedMs = 0; elapsedMs < 10 * HOUR_MS; elapsedMs += 10 * MINUTE_MS) {
    await server.gateway.postReports([{ imei: device.imei }]);
    await server.advanceClock(10 * MINUTE_MS);
  }
  expect(await fetchAlerts(server, owner)).toEqual([]);
});

test("a device that has never reported raises nothing", async () => {
  await server.advanceClock(DAY_MS);
  expect(await fetchAlerts(server, owner)).toEqual([]);
});

test("uptime accumulates across restarts, and downtime does not count", async () => {
  await postReportAndWait(server, device);
  for (let restartCount = 0; restartCount < 2; restartCount++) {
    await server.advanceClock(10 * MINUTE_MS);
    await server.close();
    server.clock.advanceBy(5 * HOUR_MS);
    server = await startReplica();
  }
  await expectTimeoutAfter(10 * MINUTE_MS);
});

test("time without a database connection does not count", async () => {
  const databaseName = new URL(database.url).pathname.slice(1);
  await postReportAndWait(server, device);
  await server.advanceClock(10 * MINUTE_MS);
  await runAdminQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await runAdminQuery(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
    [databaseName],
  );
  await server.advanceClock(5 * HOUR_MS);
  await runAdminQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
  await server.advanceClock(0);
  await expectTimeoutAfter(20 * MINUTE_MS);
});

test("two servers count their common uptime once and raise one alert", async () => {
  const replica = await startReplica();
  await postReportAndWait(server, device);
  const alertCounts = [];
  for (const durationMs of [29 * MINUTE_MS, MINUTE_MS]) {
    server.clock.advanceBy(durationMs);
    await Promise.all([server.advanceClock(0), replica.advanceClock(0)]);
    alertCounts.push((await fetchAlerts(server, owner)).length);
  }
  await replica.close();
  expect(alertCounts).toEqual([0, 1]);
  await expect.poll(() => getPushes(server, owner)).toHaveLength(1);
});
