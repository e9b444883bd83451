import { DAY_MS, MINUTE_MS } from "@hereabouts/contract";
import { createFixAtDistance, createTestUser } from "@hereabouts/dev/testing/fixtures";
import { ReportScenario } from "@hereabouts/dev/testing/ReportScenario";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { sql } from "kysely";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPartitions, getDayStartMs, listPartitions, PARTITIONED_TABLES } from "./partitions";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each(PARTITIONED_TABLES)("a started server has today's and tomorrow's partition of %s", async (table) => {
  const todayMs = getDayStartMs(server.clock.getNow().getTime());
  expect(await listPartitions(server.context.db, table)).toMatchObject([
    { dayStartMs: todayMs },
    { dayStartMs: todayMs + DAY_MS },
  ]);
});

test("concurrent calls create a partition once, without waiting for a transaction that writes to the table", async () => {
  const { db } = server.context;
  await db.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE fixes IN ROW EXCLUSIVE MODE`.execute(transaction);
    await Promise.all(Array.from({ length: 4 }, () => createPartitions(db, [Date.parse("2020-02-29T23:59:59Z")])));
  });
  expect((await listPartitions(db, "fixes"))[0]).toEqual({
    table: "fixes",
    name: "fixes_2020_02_29",
    dayStartMs: Date.parse("2020-02-29"),
    state: "attached",
  });
});

test("ingest creates the partitions that it lacks after the clock moves by months", async () => {
  const scenario = await ReportScenario.create(server, await createTestUser(server));
  await server.advanceClock(200 * DAY_MS);
  const timestamps = [-89.9, -45, 0].map((offsetDays) => scenario.getTimestamp((offsetDays * DAY_MS) / MINUTE_MS));
  await scenario.postBatch(
    ...timestamps.map((ts, index) => ({ ts, fix: createFixAtDistance(0), heartRate: 70, batteryPct: 90 - index })),
  );
  expect(await scenario.listFixTimes()).toEqual(timestamps);
});
