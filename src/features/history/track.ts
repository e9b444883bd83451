import { wrapLongitude, type Coordinates, type Fix, type FixHistory } from "@hereabouts/contract";

export interface TrackPoint extends Pick<Fix, "lat" | "lng" | "accuracyM" | "speedKmh"> {
  tsMs: number;
  /** Whether the period between the previous point and this one has no data. */
  isAfterGap: boolean;
}

/** Oldest first, with distinct tsMs. */
export type Track = TrackPoint[];

/** Both bounds are inclusive. */
export interface Period {
  fromMs: number;
  toMs: number;
}

export interface TrackSample {
  position: Coordinates;
  /** The newest point at the sampled time. */
  point: TrackPoint;
  /** The duration of the gap that contains the sampled time, or 0. */
  gapMs: number;
}

export function convertToTrackPoint({ ts, lat, lng, accuracyM, speedKmh }: Fix, isAfterGap: boolean): TrackPoint {
  return { tsMs: Date.parse(ts), lat, lng, accuracyM, speedKmh, isAfterGap };
}

export function convertToTrack({ fixes, gaps }: FixHistory): Track {
  const gapEnds = new Set(gaps.map((gap) => gap.to));
  return fixes.map((fix) => convertToTrackPoint(fix, gapEnds.has(fix.ts)));
}

export function sliceTrack(track: Track, { fromMs, toMs }: Period): Track {
  return track.filter(({ tsMs }) => tsMs >= fromMs && tsMs <= toMs);
}

/** Interpolates the non-empty `track` at `timeMs`. During a gap, the position is that of the point before it. */
export function sampleTrack(track: Track, timeMs: number): TrackSample {
  const nextIndex = track.findIndex(({ tsMs }) => tsMs > timeMs);
  const next = nextIndex > 0 ? track[nextIndex] : undefined;
  const point = track[nextIndex < 0 ? track.length - 1 : Math.max(0, nextIndex - 1)] as TrackPoint;
  if (!next) return { position: point, point, gapMs: 0 };
  if (next.isAfterGap) return { position: point, point, gapMs: timeMs > point.tsMs ? next.tsMs - point.tsMs : 0 };
  const fraction = (timeMs - point.tsMs) / (next.tsMs - point.tsMs);
  const position = {
    lat: point.lat + fraction * (next.lat - point.lat),
    lng: wrapLongitude(point.lng + fraction * wrapLongitude(next.lng - point.lng)),
  };
  return { position, point, gapMs: 0 };
}
