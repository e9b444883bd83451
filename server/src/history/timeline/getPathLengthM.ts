import { getDistanceM } from "@hereabouts/contract";
import type { TimedFix } from "../../ingest/fixRollups";
import { getMaxErrorM, STOP_RADIUS_M } from "./findStops";

/** A step much longer than the errors of its fixes gains little from jitter; the cap keeps it from cutting corners. */
function getMinStepM(start: TimedFix, end: TimedFix): number {
  const errorM = getMaxErrorM(start) + getMaxErrorM(end);
  return Math.max(errorM, Math.min(2 * errorM, STOP_RADIUS_M));
}

/** Returns the length of the part of `path` between `fromMs` and `toMs`. */
export function getPathLengthM(path: TimedFix[], fromMs: number, toMs: number): number {
  let lengthM = 0;
  let start = path[0] as TimedFix;
  for (const end of path.slice(1)) {
    const stepM = getDistanceM(start, end);
    if (stepM <= getMinStepM(start, end) && end !== path.at(-1)) continue;
    const overlapMs = Math.max(0, Math.min(end.tsMs, toMs) - Math.max(start.tsMs, fromMs));
    lengthM += (stepM * overlapMs) / (end.tsMs - start.tsMs);
    start = end;
  }
  return Math.round(lengthM);
}
