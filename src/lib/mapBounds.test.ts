import { getDestination } from "@hereabouts/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { containsPosition, getMapBounds } from "./mapBounds";

const positionArbitrary = fc.record({
  lat: fc.double({ min: -84, max: 84, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test("the bounds contain every point within marginM of a position", () => {
  const positionsArbitrary = fc.array(positionArbitrary, { minLength: 1 });
  fc.assert(
    fc.property(positionsArbitrary, fc.integer({ min: 50, max: 5000 }), fc.nat(359), (positions, marginM, bearing) => {
      const bounds = getMapBounds(positions, marginM);
      for (const position of positions) {
        expect(containsPosition(bounds, getDestination(position, 0.99 * marginM, bearing))).toBe(true);
      }
    }),
  );
});

test("positions on both sides of longitude 180 give narrow bounds", () => {
  const bounds = getMapBounds(
    [179, -179].map((lng) => ({ lat: -17, lng })),
    0,
  );
  expect(bounds).toEqual({ south: -17, north: -17, west: 179, east: 181 });
  expect([178, 180, -179.5, -178, 0].filter((lng) => containsPosition(bounds, { lat: -17, lng }))).toEqual([
    180, -179.5,
  ]);
});

test("a pole and an empty list give bounds with an area inside the projection", () => {
  for (const { south, north, west, east } of [getMapBounds([{ lat: 90, lng: 0 }], 300), getMapBounds([], 300)]) {
    expect(north).toBeLessThanOrEqual(85);
    expect(south).toBeLessThan(north);
    expect(east - west).toBeGreaterThan(0);
    expect(east - west).toBeLessThan(360);
  }
});
