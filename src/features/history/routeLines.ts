import { getDistanceM } from "@hereabouts/contract";
import type { Period, Track } from "./track";

export interface RouteLine {
  positions: Track;
  isDashed: boolean;
}

/** A shorter gap is too short to show a dash. A resting tracker has hundreds of them, and each line is a native view. */
const MIN_DASHED_LENGTH_M = 50;

/** Splits `track` into connected lines that are alternately solid and, across gaps, dashed. */
export function splitIntoRouteLines(track: Track): RouteLine[] {
  const lines: RouteLine[] = [];
  track.forEach((point, index) => {
    const previous = track[index - 1];
    if (!previous) return;
    const isDashed = point.isAfterGap && getDistanceM(previous, point) >= MIN_DASHED_LENGTH_M;
    const line = lines.at(-1);
    if (line?.isDashed === isDashed) line.positions.push(point);
    else lines.push({ positions: [previous, point], isDashed });
  });
  return lines;
}

/** Returns the ends of `positions` and of each leg that overlaps a movement. The other points are jitter at a stop. */
export function removeJitter(positions: Track, movements: Period[]): Track {
  let movementIndex = 0;
  return positions.filter((_point, index) => {
    const [previous, next] = [positions[index - 1], positions[index + 1]];
    if (!previous || !next) return true;
    while ((movements[movementIndex]?.toMs ?? Infinity) <= previous.tsMs) movementIndex++;
    return (movements[movementIndex]?.fromMs ?? Infinity) < next.tsMs;
  });
}
