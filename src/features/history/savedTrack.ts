import { DAY_MS, isGapDuration, MINUTE_MS, type Fix } from "@hereabouts/contract";
import { z } from "zod";
import { convertToTrackPoint, type Track, type TrackPoint } from "./track";

/** The two limits keep 50 saved tracks under 2 MB. */
export const MAX_FETCHED_POINT_COUNT = 400;
const MAX_LIVE_POINT_COUNT = 300;
const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

function roundTo(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

const storedPointSchema = z.tuple([z.number(), z.number(), z.number(), z.number(), z.number().nullable(), z.boolean()]);

const pointCodec = z.codec(storedPointSchema, z.custom<TrackPoint>(), {
  decode: ([tsMs, lat, lng, accuracyM, speedKmh, isAfterGap]) => ({ tsMs, lat, lng, accuracyM, speedKmh, isAfterGap }),
  encode: ({ tsMs, lat, lng, accuracyM, speedKmh, isAfterGap }): z.infer<typeof storedPointSchema> => [
    tsMs,
    roundTo(lat, 5),
    roundTo(lng, 5),
    roundTo(accuracyM, 0),
    speedKmh && roundTo(speedKmh, 1),
    isAfterGap,
  ],
});

/** The stored form of a device's last 24 hours: the server's selection, then the fixes that arrived since. */
export const savedTrackSchema = z.object({
  fetchedAtMs: z.number(),
  fetchedPoints: z.array(pointCodec),
  livePoints: z.array(pointCodec),
});
export type SavedTrack = z.output<typeof savedTrackSchema>;

export const EMPTY_SAVED_TRACK: SavedTrack = { fetchedAtMs: 0, fetchedPoints: [], livePoints: [] };

export function getSavedPoints({ fetchedPoints, livePoints }: SavedTrack): Track {
  return [...fetchedPoints, ...livePoints];
}

/** Removes every other point and preserves the gaps. */
function halvePoints(points: Track): Track {
  return points.flatMap((point, index) =>
    index % 2 === 0 ? [] : { ...point, isAfterGap: point.isAfterGap || !!points[index - 1]?.isAfterGap },
  );
}

/** Returns `savedTrack` itself unless `fix` is newer than its last point. */
export function appendLiveFix(savedTrack: SavedTrack, fix: Fix, updateIntervalSec: number): SavedTrack {
  const tsMs = Date.parse(fix.ts);
  const previousTsMs = (savedTrack.livePoints.at(-1) ?? savedTrack.fetchedPoints.at(-1))?.tsMs ?? 0;
  if (tsMs <= previousTsMs) return savedTrack;
  const point = convertToTrackPoint(fix, isGapDuration(tsMs - previousTsMs, updateIntervalSec));
  const { livePoints } = savedTrack;
  // The limit is reached only while refreshes fail.
  const keptPoints = livePoints.length < MAX_LIVE_POINT_COUNT ? livePoints : halvePoints(livePoints);
  return { ...savedTrack, livePoints: [...keptPoints, point] };
}

/** A gap among the live points can hold fixes that arrived while the app was closed or offline. */
export function isRefreshDue({ fetchedAtMs, livePoints }: SavedTrack, nowMs: number): boolean {
  const maxAgeMs = livePoints.length > 0 ? REFRESH_INTERVAL_MS : DAY_MS;
  return nowMs - fetchedAtMs > maxAgeMs || livePoints.some((point) => point.isAfterGap);
}
