import { DAY_MS, HOUR_MS, MINUTE_MS, RETENTION_MS } from "@hereabouts/contract";
import {
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
} from "@hereabouts/dev/testing/fixtures";
import {
  countRetainedExcursions,
  formatRange,
  formatRangeQuery,
  generateHomeTrack,
  storeFixes,
} from "@hereabouts/dev/testing/historyData";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

let server, owner, device, nowMs;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestUser(server);
});
beforeEach(async () => {
  device = await createTestDevice(server, owner);
  nowMs = server.clock.getNow().getTime();
});
afterAll(() => server.close());

function fetchRange(resource, fromMs, toMs, suffix = "") {
  return owner.client.fetchJson("GET", `/devices/${device.id}/${resource}?${formatRangeQuery(fromMs, toMs)}${suffix}`);
}

async function postFixes(fixes) {
  const reports = fixes.map(({ tsMs, lat, lng, accuracyM }) => ({
    imei: device.imei,
    ts: new Date(tsMs).toISOString(),
    fix: { lat, lng, accuracyM },
  }));
  while (reports.length > 0) await server.gateway.postReports(reports.splice(0, 1000));
}

function postHomeFixes(...timesMs) {
  return postFixes(timesMs.map((tsMs) => ({ tsMs, ...createFixAtDistance(0) })));
}

test("field case 17: 777,600 fixes at home give at most 2,000 points, the 5-minute excursion among them", async () => {
  const startMs = nowMs - RETENTION_MS;
  const track = generateHomeTrack({ startMs, dayCount: 90, excursionCount: 1, excursionMs: 5 * MINUTE_MS, seed: 17 });
  expect(track.fixes.length).toBe(777_600);
  await storeFixes(server.context.db, device.id, track.fixes);
  const { fixes, isSimplified, gaps } = await fetchRange("fixes", startMs, nowMs);
  expect({ fixCount: fixes.length, isSimplified, gaps }).toEqual({ fixCount: 2000, isSimplified: true, gaps: [] });
  expect(countRetainedExcursions(fixes, track.excursions)).toBe(1);
}, 180_000);

test("posted fixes across longitude 180 keep their ends, excursions and gap, and a narrower range has more detail", async () => {
  const home = { lat: -16.8, lng: 180 };
  const startMs = nowMs - 2 * DAY_MS;
  const track = generateHomeTrack({
    startMs,
    dayCount: 2,
    excursionCount: 12,
    excursionMs: 2 * MINUTE_MS,
    seed: 1,
    home,
  });
  const gapStartMs = startMs - HOUR_MS;
  await postFixes([{ ...track.fixes[0], tsMs: gapStartMs }, ...track.fixes]);
  const lastFix = track.fixes.at(-5);
  const history = await fetchRange("fixes", gapStartMs, lastFix.tsMs, "&maxFixCount=300");
  expect(history.fixes).toHaveLength(300);
  expect(history.fixes.at(-1)).toMatchObject({
    id: `${device.id}_${lastFix.tsMs}`,
    lat: lastFix.lat,
    lng: lastFix.lng,
  });
  expect(history.gaps).toEqual([formatRange(gapStartMs, startMs)]);
  expect(countRetainedExcursions(history.fixes, track.excursions, home)).toBe(12);
  const hour = await fetchRange("fixes", startMs, startMs + HOUR_MS);
  expect([hour.fixes.length, hour.isSimplified]).toEqual([361, false]);
});

test("a long range with few fixes returns all of them", async () => {
  const timesMs = Array.from({ length: 200 }, (_, index) => nowMs - 40 * DAY_MS + index * 10_000);
  await postHomeFixes(...timesMs);
  const history = await fetchRange("fixes", 0, Date.parse("9999-01-01"), "&maxFixCount=200");
  expect(history.fixes.map((fix) => Date.parse(fix.ts))).toEqual(timesMs);
  expect(history.isSimplified).toBe(false);
});

test("an expired fix is hidden before the purge has run", async () => {
  const cutoffMs = nowMs - RETENTION_MS + 2000;
  await postHomeFixes(cutoffMs - 1, cutoffMs);
  server.clock.advanceBy(2000);
  expect((await fetchRange("fixes", 0, nowMs)).fixes.map((fix) => Date.parse(fix.ts))).toEqual([cutoffMs]);
  expect(await fetchRange("fixes", 0, cutoffMs - 1)).toEqual({ fixes: [], isSimplified: false, gaps: [] });
  expect(await fetchRange("timeline", 0, DAY_MS)).toEqual({ segments: [] });
});

test.each(["13:00:00+01:00", "13:00:00%2B01:00", "17:30:00+0530", "04:00-08:00", "12:00Z", "12:00:00.000000Z"])(
  "the range bound T%s is noon UTC",
  async (time) => {
    const date = new Date(nowMs - DAY_MS).toISOString().slice(0, 10);
    await postHomeFixes(Date.parse(`${date}T12:00:00Z`));
    const path = `/devices/${device.id}/fixes?from=${date}T${time}&to=${date}T${time}`;
    expect((await owner.client.fetchJson("GET", path)).fixes).toHaveLength(1);
  },
);

test.each(["2027-01-05", "2027-01-05T10:00:00", "2027-01-05 10:00"])(
  "the ambiguous range bound %s gets a 400 that names the format",
  async (from) => {
    const path = `/devices/${device.id}/fixes?from=${from}&to=2027-01-09T00:00:00Z`;
    const { body } = await owner.client.sendRequest("GET", path);
    expect(body.fields).toEqual([{ field: "from", message: expect.stringContaining("a time and an offset") }]);
  },
);

test.each([
  ["fixes?from=2027-01-05T10:00:00+01:00&to=2027-01-05T10:00:00+02:00", "from"],
  [`fixes?${formatRangeQuery(1000, 0)}`, "from"],
  ["fixes?from=yesterday&to=2027-01-05T00:00:00Z", "from"],
  ["fixes?from=2027-01-05T00:00:00Z", "to"],
  [`fixes?${formatRangeQuery(0, 1)}&maxFixCount=1`, "maxFixCount"],
  [`fixes?${formatRangeQuery(0, 1)}&maxFixCount=2001`, "maxFixCount"],
  [`timeline?${formatRangeQuery(1000, 0)}`, "from"],
  [`timeline?${formatRangeQuery(0, 25 * HOUR_MS + 1)}`, "to"],
])("GET %s returns a 400 that names %s", async (path, field) => {
  const response = await owner.client.sendRequest("GET", `/devices/${device.id}/${path}`);
  expect(response).toMatchObject({ status: 400, body: { fields: [{ field }] } });
});

test.each(["fixes", "timeline", "health"])("a non-member gets 404 for %s", async (resource) => {
  const { client } = await createTestUser(server);
  const path = `/devices/${device.id}/${resource}?${formatRangeQuery(nowMs - DAY_MS, nowMs)}&timeZone=UTC`;
  expect((await client.sendRequest("GET", path)).status).toBe(404);
});

test("a day without fixes between two fixes at home is one named stop", async () => {
  await createTestFence(owner, device.id);
  await postHomeFixes(nowMs - 3 * DAY_MS, nowMs);
  const { segments } = await fetchRange("timeline", nowMs - 2 * DAY_MS, nowMs - DAY_MS);
  expect(segments).toMatchObject([
    { kind: "stop", fenceName: "Home", ...formatRange(nowMs - 2 * DAY_MS, nowMs - DAY_MS) },
  ]);
});

test("a reportTimeout before the range makes the range a gap", async () => {
  await postHomeFixes(nowMs);
  for (let minute = 0; minute < 32; minute++) await server.advanceClock(MINUTE_MS);
  server.clock.advanceBy(3 * HOUR_MS);
  await postHomeFixes(nowMs + 3 * HOUR_MS);
  const { segments } = await fetchRange("timeline", nowMs + HOUR_MS, nowMs + 2 * HOUR_MS);
  expect(segments).toEqual([{ kind: "gap", ...formatRange(nowMs + HOUR_MS, nowMs + 2 * HOUR_MS) }]);
});
