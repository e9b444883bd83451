import { getDistanceM } from "@hereabouts/contract";
import type { TimedFix } from "../../ingest/fixRollups";
import { getMaxErrorM } from "./findStops";

/**
 * Returns the length of the part of `path` between `fromMs` and `toMs`. A step ends only at a fix that is further from
 * its start than the errors of both fixes explain, so that jitter adds no distance.
 */
export function getPathLengthM(path: TimedFix[], fromMs: number, toMs: number): number {
  let lengthM = 0;
  let start = path[0] as TimedFix;
  for (const end of path.slice(1)) {
    const stepM = getDistanceM(start, end);
    if (stepM <= getMaxErrorM(start) + getMaxErrorM(end) && end !== path.at(-1)) continue;
    const overlapMs = Math.max(0, Math.min(end.tsMs, toMs) - Math.max(start.tsMs, fromMs));
    lengthM += (stepM * overlapMs) / (end.tsMs - start.tsMs);
    start = end;
  }
  return Math.round(lengthM);
}
