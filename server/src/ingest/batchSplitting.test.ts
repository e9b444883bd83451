import type { Report } from "@hereabouts/contract";
import { createFixAtDistance, createTestUser, type TestUser } from "@hereabouts/dev/testing/fixtures";
import { ReportScenario } from "@hereabouts/dev/testing/ReportScenario";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

const COMPARED_TABLES = ["alerts", "device_states", "fences", "fixes", "health_readings", "battery_readings"];

let server: TestServer;
let owner: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestUser(server);
});
afterAll(() => server.close());

const stepArbitrary = fc.record({
  values: fc.record(
    {
      fix: fc
        .tuple(fc.constantFrom(0, 210, 400, 900, 3000), fc.constantFrom(10, 30, 300, 1400))
        .map(([distanceM, accuracyM]) => createFixAtDistance(distanceM, accuracyM)),
      batteryPct: fc.integer({ min: 15, max: 30 }),
      stepDelta: fc.nat(100),
      firmware: fc.constantFrom("1", "2"),
      alarms: fc.subarray(["sos", "sosEnded", "fall"], { maxLength: 1 }),
    },
    { requiredKeys: [] },
  ),
  delaySec: fc.constantFrom(1, 60, 120, 121, 1000),
  tsKind: fc.constantFrom("correct", "correct", "correct", "missing", "implausible"),
  startsBatch: fc.boolean(),
  /** Selects a completed batch to post again before the batch that this step starts. */
  repeatIndex: fc.option(fc.nat()),
});

/** Posts `batches` for a new device with two fences, and returns its rows without generated values. */
async function ingestBatches(batches: Report[][]) {
  const scenario = await ReportScenario.create(server, owner);
  await scenario.createFence({ enterAlertsOn: true });
  await scenario.createFence({ name: "District", radiusM: 800 });
  for (const batch of batches) await scenario.postBatch(...batch);
  const rowsByTable = {};
  for (const table of COMPARED_TABLES) {
    const { rows } = await server.context.pool.query(
      `SELECT to_jsonb(${table}) - '{id,device_id,fence_id,sequence_number}'::text[] AS row
       FROM ${table} WHERE device_id = $1 ORDER BY 1`,
      [scenario.device.id],
    );
    rowsByTable[table] = rows.map(({ row }) => row);
  }
  return rowsByTable;
}

test("a time-ordered sequence has the same result however it is split, and with any batch repeated", async () => {
  const raisedTypes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 20 }), async (steps) => {
      let timeMs = server.clock.getNow().getTime() - steps.reduce((sum, step) => sum + step.delaySec * 1000, 0);
      const reports = [];
      const batches = [[]];
      for (const { values, delaySec, tsKind, startsBatch, repeatIndex } of steps) {
        timeMs += delaySec * 1000;
        const receivedAt = new Date(timeMs).toISOString();
        const report = {
          ...values,
          receivedAt,
          ts: { correct: receivedAt, implausible: "2000-01-01T00:00:00Z" }[tsKind],
        };
        if (startsBatch && repeatIndex !== null) batches.push(batches[repeatIndex % batches.length]);
        if (startsBatch) batches.push([]);
        batches.at(-1).push(report);
        reports.push(report);
      }
      const expectedRows = await ingestBatches([reports]);
      expect(await ingestBatches([...batches, reports])).toEqual(expectedRows);
      for (const alert of expectedRows.alerts) raisedTypes.add(alert.type);
    }),
    { numRuns: 20, endOnFailure: true },
  );
  expect(raisedTypes).toEqual(new Set(["sos", "fall", "fenceExit", "fenceEnter", "lowBattery"]));
});
