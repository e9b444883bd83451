import { createFix, DAY_MS, HOUR_MS, MAX_DEVICES_PER_USER, MINUTE_MS, SECOND_MS } from "@hereabouts/contract";
import { expect, test } from "vitest";
import { appendLiveFix, getSavedPoints, isRefreshDue, MAX_FETCHED_POINT_COUNT, savedTrackSchema } from "./savedTrack";
import { convertToTrackPoint } from "./track";

const FETCH_TIME_MS = Date.UTC(2027, 0, 1);
const LONGEST_VALUES = { lat: -45.123456789, lng: -170.123456789, accuracyM: 12345.678, speedKmh: 123.456 };

const createLaterFix = (offsetMs) => createFix("device", new Date(FETCH_TIME_MS + offsetMs), LONGEST_VALUES);
const fetchedTrack = {
  fetchedAtMs: FETCH_TIME_MS,
  fetchedPoints: Array(MAX_FETCHED_POINT_COUNT).fill(convertToTrackPoint(createLaterFix(0), false)),
  livePoints: [],
};

test("50 tracks stay under 2 MB after a day of fixes at 10 s without any refresh", () => {
  let savedTrack = fetchedTrack;
  for (let offsetMs = 0; offsetMs <= DAY_MS; offsetMs += 10 * SECOND_MS) {
    savedTrack = appendLiveFix(savedTrack, createLaterFix(offsetMs), 10);
  }
  const json = JSON.stringify(savedTrackSchema.encode(savedTrack));
  expect(MAX_DEVICES_PER_USER * json.length).toBeLessThan(2e6);
  expect(getSavedPoints(savedTrackSchema.parse(JSON.parse(json))).at(-1)).toEqual({
    tsMs: FETCH_TIME_MS + DAY_MS,
    lat: -45.12346,
    lng: -170.12346,
    accuracyM: 12346,
    speedKmh: 123.5,
    isAfterGap: false,
  });
});

test("a fix that the track already covers changes nothing", () => {
  expect(appendLiveFix(fetchedTrack, createLaterFix(0), 10)).toBe(fetchedTrack);
});

test.each([
  ["no new fix", 0, 10, 23 * HOUR_MS, false],
  ["no new fix for a day", 0, 10, 25 * HOUR_MS, true],
  ["recent live fixes", MINUTE_MS, 10, 29 * MINUTE_MS, false],
  ["half an hour of live fixes", MINUTE_MS, 10, 31 * MINUTE_MS, true],
  ["missed fixes", 15 * MINUTE_MS, 10, 15 * MINUTE_MS, true],
  ["a long update interval", 15 * MINUTE_MS, 900, 15 * MINUTE_MS, false],
])("isRefreshDue with %s", (_name, fixOffsetMs, updateIntervalSec, ageMs, expected) => {
  const savedTrack = appendLiveFix(fetchedTrack, createLaterFix(fixOffsetMs), updateIntervalSec);
  expect(isRefreshDue(savedTrack, FETCH_TIME_MS + ageMs)).toBe(expected);
});
