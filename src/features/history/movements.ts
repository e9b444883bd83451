import { getDistanceM, MINUTE_MS } from "@hereabouts/contract";
import type { Period, Track, TrackPoint } from "./track";

const MIN_DISPLACEMENT_M = 80;
/** Simplification keeps the most extreme jitter of a stop, so this multiple of each accuracyM is added. */
const MAX_ERROR_FACTOR = 2;
/** A movement continues across a shorter pause. */
const MIN_PAUSE_MS = 5 * MINUTE_MS;
/** Covers the last part of a walk, which is too short to count as a displacement. */
const END_MARGIN_MS = 1.5 * MINUTE_MS;

function isDisplaced(start: TrackPoint, end: TrackPoint): boolean {
  return getDistanceM(start, end) > MIN_DISPLACEMENT_M + MAX_ERROR_FACTOR * (start.accuracyM + end.accuracyM);
}

/** Returns the newest point from which `track[endIndex]` is displaced, without going back across a gap. */
function findDeparture(track: Track, endIndex: number): TrackPoint {
  const end = track[endIndex] as TrackPoint;
  let start = end;
  for (let index = endIndex - 1; !start.isAfterGap && !isDisplaced(start, end); index--) {
    start = track[index] as TrackPoint;
  }
  return start;
}

/**
 * Returns the periods in which the position changes by more than jitter. The server's timeline covers one day of raw
 * fixes; this works on any drawn track, including a long or saved one.
 */
export function findMovements(track: Track): Period[] {
  const movements: Period[] = [];
  const lastTsMs = track.at(-1)?.tsMs ?? 0;
  let anchor = track[0] as TrackPoint;
  let isMoving = false;
  track.forEach((point, index) => {
    // The last anchor of a movement can lie at the edge of the stop, from where jitter would count as displacement.
    if (isMoving && point.tsMs - anchor.tsMs > MIN_PAUSE_MS) {
      anchor = track[index - 1] as TrackPoint;
      isMoving = false;
    }
    if (!isDisplaced(anchor, point)) {
      if (point.accuracyM < anchor.accuracyM) anchor = point;
      return;
    }
    anchor = point;
    isMoving = true;
    const fromMs = findDeparture(track, index).tsMs;
    const toMs = Math.min(point.tsMs + END_MARGIN_MS, lastTsMs);
    const movement = movements.at(-1);
    if (movement && fromMs - movement.toMs < MIN_PAUSE_MS) movement.toMs = toMs;
    else movements.push({ fromMs, toMs });
  });
  return movements;
}
