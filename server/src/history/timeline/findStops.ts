import { getDistanceM, MINUTE_MS, type Coordinates } from "@hereabouts/contract";
import type { TimedFix } from "../../ingest/fixRollups";
import type { GapRule } from "../gapRule";
import { convertToCoordinates, convertToUnitVector, type Vector } from "../vectors";

export interface Stop {
  firstIndex: number;
  lastIndex: number;
  center: Coordinates;
}

export const STOP_RADIUS_M = 100;
export const MIN_STOP_MS = 5 * MINUTE_MS;
/** Fixes within twice the radius count as jitter for this long after the last fix inside the radius. */
const MAX_JITTER_MS = 2 * MINUTE_MS;

/** Returns the error that `fix` rarely exceeds; accuracyM is about one standard deviation. */
export function getMaxErrorM(fix: TimedFix): number {
  return 2 * fix.accuracyM;
}

/** Tells whether `fix` is consistent with a stop at `center`. */
export function isNear(center: Coordinates, fix: TimedFix, radiusFactor = 1): boolean {
  return getDistanceM(center, fix) <= radiusFactor * Math.max(STOP_RADIUS_M, getMaxErrorM(fix));
}

function addWeightedPosition(sum: Vector, fix: TimedFix, durationMs: number): Vector {
  const { x, y, z } = convertToUnitVector(fix);
  const weight = durationMs / Math.max(1, fix.accuracyM) ** 2;
  return { x: sum.x + x * weight, y: sum.y + y * weight, z: sum.z + z * weight };
}

/**
 * Returns the stop that begins at `firstIndex`, or null. Its center is the first fix until MIN_STOP_MS has passed, so
 * that a slow walk is no stop, and then the mean position weighted by time and accuracy.
 */
function findStopAt(fixes: TimedFix[], firstIndex: number, isGap: GapRule): Stop | null {
  const firstFix = fixes[firstIndex] as TimedFix;
  let lastFix = firstFix;
  let positionSum: Vector = { x: 0, y: 0, z: 0 };
  let stop: Stop | null = null;
  for (let index = firstIndex + 1; index < fixes.length; index++) {
    const fix = fixes[index] as TimedFix;
    if (isNear(stop?.center ?? firstFix, fix) || isGap(fixes[index - 1] as TimedFix, fix)) {
      for (const end of [lastFix, fix]) positionSum = addWeightedPosition(positionSum, end, fix.tsMs - lastFix.tsMs);
      lastFix = fix;
      if (fix.tsMs - firstFix.tsMs >= MIN_STOP_MS) {
        stop = { firstIndex, lastIndex: index, center: convertToCoordinates(positionSum) };
      }
    } else if (!stop || !isNear(stop.center, fix, 2) || fix.tsMs - lastFix.tsMs > MAX_JITTER_MS) {
      break;
    }
  }
  return stop;
}

/** Returns the disjoint stops of `fixes`, oldest first. The tracker must have rested during each gap in `fixes`. */
export function findStops(fixes: TimedFix[], isGap: GapRule): Stop[] {
  const stops: Stop[] = [];
  for (let index = 0; index < fixes.length; index++) {
    const stop = findStopAt(fixes, index, isGap);
    if (!stop) continue;
    const minIndex = (stops.at(-1)?.lastIndex ?? -1) + 1;
    while (stop.firstIndex > minIndex && isNear(stop.center, fixes[stop.firstIndex - 1] as TimedFix)) stop.firstIndex--;
    stops.push(stop);
    index = stop.lastIndex;
  }
  return stops;
}
