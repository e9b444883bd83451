import { getDistanceM, MAX_FENCE_ACCURACY_M, MINUTE_MS } from "@hereabouts/contract";
import type { TimedFix } from "../../ingest/fixRollups";
import type { GapRule } from "../gapRule";
import { isNear, MIN_STOP_MS } from "./findStops";
import { segmentTrack } from "./segmentTrack";

/** A walk at 0.6 m/s covers more than MAX_ARRIVAL_DISTANCE_M in ARRIVAL_WINDOW_MS. */
const ARRIVAL_WINDOW_MS = 0.9 * MINUTE_MS;
const MAX_ARRIVAL_DISTANCE_M = 30;

/** Tells whether the tracker may have rested at the position of `start` until `endMs`. */
export type RestRule = (start: TimedFix, endMs: number) => boolean;

/** A rest is disproved by a reportTimeout, or by more than one approximate fix that is far away even for its accuracy. */
export function createRestRule(fixes: TimedFix[], reportTimeoutTimesMs: number[]): RestRule {
  const approximateFixes = fixes.filter((fix) => fix.accuracyM > MAX_FENCE_ACCURACY_M);
  return (start, endMs) => {
    const isDuringRest = (tsMs: number): boolean => tsMs > start.tsMs && tsMs <= endMs;
    const distantFixes = approximateFixes.filter((fix) => isDuringRest(fix.tsMs) && !isNear(start, fix, 2));
    return distantFixes.length <= 1 && !reportTimeoutTimesMs.some(isDuringRest);
  };
}

/**
 * Tells whether the non-empty `track` ends at rest. A watch sends fixes for less than MIN_STOP_MS after an arrival, so
 * a trip also ends at rest if its last fixes are stationary and other reports continue until `lastSeenMs`.
 */
export function isAtRestAtEnd(track: TimedFix[], lastSeenMs: number, isGap: GapRule): boolean {
  if (segmentTrack(track, isGap).at(-1)?.kind !== "trip") return true;
  const lastFix = track.at(-1) as TimedFix;
  const earlierFix = track.findLast(({ tsMs }) => tsMs <= lastFix.tsMs - ARRIVAL_WINDOW_MS);
  const hasArrived = earlierFix !== undefined && getDistanceM(earlierFix, lastFix) <= MAX_ARRIVAL_DISTANCE_M;
  return hasArrived && lastSeenMs - lastFix.tsMs >= MIN_STOP_MS;
}
