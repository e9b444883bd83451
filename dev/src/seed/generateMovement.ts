import { HOUR_MS, MINUTE_MS, SECOND_MS, type Coordinates } from "@hereabouts/contract";
import { eachDayOfInterval } from "date-fns";
import { WALKING_SPEED_MPS, type RandomSource } from "../fleet/sensors";
import { Route } from "../streets/Route";
import type { StreetNetwork } from "../streets/StreetNetwork";
import type { SeedDevice } from "./devices";

export interface MovementSample {
  timeMs: number;
  position: Coordinates;
  speedMps: number;
}

export interface SeedRange {
  startMs: number;
  endMs: number;
}

const WALKING_SAMPLE_INTERVAL_SEC = 20;
const RESTING_SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;
const OUTING_PROBABILITY = 0.92;
const MAX_DEVIATION_MS = 15 * MINUTE_MS;

/** Returns the wearer's positions within `range`, in time order: at home, and on the outings of each local day. */
export function generateMovement(
  { home, outings }: SeedDevice,
  streets: StreetNetwork,
  { startMs, endMs }: SeedRange,
  getRandom: RandomSource,
): MovementSample[] {
  const samples: MovementSample[] = [];
  const routedOutings = outings.map((outing) => ({ ...outing, route: streets.findRoute(home, outing.destination) }));
  const getDeviationMs = (): number => Math.round((2 * getRandom() - 1) * MAX_DEVIATION_MS);
  let timeMs = startMs;

  function addStop(position: Coordinates, stopEndMs: number): void {
    for (; timeMs < stopEndMs; timeMs += RESTING_SAMPLE_INTERVAL_MS) samples.push({ timeMs, position, speedMps: 0 });
    timeMs = stopEndMs;
  }

  function addWalk(route: Route): void {
    const speedMps = WALKING_SPEED_MPS * (0.8 + 0.3 * getRandom());
    for (let distanceM = 0; distanceM < route.lengthM; distanceM += speedMps * WALKING_SAMPLE_INTERVAL_SEC) {
      samples.push({ timeMs, position: route.getPositionAt(distanceM), speedMps });
      timeMs += WALKING_SAMPLE_INTERVAL_SEC * SECOND_MS;
    }
  }

  for (const day of eachDayOfInterval({ start: startMs, end: endMs })) {
    for (const { route, weekdays, startHour, stayMinutes } of routedOutings) {
      const departureMs = day.getTime() + startHour * HOUR_MS + getDeviationMs();
      if (!weekdays.includes(day.getDay()) || departureMs < timeMs || getRandom() > OUTING_PROBABILITY) continue;
      addStop(home, departureMs);
      addWalk(route);
      addStop(route.end, timeMs + stayMinutes * MINUTE_MS + getDeviationMs());
      addWalk(new Route(route.points.toReversed()));
    }
  }
  addStop(home, endMs);
  return samples.filter((sample) => sample.timeMs < endMs);
}
