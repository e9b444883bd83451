import { EARTH_RADIUS_M } from "@hereabouts/contract";
import FlatQueue from "flatqueue";
import type { TimedFix } from "../ingest/fixRollups";
import { convertToUnitVector, type Vector } from "./vectors";

type TrackPoint = Vector & Pick<TimedFix, "tsMs" | "accuracyM">;

interface Split {
  startIndex: number;
  endIndex: number;
  index: number;
  errorM: number;
}

/**
 * Finds the point between `startIndex` and `endIndex` that is furthest from where a replay at constant speed would
 * show it (the synchronized Euclidean distance). accuracyM is subtracted, so that approximate fixes rank last.
 */
function findSplit(points: TrackPoint[], startIndex: number, endIndex: number): Split {
  const start = points[startIndex] as TrackPoint;
  const end = points[endIndex] as TrackPoint;
  const getErrorM = (index: number): number => {
    const point = points[index] as TrackPoint;
    const fraction = (point.tsMs - start.tsMs) / (end.tsMs - start.tsMs);
    const x = start.x + (end.x - start.x) * fraction - point.x;
    const y = start.y + (end.y - start.y) * fraction - point.y;
    const z = start.z + (end.z - start.z) * fraction - point.z;
    return EARTH_RADIUS_M * Math.sqrt(x * x + y * y + z * z) - point.accuracyM;
  };
  // The middle point wins a tie, which keeps the splits of identical positions balanced.
  const middleIndex = (startIndex + endIndex) >> 1;
  const split = { startIndex, endIndex, index: middleIndex, errorM: getErrorM(middleIndex) };
  for (let index = startIndex + 1; index < endIndex; index++) {
    const errorM = getErrorM(index);
    if (errorM > split.errorM) {
      split.index = index;
      split.errorM = errorM;
    }
  }
  return split;
}

/**
 * Returns the indices of at most `maxCount` fixes: the first, the last, `requiredIndices`, and then repeatedly the fix
 * with the largest replay error (Douglas-Peucker with a priority queue). `fixes` is not empty and is oldest first.
 */
export function simplifyTrack(fixes: TimedFix[], maxCount: number, requiredIndices: number[]): Set<number> {
  const points = fixes.map((fix) => {
    const { x, y, z } = convertToUnitVector(fix);
    return { x, y, z, tsMs: fix.tsMs, accuracyM: fix.accuracyM };
  });
  const splits = new FlatQueue<Split>();
  const enqueueSplit = (startIndex: number, endIndex: number): void => {
    if (endIndex - startIndex < 2) return;
    const split = findSplit(points, startIndex, endIndex);
    splits.push(split, -split.errorM);
  };

  const initialIndices = [0, ...requiredIndices, fixes.length - 1].sort((left, right) => left - right);
  initialIndices.forEach((endIndex, position) => enqueueSplit(initialIndices[position - 1] ?? 0, endIndex));
  const selectedIndices = new Set(initialIndices);
  for (let split = splits.pop(); split && selectedIndices.size < maxCount; split = splits.pop()) {
    selectedIndices.add(split.index);
    enqueueSplit(split.startIndex, split.index);
    enqueueSplit(split.index, split.endIndex);
  }
  return selectedIndices;
}
