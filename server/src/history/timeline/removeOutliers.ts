import { getDistanceM } from "@hereabouts/contract";
import type { TimedFix } from "../../ingest/fixRollups";
import type { GapRule } from "../gapRule";
import { STOP_RADIUS_M } from "./findStops";

function getSeparationM(start: TimedFix | undefined, end: TimedFix | undefined): number {
  return start && end ? getDistanceM(start, end) : Infinity;
}

/**
 * Removes each single fix that is much further from both of its neighbours than the track moves around it.
 * The newest fix is kept, because it may be the start of a trip.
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
    if (offsetM <= Math.max(STOP_RADIUS_M, 2 * movementM)) keptFixes.push(fix);
  }
  return keptFixes;
}
