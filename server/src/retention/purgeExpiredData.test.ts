import { DAY_MS, HOUR_MS, RETENTION_MS, SECOND_MS } from "@hereabouts/contract";
import { AdjustableClock } from "@hereabouts/dev/standIns/AdjustableClock";
import { createFixAtDistance, createTestDevice, createTestUser } from "@hereabouts/dev/testing/fixtures";
import { formatRange } from "@hereabouts/dev/testing/historyData";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { afterEach, beforeEach, expect, test } from "vitest";
import { listPartitions } from "../database/partitions";
import { ROLLUP_BUCKET_MS } from "../ingest/fixRollups";
import { purgeExpiredData } from "./purgeExpiredData";

const WAITING_DETACH = `pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%DETACH PARTITION%'`;
let server, owner, device;

beforeEach(async () => {
  server = await startTestServer({ clock: new AdjustableClock(new Date("2027-01-05T12:00:00Z")) });
  owner = await createTestUser(server);
  device = await createTestDevice(server, owner);
});
afterEach(() => server.close());

const runQuery = async (text, values = []) => (await server.context.pool.query(text, values)).rows;
const countRows = async (source) => (await runQuery(`SELECT FROM ${source}`)).length;
const runPurge = () => purgeExpiredData(server.context, server.clock.getNow());
const postReport = (values = {}) =>
  server.gateway.postReports([
    { imei: device.imei, ts: server.clock.getNow().toISOString(), fix: createFixAtDistance(0), ...values },
  ]);

async function listJanuaryPartitions() {
  return (await listPartitions(server.context.db, "fixes")).filter(({ name }) => name.startsWith("fixes_2027_01"));
}

test("the purge removes what is just over 90 days old and keeps what is just under", async () => {
  for (const email of ["expired@example.com", "retained@example.com"]) {
    await postReport({ heartRate: 70, batteryPct: 50 + email.length, alarms: ["sos"] });
    await owner.client.fetchJson("POST", `/devices/${device.id}/invites`, { email, role: "viewer" });
    server.clock.advanceBy(2 * SECOND_MS);
  }
  server.clock.advanceBy(RETENTION_MS - 3 * SECOND_MS);
  await runPurge();
  const expectedRows = [{ ts: new Date("2027-01-05T12:00:02Z") }];
  for (const table of ["fixes", "health_readings", "battery_readings", "alerts"]) {
    expect(await runQuery(`SELECT ts FROM ${table}`), table).toEqual(expectedRows);
  }
  expect(await runQuery("SELECT received_at AS ts FROM alarm_receipts")).toEqual(expectedRows);
  expect(await runQuery("SELECT email FROM invites")).toEqual([{ email: "retained@example.com" }]);
});

test("the purge clears an expired last fix and its copy in a newer alert", async () => {
  await postReport();
  server.clock.advanceBy(DAY_MS);
  await postReport({ fix: createFixAtDistance(0, 1000) });
  server.clock.advanceBy(RETENTION_MS - SECOND_MS);
  await postReport({ fix: undefined, alarms: ["sos"] });
  const fetchAccuraciesM = async () => [
    (await runQuery("SELECT usable_fix_accuracy_m AS value FROM device_states"))[0].value,
    (await owner.client.fetchJson("GET", `/devices/${device.id}`)).lastFix?.accuracyM ?? null,
    (await owner.client.fetchJson("GET", "/alerts")).alerts[0].accuracyM,
  ];
  await runPurge();
  expect(await fetchAccuraciesM()).toEqual([null, 1000, 1000]);
  server.clock.advanceBy(DAY_MS);
  expect(await fetchAccuraciesM(), "reads apply the retention period before the purge").toEqual([null, null, null]);
  await runPurge();
  expect(await fetchAccuraciesM()).toEqual([null, null, null]);
  await postReport({ fix: undefined, alarms: ["sos"] });
  expect(await fetchAccuraciesM(), "ingest restores no cached fix").toEqual([null, null, null]);
  expect(await countRows("device_states, alerts WHERE coalesce(fix_lat, usable_fix_lat, lat) IS NOT NULL")).toBe(0);
});

test("a purge at midnight keeps the partition in which the rollup of the oldest acceptable fix starts", async () => {
  server.clock.advanceBy(RETENTION_MS + 12 * HOUR_MS);
  const getOldestName = async () => (await listPartitions(server.context.db, "fix_rollups"))[0].name;
  await runPurge();
  expect(await getOldestName()).toBe("fix_rollups_2027_01_05");
  server.clock.advanceBy(ROLLUP_BUCKET_MS);
  await runPurge();
  expect(await getOldestName()).toBe("fix_rollups_2027_01_06");
});

test("a server that starts after long downtime drops the expired partitions and credentials", async () => {
  await postReport();
  server.clock.advanceBy(HOUR_MS);
  await postReport();
  await owner.client.fetchJson("POST", `/devices/${device.id}/exports`, { ...formatRange(0, 1), format: "csv" });
  await owner.client.fetchJson("POST", "/auth/forgot", { email: owner.email });
  await server.context.backgroundTasks.waitUntilIdle();
  const tables = ["fixes", "fix_rollups", "sessions", "reset_codes", "rate_limit_attempts", "export_links"];
  for (const table of tables) expect(await countRows(table), table).toBeGreaterThan(0);
  server.clock.advanceBy(400 * DAY_MS);
  await (await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock })).close();
  for (const table of tables) expect(await countRows(table), table).toBe(0);
  expect(await listJanuaryPartitions()).toEqual([]);
});

test("concurrent calls purge a large boundary day, and nothing more until the next night", async () => {
  await runQuery(
    `INSERT INTO fixes (device_id, ts, lat, lng, accuracy_m, source) SELECT $1, ts, 1, 1, 10, 'gps'
     FROM generate_series(timestamptz '2027-01-05T00:00:00Z', '2027-01-05T23:59:59Z', '2 seconds') AS ts`,
    [device.id],
  );
  server.clock.advanceBy(RETENTION_MS);
  await Promise.all([runPurge(), runPurge(), runPurge()]);
  server.clock.advanceBy(12 * HOUR_MS);
  await runPurge();
  expect([await countRows("fixes"), await countRows("sessions")]).toEqual([21_600, 1]);
  server.clock.advanceBy(HOUR_MS);
  await Promise.all([runPurge(), runPurge(), runPurge()]);
  expect(await countRows("fixes")).toBe(0);
});

test("a waiting purge does not block ingest, and the next one finishes what a crash left", async () => {
  await postReport();
  await runQuery("ALTER TABLE health_readings DETACH PARTITION health_readings_2027_01_05");
  server.clock.advanceBy(RETENTION_MS + 3 * DAY_MS);
  const reader = await server.context.pool.connect();
  try {
    await reader.query("BEGIN; SELECT FROM fixes");
    const purgeResult = runPurge().catch((error) => error);
    await expect.poll(() => countRows(WAITING_DETACH)).toBe(1);
    expect(await postReport({ alarms: ["sos"] })).toMatchObject({ acceptedCount: 1 });
    expect(await runQuery(`SELECT pg_terminate_backend(pid, 10000) FROM ${WAITING_DETACH}`)).toHaveLength(1);
    expect(await purgeResult).toBeInstanceOf(Error);
  } finally {
    reader.release(true);
  }
  expect(await listJanuaryPartitions()).toMatchObject([{ state: "detachPending" }, { state: "attached" }]);
  await runPurge();
  expect(await listJanuaryPartitions()).toEqual([]);
  expect(await countRows("pg_class WHERE relname = 'health_readings_2027_01_05'")).toBe(0);
  expect(await countRows("fixes")).toBe(1);
});

test("the purge keeps the newest command of each kind and the one in effect", async () => {
  await runQuery(
    `INSERT INTO commands (device_id, created_at, kind, value, state) SELECT $1, $2, kind, value::jsonb, state FROM (VALUES
       ('setInterval', '10', 'applied'), ('setInterval', '30', 'applied'), ('setInterval', '60', 'failed'),
       ('setInterval', '300', 'failed'), ('setSosContacts', '[]', 'applied')) AS command (kind, value, state)`,
    [device.id, server.clock.getNow()],
  );
  server.clock.advanceBy(RETENTION_MS + 1);
  await runPurge();
  expect(await runQuery("SELECT value FROM commands ORDER BY sequence_number")).toEqual([
    { value: 30 },
    { value: 300 },
    { value: [] },
  ]);
});
