import { DAY_MS, getDestination, getDistanceM, MINUTE_MS } from "@hereabouts/contract";
import { HOME_POSITION } from "@hereabouts/dev/testing/fixtures";
import { createNoise, createTimedFix } from "@hereabouts/dev/testing/historyData";
import { randomLcg } from "d3-random";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createGapRule } from "../gapRule";
import { buildTimeline } from "./buildTimeline";

const HOME_FENCE = { name: "Home", centerLat: HOME_POSITION.lat, centerLng: HOME_POSITION.lng, radiusM: 200 };

function buildSegments(fixes, overrides = {}) {
  const endMs = fixes.at(-1)?.tsMs ?? 0;
  const defaults = { fromMs: 0, toMs: DAY_MS, nowMs: endMs, lastSeenMs: endMs, reportTimeoutTimesMs: [] };
  const fences = [{ ...HOME_FENCE, name: "District", radiusM: 400 }, HOME_FENCE];
  return buildTimeline({ ...defaults, fixes, fences, isGap: createGapRule([]), ...overrides });
}

/** Returns rows such as "Home 0-30", with times in minutes. */
function describeSegments(fixes, overrides = {}) {
  return buildSegments(fixes, overrides).map(
    ({ kind, fenceName, from, to }) =>
      `${fenceName ?? kind} ${Date.parse(from) / MINUTE_MS}-${Date.parse(to) / MINUTE_MS}`,
  );
}

/** Returns one fix a minute, moving from `fromM` to `toM` east of home. */
function createLeg(fromMinute, toMinute, fromM = 0, toM = fromM, accuracyM = 10) {
  return Array.from({ length: toMinute - fromMinute + 1 }, (_, index) => {
    const distanceM = fromM + ((toM - fromM) * index) / (toMinute - fromMinute || 1);
    return createTimedFix((fromMinute + index) * MINUTE_MS, getDestination(HOME_POSITION, distanceM, 90), accuracyM);
  });
}

function generateDay({ seed, start, intervalMs }, stopCount) {
  const random = randomLcg(seed);
  const fixes = [];
  const expectedSegments = [];
  let tsMs = 0;
  let position = start;
  const addFixes = (durationMs, getPosition) => {
    for (const startMs = tsMs; tsMs < startMs + durationMs; tsMs += intervalMs) {
      fixes.push(createTimedFix(tsMs, getPosition((tsMs - startMs) / durationMs), 5 + 15 * random()));
    }
  };
  for (let index = 1; index <= stopCount; index++) {
    expectedSegments.push({ kind: "stop", fromMs: tsMs, position });
    addFixes((stopCount === 1 ? 1200 : 6 + 60 * random()) * MINUTE_MS, () => position);
    if (random() < 0.5) tsMs += 90 * MINUTE_MS;
    addFixes(4 * MINUTE_MS, () => position);
    if (index === stopCount) break;
    const [distanceM, bearingDeg, isGap] = [500 + 2500 * random(), 360 * random(), random() < 0.25];
    const speedMps = 0.8 + 10 * random() ** 3;
    expectedSegments.push({ kind: isGap ? "gap" : "trip", fromMs: tsMs, distanceM });
    if (isGap) tsMs += 45 * MINUTE_MS;
    else
      addFixes((1000 * distanceM) / speedMps, (progress) => getDestination(position, progress * distanceM, bearingDeg));
    position = getDestination(position, distanceM, bearingDeg);
  }
  const addOutlier = (fix, index) =>
    index % 37 === 3 && index < fixes.length - 1 ? { ...fix, ...getDestination(fix, 6000, 360 * random()) } : fix;
  return { fixes: fixes.map(createNoise(random)).map(addOutlier), expectedSegments };
}

const dayOptions = fc.record({
  seed: fc.integer({ min: 1 }),
  start: fc.constantFrom(HOME_POSITION, { lat: -16.8, lng: 180 }, { lat: -89.9999, lng: 0 }),
  intervalMs: fc.constantFrom(10_000, 30_000, 60_000),
});

test("generated days with noise, outliers and gaps give their stops back", () => {
  fc.assert(
    fc.property(dayOptions, (options) => {
      const { fixes, expectedSegments } = generateDay(options, 5);
      const segments = buildSegments(fixes);
      expect(segments.map(({ kind }) => kind)).toEqual(expectedSegments.map(({ kind }) => kind));
      segments.forEach((segment, index) => {
        const { fromMs, position, distanceM } = expectedSegments[index];
        expect(Math.abs(Date.parse(segment.from) - fromMs)).toBeLessThanOrEqual(4 * MINUTE_MS);
        if (index > 0) expect(segment.from).toBe(segments[index - 1].to);
        if (segment.kind === "stop") expect(getDistanceM(segment, position)).toBeLessThan(60);
        if (segment.kind === "trip") expect(Math.abs(segment.distanceM / distanceM - 1)).toBeLessThan(0.1);
      });
    }),
    { endOnFailure: true },
  );
});

test("a day at home gives one stop and no distance", () => {
  fc.assert(
    fc.property(dayOptions, (options) => {
      expect(buildSegments(generateDay(options, 1).fixes)).toMatchObject([{ kind: "stop" }]);
    }),
    { numRuns: 20, endOnFailure: true },
  );
});

test.each([
  ["no fixes", [], []],
  ["less than 5 minutes without movement", [createLeg(0, 4)], []],
  ["5 minutes without movement", [createLeg(0, 5)], ["Home 0-5"]],
  ["a walk at 0.5 m/s", [createLeg(0, 60, 0, 1800)], ["trip 0-60"]],
  ["a gap that ends where it began", [createLeg(0, 0), createLeg(480, 480, 40)], ["Home 0-480"]],
  ["a gap that ends elsewhere", [createLeg(0, 10), createLeg(60, 70, 900)], ["Home 0-10", "gap 10-60", "stop 60-70"]],
  ["a small outlier", [createLeg(0, 9), createLeg(10, 10, 250), createLeg(11, 20)], ["Home 0-20"]],
  ["a distant newest fix", [createLeg(0, 10), createLeg(11, 11, 900)], ["Home 0-10", "trip 10-11"]],
  ["nearby cell fixes", [createLeg(0, 10), createLeg(11, 59, 900, 3000, 1400), createLeg(60, 70)], ["Home 0-70"]],
  [
    "distant cell fixes",
    [createLeg(0, 10), createLeg(11, 59, 9000, 9000, 1000), createLeg(60, 70)],
    ["Home 0-10", "gap 10-60", "Home 60-70"],
  ],
  ["only cell fixes", [createLeg(0, 60, 0, 0, 1000)], ["gap 0-60"]],
])("the timeline of %s", (_name, legs, expectedRows) => {
  expect(describeSegments(legs.flat())).toEqual(expectedRows);
});

test("a reportTimeout turns a rest into a gap", () => {
  const fixes = [...createLeg(0, 10), ...createLeg(120, 130)];
  expect(describeSegments(fixes, { reportTimeoutTimesMs: [40 * MINUTE_MS] })).toEqual([
    "Home 0-10",
    "gap 10-120",
    "Home 120-130",
  ]);
});

test("after the last fix, a stop lasts until the last report, unless a reportTimeout or a trip precedes it", () => {
  const state = { lastSeenMs: 290 * MINUTE_MS, nowMs: 300 * MINUTE_MS };
  expect(describeSegments(createLeg(0, 10), state)).toEqual(["Home 0-290"]);
  expect(describeSegments(createLeg(0, 10), { ...state, reportTimeoutTimesMs: [40 * MINUTE_MS] })).toEqual([
    "Home 0-10",
    "gap 10-300",
  ]);
  expect(describeSegments(createLeg(0, 10, 0, 900), state)).toEqual(["trip 0-10", "gap 10-300"]);
});

test("heartbeats after a watch's last two minutes of fixes make its arrival a stop", () => {
  const fixes = [...createLeg(0, 10, 1200, 0), ...createLeg(11, 12)];
  const nowMs = 300 * MINUTE_MS;
  expect(describeSegments(fixes, { nowMs, lastSeenMs: 290 * MINUTE_MS })).toEqual(["trip 0-10", "Home 10-290"]);
  expect(describeSegments(fixes, { nowMs })).toEqual(["trip 0-12", "gap 12-300"]);
});

test.each([
  ["within walking distance", 600, {}, ["Home 0-15", "trip 15-45", "Home 45-60"]],
  ["within reach of its reported speed", 6000, { speedKmh: 40 }, ["Home 0-15", "trip 15-45", "Home 45-60"]],
  ["out of reach", 6000, {}, ["Home 0-60"]],
  ["within jitter", 180, {}, ["Home 0-60"]],
  ["from Wi-Fi", 600, { source: "wifi" }, ["Home 0-60"]],
])("the timeline at an interval of 15 minutes with a single fix %s", (_name, distanceM, values, expectedRows) => {
  const fixes = [0, 15, 30, 45, 60].flatMap((minute) => createLeg(minute, minute, minute === 30 ? distanceM : 0));
  Object.assign(fixes[2], values);
  expect(describeSegments(fixes, { isGap: createGapRule([{ tsMs: 0, intervalSec: 900 }]) })).toEqual(expectedRows);
});

test("a trip across the start of the range counts only the distance inside it", () => {
  expect(buildSegments(createLeg(-10, 10, 0, 2000))).toMatchObject([{ kind: "trip", distanceM: 1000 }]);
});
