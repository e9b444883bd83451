import fc from "fast-check";
import { expect, test } from "vitest";
import { getDestination, getDistanceM, wrapLongitude } from "./geometry";

const METERS_PER_DEGREE = 111_195.08;

test.each([
  ["along a meridian", { lat: 10, lng: 5 }, { lat: 11, lng: 5 }, 1],
  ["across longitude 180", { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 1],
  ["across a pole", { lat: 89, lng: 0 }, { lat: 89, lng: 180 }, 2],
  ["between antipodes", { lat: 30, lng: 40 }, { lat: -30, lng: -140 }, 180],
])("getDistanceM measures %s", (_label, start, end, expectedDegrees) => {
  expect(getDistanceM(start, end) / METERS_PER_DEGREE).toBeCloseTo(expectedDegrees, 4);
});

test.each([
  [180, 180],
  [181, -179],
  [-190, 170],
  [725, 5],
])("wrapLongitude(%i) is %i", (lng, expectedLng) => {
  expect(wrapLongitude(lng)).toBe(expectedLng);
});

test("getDestination returns a valid position at the given distance", () => {
  const position = fc.record({ lat: fc.integer({ min: -89, max: 89 }), lng: fc.integer({ min: -180, max: 180 }) });
  fc.assert(
    fc.property(position, fc.nat(1_000_000), fc.nat(359), (start, distanceM, bearingDeg) => {
      const end = getDestination(start, distanceM, bearingDeg);
      expect(Math.abs(end.lng)).toBeLessThanOrEqual(180);
      expect(getDistanceM(start, end)).toBeCloseTo(distanceM, 2);
    }),
  );
});
