import { getDistanceM, HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import type { TimedFix } from "../../ingest/fixRollups";
import type { GapRule } from "../gapRule";
import { isNear, STOP_RADIUS_M } from "./findStops";

/** Just under the update interval of 5 minutes, from which a whole excursion can have a single fix. */
const MIN_EXCURSION_LEG_MS = 4 * MINUTE_MS;
const MAX_WALKING_SPEED_KMH = 6;

/** Tells whether `fix` is a GPS fix beyond jitter that both neighbours reach on foot or at its reported speed. */
function isPlausibleExcursion(previous: TimedFix, fix: TimedFix, next: TimedFix, isGap: GapRule): boolean {
  const maxSpeedKmh = Math.max(MAX_WALKING_SPEED_KMH, fix.speedKmh ?? 0);
  const isPlausibleLeg = (start: TimedFix, end: TimedFix): boolean => {
    const durationMs = end.tsMs - start.tsMs;
    const speedKmh = getDistanceM(start, end) / 1000 / (durationMs / HOUR_MS);
    return durationMs >= MIN_EXCURSION_LEG_MS && speedKmh <= maxSpeedKmh && !isGap(start, end);
  };
  return (
    fix.source === "gps" && !isNear(previous, fix, 2) && isPlausibleLeg(previous, fix) && isPlausibleLeg(fix, next)
  );
}

function getSeparationM(start: TimedFix | undefined, end: TimedFix | undefined): number {
  return start && end ? getDistanceM(start, end) : Infinity;
}

/**
 * Removes each single fix that is much further from both of its neighbours than the track moves around it, unless it is
 * a plausible excursion. The newest fix is kept, because it may be the start of a trip.
 */
export function removeOutliers(fixes: TimedFix[], isGap: GapRule): TimedFix[] {
  const keptFixes: TimedFix[] = [];
  for (const [index, fix] of fixes.entries()) {
    const previous = keptFixes.at(-1);
    const next = fixes[index + 1];
    const offsetM = Math.min(getSeparationM(previous, fix), getSeparationM(fix, next));
    // Beside a gap, the movement is measured between the two fixes on the other side.
    const movementM = Math.min(
      getSeparationM(previous, next),
      !previous || isGap(previous, fix) ? getSeparationM(next, fixes[index + 2]) : Infinity,
      next && isGap(fix, next) ? getSeparationM(keptFixes.at(-2), previous) : Infinity,
    );
    const isIsolated = offsetM > Math.max(STOP_RADIUS_M, 2 * movementM);
    if (!isIsolated || (previous && next && isPlausibleExcursion(previous, fix, next, isGap))) keptFixes.push(fix);
  }
  return keptFixes;
}
