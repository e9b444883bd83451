import type { Coordinates } from "@hereabouts/contract";
import type { TimedFix } from "../../ingest/fixRollups";
import type { GapRule } from "../gapRule";
import { findStops, isNear, type Stop } from "./findStops";

export type Segment = { fromMs: number; toMs: number } & (
  { kind: "stop"; center: Coordinates } | { kind: "trip"; path: TimedFix[] } | { kind: "gap" }
);

/** Returns the trip between two stops, from center to center. A missing stop stands for an end of `fixes`. */
function findTrip(fixes: TimedFix[], origin: Stop | undefined, destination: Stop | undefined): Segment | null {
  const path = fixes.slice(origin?.lastIndex ?? 0, destination && destination.firstIndex + 1);
  const start = { ...(path[0] as TimedFix), ...origin?.center };
  const end = { ...(path.at(-1) as TimedFix), ...destination?.center };
  const laterFixes = [...path.slice(1, -1), end];
  const isJitter = !(origin && destination) && laterFixes.every((fix) => isNear(start, fix));
  if (path.length < 2 || isJitter) return null;
  return { kind: "trip", fromMs: start.tsMs, toMs: end.tsMs, path: [start, ...laterFixes] };
}

/** Divides a continuous, non-empty track into stops and the trips around them. */
export function segmentTrack(fixes: TimedFix[], isGap: GapRule): Segment[] {
  const getTsMs = (index: number): number => (fixes[index] as TimedFix).tsMs;
  const stops = findStops(fixes, isGap);
  const segments = stops.flatMap<Segment | null>((stop, index) => [
    { kind: "stop", fromMs: getTsMs(stop.firstIndex), toMs: getTsMs(stop.lastIndex), center: stop.center },
    findTrip(fixes, stop, stops[index + 1]),
  ]);
  return [findTrip(fixes, undefined, stops[0]), ...segments].filter((segment) => segment !== null);
}
