import {
  DAY_MS,
  getDestination,
  getDistanceM,
  HOUR_MS,
  MAX_HISTORY_FIXES,
  MINUTE_MS,
  SECOND_MS,
} from "@hereabouts/contract";
import { selectFixes } from "@hereabouts/server/history/selectFixes";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { HOME_POSITION } from "../../../dev/src/testing/fixtures";
import { generateHomeTrack } from "../../../dev/src/testing/historyData";
import { createReplay } from "./replay";
import { removeJitter, splitIntoRouteLines } from "./routeLines";
import { sampleTrack } from "./track";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createPoint(tsMs, distanceM, isAfterGap = false) {
  return { ...getDestination(HOME_POSITION, distanceM, 90), tsMs, accuracyM: 10, speedKmh: null, isAfterGap };
}

test("noisy days at home have one movement per excursion, and only those are drawn in full", () => {
  const options = { startMs: 0, dayCount: 3, excursionCount: 9, excursionMs: 2 * MINUTE_MS, seed: 1 };
  const { fixes, excursions } = generateHomeTrack(options);
  const { movements } = createReplay(fixes);
  const drawnFixes = removeJitter(fixes, movements);
  expect(drawnFixes.length).toBeLessThan(fixes.length / 50);
  expect(drawnFixes).toEqual(expect.arrayContaining(fixes.filter((fix) => getDistanceM(HOME_POSITION, fix) > 150)));
  expect(movements).toHaveLength(excursions.length);
  movements.forEach(({ fromMs }, index) => expect(Math.abs(fromMs - excursions[index].fromMs)).toBeLessThan(MINUTE_MS));
});

test("the extreme jitter that simplification keeps of a month is no movement", () => {
  const { fixes } = generateHomeTrack({
    startMs: 0,
    dayCount: 30,
    excursionCount: 90,
    excursionMs: 2 * MINUTE_MS,
    seed: 2,
  });
  expect(createReplay(selectFixes(fixes, MAX_HISTORY_FIXES, () => false).fixes).movements).toHaveLength(90);
});

test("the playback of 90 days spends most of its time on a 5-minute walk, ends, and can be repeated", () => {
  const walkStartMs = Date.UTC(2027, 0, 1);
  const walk = [0, 300, 0].map((distanceM, index) => createPoint(walkStartMs + index * 2.5 * MINUTE_MS, distanceM));
  const track = [createPoint(walkStartMs - 45 * DAY_MS, 0), ...walk, createPoint(walkStartMs + 45 * DAY_MS, 0)];
  const { store, startPlayback, period } = createReplay(track);
  const distancesM = [];
  store.subscribe(({ timeMs }) => distancesM.push(getDistanceM(HOME_POSITION, sampleTrack(track, timeMs).position)));
  startPlayback();
  vi.advanceTimersByTime(5 * SECOND_MS);
  expect(store.getState()).toMatchObject({ isPlaying: false, timeMs: period.toMs });
  expect(vi.getTimerCount()).toBe(0);
  expect(distancesM.filter((distanceM) => distanceM > 1).length / distancesM.length).toBeGreaterThan(0.5);
  startPlayback();
  expect(store.getState()).toMatchObject({ isPlaying: true, timeMs: period.fromMs });
});

test("a gap holds the position, is dashed, and its end is a movement", () => {
  const track = [createPoint(0, 0), createPoint(HOUR_MS, 5, true), createPoint(3 * HOUR_MS, 900, true)];
  expect(sampleTrack(track, 2 * HOUR_MS)).toMatchObject({ position: track[1], gapMs: 2 * HOUR_MS });
  expect(splitIntoRouteLines(track)).toEqual([
    { positions: track.slice(0, 2), isDashed: false },
    { positions: track.slice(1), isDashed: true },
  ]);
  expect(createReplay(track).movements).toEqual([{ fromMs: 3 * HOUR_MS, toMs: 3 * HOUR_MS }]);
});

test("interpolation takes the short way across longitude 180", () => {
  const track = [179.9, -179.7].map((lng, index) => ({ ...createPoint(index * HOUR_MS, 0), lng }));
  expect(sampleTrack(track, HOUR_MS / 2).position.lng).toBeCloseTo(-179.9);
});

test("a track of one point is sampled at that point at any time", () => {
  const point = createPoint(HOUR_MS, 0);
  for (const timeMs of [0, HOUR_MS, DAY_MS]) expect(sampleTrack([point], timeMs).position).toBe(point);
  expect(createReplay([point]).movements).toEqual([]);
});
