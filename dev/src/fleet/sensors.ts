import { getDestination, type Coordinates } from "@hereabouts/contract";
import type { SimulatedFix } from "../simulator/trackerCodec";

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export const WALKING_SPEED_MPS = 1.3;
export const STEP_LENGTH_M = 0.68;
export const DISCHARGE_PCT_PER_HOUR = 2.4;

const KMH_PER_MPS = 3.6;

/** Returns a GPS fix near `position`. Its error is within its accuracyM. */
export function measureFix(position: Coordinates, speedMps: number, getRandom: RandomSource): SimulatedFix {
  const accuracyM = Math.round(5 + 10 * getRandom());
  const speedKmh = Number((speedMps * KMH_PER_MPS * (0.9 + 0.2 * getRandom())).toFixed(1));
  return { ...getDestination(position, 0.25 * accuracyM * getRandom(), 360 * getRandom()), accuracyM, speedKmh };
}

export function measureHeartRate(restingHeartRate: number, isWalking: boolean, getRandom: RandomSource): number {
  return Math.round(restingHeartRate + (isWalking ? 18 + 24 * getRandom() : 12 * getRandom() - 6));
}
