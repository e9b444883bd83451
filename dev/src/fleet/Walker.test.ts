import { getDistanceM, type Coordinates } from "@hereabouts/contract";
import { randomLcg } from "d3-random";
import { expect, test } from "vitest";
import { SEED_DEVICES, SPARE_TRACKER } from "../seed/devices";
import { Route } from "../streets/Route";
import { readStreetLines } from "../streets/streetLines";
import { StreetNetwork } from "../streets/StreetNetwork";
import { ROAMING_RADIUS_M, Walker } from "./Walker";

const PROFILES = [...SEED_DEVICES, SPARE_TRACKER];
const lines = await readStreetLines();
const streets = new StreetNetwork(lines);
const streetPositions = lines
  .map((line) => new Route(line))
  .flatMap((route) => Array.from({ length: route.lengthM / 4 + 2 }, (_, index) => route.getPositionAt(4 * index)));

function isOnStreet(position: Coordinates) {
  return streetPositions.some(
    (other) => Math.abs(other.lat - position.lat) < 1e-4 && getDistanceM(other, position) < 10,
  );
}

function recordPositions(walker: Walker, durationSec: number) {
  return Array.from({ length: durationSec / 10 }, () => {
    walker.advanceBy(10);
    return walker.position;
  });
}

test.each(PROFILES)("a roaming wearer of $imei keeps moving along the streets near home", ({ home }) => {
  const positions = recordPositions(
    new Walker(home, { streets, home, isRoaming: true, getRandom: randomLcg(1) }),
    1200,
  );
  expect(positions.filter((position) => !isOnStreet(position) && getDistanceM(home, position) > 50)).toEqual([]);
  expect(positions.filter((position) => getDistanceM(home, position) > ROAMING_RADIUS_M)).toEqual([]);
  expect(new Route(positions).lengthM).toBeGreaterThan(1000);
});

test.each(PROFILES)("the wearer of $imei travels away, stays there and returns", ({ home, away }) => {
  const walker = new Walker(home, { streets, home, isRoaming: false, getRandom: randomLcg(1) });
  walker.travelTo(away, 30);
  expect(getDistanceM(home, recordPositions(walker, 600).at(-1))).toBeGreaterThan(600);
  expect(walker.speedMps).toBe(0);
  walker.travelTo(home, 30);
  expect(getDistanceM(home, recordPositions(walker, 30).at(-1))).toBeLessThan(50);
});
