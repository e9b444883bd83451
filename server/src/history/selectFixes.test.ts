import { getDestination, getDistanceM, HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import { HOME_POSITION } from "@hereabouts/dev/testing/fixtures";
import { createTimedFix, FIX_INTERVAL_MS } from "@hereabouts/dev/testing/historyData";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createGapRule } from "./gapRule";
import { selectFixes } from "./selectFixes";

const isGap = createGapRule([]);

test("a selection is an ordered subset with both ends, and its gaps are real and adjacent", () => {
  const step = fc.record({
    durationMs: fc.integer({ min: 1, max: 8 * MINUTE_MS }),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: "max" }), fc.integer({ min: 2, max: 60 }), (steps, maxCount) => {
      let tsMs = 0;
      const track = steps.map((entry) => createTimedFix((tsMs += entry.durationMs), entry));
      const { fixes, gaps } = selectFixes(track, maxCount, isGap);
      expect(fixes).toHaveLength(Math.min(maxCount, track.length));
      expect(fixes).toEqual(track.filter((fix) => fixes.includes(fix)));
      expect([fixes[0], fixes.at(-1)]).toEqual([track[0], track.at(-1)]);
      for (const { start, end } of gaps) {
        expect(fixes[fixes.indexOf(start) + 1]).toBe(end);
        expect(track[track.indexOf(start) + 1]).toBe(end);
      }
    }),
  );
});

test.each([
  ["at a middle latitude", HOME_POSITION, 90],
  ["across longitude 180", { lat: -16.8, lng: 179.995 }, 90],
  ["across the North Pole", { lat: 89.995, lng: 10 }, 0],
])("a stop on a straight route %s keeps its arrival and departure", (_name, start, bearingDeg) => {
  const track = Array.from({ length: 500 }, (_, index) => {
    const distanceM = 10 * (Math.min(index, 100) + Math.max(0, index - 350));
    return createTimedFix(index * FIX_INTERVAL_MS, getDestination(start, distanceM, bearingDeg));
  });
  expect(selectFixes(track, 4, isGap).fixes.map((fix) => fix.tsMs / FIX_INTERVAL_MS)).toEqual([0, 100, 350, 499]);
});

test("a precise excursion outranks the scatter of approximate fixes", () => {
  const track = Array.from({ length: 500 }, (_, index) =>
    index % 10 === 5
      ? createTimedFix(index * FIX_INTERVAL_MS, getDestination(HOME_POSITION, 900, index), 1000)
      : createTimedFix(index * FIX_INTERVAL_MS, getDestination(HOME_POSITION, index === 202 ? 300 : 0, 0)),
  );
  expect(getDistanceM(HOME_POSITION, selectFixes(track, 3, isGap).fixes[1])).toBeCloseTo(300);
});

test("the gap threshold follows the update interval of its time", () => {
  const isIntervalGap = createGapRule([
    { tsMs: 10 * HOUR_MS, intervalSec: 3600 },
    { tsMs: 20 * HOUR_MS, intervalSec: 10 },
  ]);
  const check = (hour, minutes) =>
    isIntervalGap({ tsMs: hour * HOUR_MS }, { tsMs: hour * HOUR_MS + minutes * MINUTE_MS });
  expect([check(1, 5), check(1, 6)]).toEqual([false, true]);
  expect([check(11, 180), check(11, 181)]).toEqual([false, true]);
  expect([check(19.5, 60), check(21, 60)]).toEqual([false, true]);
});
