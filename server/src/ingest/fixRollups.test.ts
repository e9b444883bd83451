import { DAY_MS, getDestination, MINUTE_MS } from "@hereabouts/contract";
import { createTestUser, HOME_POSITION, type TestUser } from "@hereabouts/dev/testing/fixtures";
import { ReportScenario } from "@hereabouts/dev/testing/ReportScenario";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { getBucketStartMs, readRawFixes, readRollupFixes, type TimedFix } from "./fixRollups";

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

/** Minute 0 is the start of a bucket. */
function getTimeMs(minute: number) {
  return getBucketStartMs(scenario.device.id, server.clock.getNow().getTime() - DAY_MS) + minute * MINUTE_MS;
}

function createTimedFix(minute: number, position = HOME_POSITION): TimedFix {
  return { tsMs: getTimeMs(minute), ...position, accuracyM: 12.3, speedKmh: minute % 2 ? 3.7 : null, source: "wifi" };
}

function postFixes(fixes: TimedFix[]) {
  return scenario.postBatch(...fixes.map((fix) => ({ ts: new Date(fix.tsMs).toISOString(), fix })));
}

function readRange(fromMinute: number, toMinute: number) {
  return readRollupFixes(
    server.context.db,
    scenario.device.id,
    new Date(getTimeMs(fromMinute)),
    new Date(getTimeMs(toMinute)),
  );
}

test.each([HOME_POSITION, { lat: -16.8, lng: 179.9999 }])(
  "a bucket around %j keeps its ends and its four extremes",
  async (home) => {
    const createExcursions = (firstMinute: number, distanceM: number) =>
      [0, 90, 180, 270].map((bearingDeg, index) =>
        createTimedFix(firstMinute + index, getDestination(home, distanceM, bearingDeg)),
      );
    const expectedFixes = [
      createTimedFix(0, home),
      ...createExcursions(6, 300),
      createTimedFix(14, home),
      createTimedFix(15, home),
    ];
    await postFixes([...expectedFixes, ...createExcursions(1, 100)]);
    expect(await readRange(0, 60)).toEqual(expectedFixes);
  },
);

test("a late fix updates the rollup of its bucket", async () => {
  const lateFixes = [createTimedFix(7, getDestination(HOME_POSITION, 300, 0)), createTimedFix(20)];
  await postFixes([0, 14, 30, 45].map((minute) => createTimedFix(minute)));
  await postFixes(lateFixes);
  expect(await readRange(0, 60)).toEqual(expect.arrayContaining(lateFixes));
});

test("a bucket that the server followed from its start keeps its ends and extremes", async () => {
  const northFix = createTimedFix(7, getDestination(HOME_POSITION, 300, 0));
  const fixes = [-1, 0, 3, 7, 10, 14, 15].map((minute) => (minute === 7 ? northFix : createTimedFix(minute)));
  for (const fix of fixes) await postFixes([fix]);
  expect(await readRange(0, 60)).toEqual([createTimedFix(0), northFix, createTimedFix(14), createTimedFix(15)]);
});

test.each(["the same", "another"])("a late fix in the newest bucket counts if %s server stores it", async (name) => {
  const replica = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  onTestFinished(() => replica.close());
  const fix = createTimedFix(7, getDestination(HOME_POSITION, 300, 0));
  await postFixes([-1, 0, 14].map((minute) => createTimedFix(minute)));
  const { gateway } = name === "another" ? replica : server;
  await gateway.postReports([{ imei: scenario.device.imei, ts: new Date(fix.tsMs).toISOString(), fix }]);
  await postFixes([createTimedFix(15)]);
  expect(await readRange(0, 60)).toEqual([createTimedFix(0), fix, createTimedFix(14), createTimedFix(15)]);
});

test("partly covered buckets and the newest bucket are read in full", async () => {
  const createTrack = (minutes: number[]) => minutes.map((minute) => createTimedFix(minute));
  await postFixes(createTrack([...Array(34).keys()]));
  expect(await readRange(12, 32)).toEqual(createTrack([12, 13, 14, 15, 29, 30, 31, 32]));
  expect(await readRange(0, 90)).toEqual(createTrack([0, 14, 15, 29, 30, 31, 32, 33]));
});

test("a fix is stored after the purge has deleted the previous fix but not yet its copy in device_states", async () => {
  await postFixes([createTimedFix(0)]);
  await server.context.pool.query("DELETE FROM fixes WHERE device_id = $1", [scenario.device.id]);
  await postFixes([createTimedFix(15)]);
  expect(await readRange(0, 60)).toEqual([createTimedFix(15)]);
});

/** Returns the ends and extremes of each bucket of `fixes`, and every fix of the newest bucket. */
function selectExpectedFixes(fixes: TimedFix[]) {
  const getStartMs = (fix: TimedFix) => getBucketStartMs(scenario.device.id, fix.tsMs);
  return fixes.filter((fix) => {
    const bucket = fixes.filter((other) => getStartMs(other) === getStartMs(fix));
    const extremes = ["tsMs", "lat", "lng"].flatMap((key) =>
      [1, -1].map((sign) => bucket.toSorted((left, right) => sign * (left[key] - right[key]))[0]),
    );
    return bucket.includes(fixes.at(-1)) || extremes.includes(fix);
  });
}

test("rollups match the stored fixes after late, repeated, simultaneous and rolled-back fixes on two servers", async () => {
  const replica = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  onTestFinished(() => replica.close());
  const { db, pool } = server.context;
  await pool.query("ALTER TABLE health_readings ADD CONSTRAINT force_rollback CHECK (false)");
  onTestFinished(async () => void (await pool.query("ALTER TABLE health_readings DROP CONSTRAINT force_rollback")));
  const fixArbitrary = fc.record({
    offsetMinutes: fc.constantFrom(-20, -2, 0, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 20),
    lat: fc.integer({ min: 1, max: 9 }),
    lng: fc.integer({ min: 1, max: 9 }),
  });
  const batchArbitrary = fc.record({
    steps: fc.array(fixArbitrary, { minLength: 1, maxLength: 3 }),
    mode: fc.constantFrom("once", "once", "once", "once", "once", "repeat", "replica", "rollback"),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(batchArbitrary, { minLength: 20, maxLength: 25 }), async (batches) => {
      scenario = await ReportScenario.create(server, owner);
      let newestMinute = 0;
      for (const { steps, mode } of batches) {
        const reports = steps.map(({ offsetMinutes, ...fix }) => {
          const ts = new Date(getTimeMs(newestMinute + offsetMinutes)).toISOString();
          newestMinute += Math.max(0, offsetMinutes);
          return { imei: scenario.device.imei, ts, fix };
        });
        if (mode === "rollback") await expect(scenario.postBatch(...reports, { stepDelta: 1 })).rejects.toThrow();
        else await (mode === "replica" ? replica : server).gateway.postReports(reports);
        if (mode === "repeat") await server.gateway.postReports(reports);
      }
      const [from, to] = [-30, newestMinute + 30].map((minute) => new Date(getTimeMs(minute)));
      const storedFixes = await readRawFixes(db, scenario.device.id, from, to);
      expect(await readRange(-30, newestMinute + 30)).toEqual(selectExpectedFixes(storedFixes));
    }),
    { numRuns: 15, endOnFailure: true },
  );
});
