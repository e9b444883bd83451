import {
  getDistanceM,
  MAX_FENCE_ACCURACY_M,
  type Coordinates,
  type Fence,
  type TimelineSegment,
} from "@hereabouts/contract";
import type { TimedFix } from "../../ingest/fixRollups";
import type { GapRule } from "../gapRule";
import { isNear } from "./findStops";
import { getPathLengthM } from "./getPathLengthM";
import { removeOutliers } from "./removeOutliers";
import { createRestRule, isAtRestAtEnd, type RestRule } from "./restRules";
import { segmentTrack, type Segment } from "./segmentTrack";

export interface TimelineInput {
  fromMs: number;
  toMs: number;
  nowMs: number;
  /** The fixes of the range and the nearest ones on both sides of it, oldest first. */
  fixes: TimedFix[];
  fences: Pick<Fence, "name" | "centerLat" | "centerLng" | "radiusM">[];
  reportTimeoutTimesMs: number[];
  /** Arrival time of the last report of any kind. */
  lastSeenMs: number;
  isGap: GapRule;
}

/** Splits `fixes` at each gap, except where the tracker rested and the gap ends where it began. */
function splitIntoTracks(fixes: TimedFix[], isGap: GapRule, mayHaveRested: RestRule): TimedFix[][] {
  const isContinuous = (start: TimedFix, end: TimedFix): boolean =>
    !isGap(start, end) || ((isNear(start, end) || isNear(end, start)) && mayHaveRested(start, end.tsMs));
  const startIndices = fixes.flatMap((fix, index) => {
    const previous = fixes[index - 1];
    return previous && isContinuous(previous, fix) ? [] : [index];
  });
  return startIndices.map((startIndex, position) => fixes.slice(startIndex, startIndices[position + 1]));
}

/** Adds a gap for each part of the period from `fromMs` to `toMs` that no segment covers. */
function insertGaps(segments: Segment[], fromMs: number, toMs: number): Segment[] {
  const createGapBefore = (index: number): Segment => ({
    kind: "gap",
    fromMs: segments[index - 1]?.toMs ?? fromMs,
    toMs: segments[index]?.fromMs ?? toMs,
  });
  return [...segments.flatMap((segment, index) => [createGapBefore(index), segment]), createGapBefore(segments.length)];
}

function findSegments(input: TimelineInput): Segment[] {
  const { isGap, nowMs, lastSeenMs } = input;
  const mayHaveRested = createRestRule(input.fixes, input.reportTimeoutTimesMs);
  const usableFixes = input.fixes.filter((fix) => fix.accuracyM <= MAX_FENCE_ACCURACY_M);
  const tracks = splitIntoTracks(removeOutliers(usableFixes, isGap), isGap, mayHaveRested);
  const lastTrack = tracks.at(-1) ?? [];
  const lastFix = lastTrack.at(-1);
  const isResting = lastFix && mayHaveRested(lastFix, nowMs) && isAtRestAtEnd(lastTrack, lastSeenMs, isGap);
  if (isResting && lastSeenMs > lastFix.tsMs) lastTrack.push({ ...lastFix, tsMs: lastSeenMs });
  const segments = tracks.flatMap((track) => segmentTrack(track, isGap));
  return insertGaps(segments, input.fixes[0]?.tsMs ?? nowMs, isResting ? lastSeenMs : nowMs).filter(
    ({ kind, fromMs, toMs }) => kind !== "gap" || isGap({ tsMs: fromMs }, { tsMs: toMs }),
  );
}

/** Returns the name of the smallest fence that contains `position`. */
function findFenceName(fences: TimelineInput["fences"], position: Coordinates): string | null {
  const containingFences = fences.filter(
    (fence) => getDistanceM({ lat: fence.centerLat, lng: fence.centerLng }, position) <= fence.radiusM,
  );
  return containingFences.sort((left, right) => left.radiusM - right.radiusM)[0]?.name ?? null;
}

/** Returns the stops, trips and gaps between `input.fromMs` and `input.toMs`, oldest first. */
export function buildTimeline(input: TimelineInput): TimelineSegment[] {
  return findSegments(input).flatMap<TimelineSegment>((segment) => {
    const fromMs = Math.max(segment.fromMs, input.fromMs);
    const toMs = Math.min(segment.toMs, input.toMs);
    if (fromMs >= toMs) return [];
    const range = { from: new Date(fromMs).toISOString(), to: new Date(toMs).toISOString() };
    switch (segment.kind) {
      case "stop":
        return { kind: "stop", ...range, ...segment.center, fenceName: findFenceName(input.fences, segment.center) };
      case "trip":
        return { kind: "trip", ...range, distanceM: getPathLengthM(segment.path, fromMs, toMs) };
      case "gap":
        return { kind: "gap", ...range };
    }
  });
}
