import { DAY_MS, getDestination, getDistanceM, SECOND_MS, type Coordinates, type Fix } from "@hereabouts/contract";
import type { Database } from "@hereabouts/server/database/connection";
import { createPartitions } from "@hereabouts/server/database/partitions";
import { getBucketStartMs, refreshFixRollups, type TimedFix } from "@hereabouts/server/ingest/fixRollups";
import { randomLcg, randomNormal } from "d3-random";
import { sql } from "kysely";
import { HOME_POSITION } from "./fixtures";

export const FIX_INTERVAL_MS = 10 * SECOND_MS;
const FIXES_PER_DAY = DAY_MS / FIX_INTERVAL_MS;
const EXCURSION_DISTANCE_M = 300;

export interface Excursion {
  fromMs: number;
  toMs: number;
  bearingDeg: number;
}

export interface HomeTrackOptions {
  startMs: number;
  dayCount: number;
  excursionCount: number;
  excursionMs: number;
  seed: number;
  home?: Coordinates;
}

export function createTimedFix(tsMs: number, { lat, lng }: Coordinates, accuracyM = 10): TimedFix {
  return { tsMs, lat, lng, accuracyM, speedKmh: null, source: "gps" };
}

/** Returns a function that moves a fix by a normal error of its accuracyM along each axis. */
export function createNoise(random: () => number): (fix: TimedFix) => TimedFix {
  const getError = randomNormal.source(random)();
  return (fix) => {
    const position = getDestination(fix, fix.accuracyM * Math.hypot(getError(), getError()), 360 * random());
    return createTimedFix(fix.tsMs, position, fix.accuracyM);
  };
}

/** Returns noisy fixes at home every 10 s, with disjoint excursions of 300 m at random times and bearings. */
export function generateHomeTrack(options: HomeTrackOptions): { fixes: TimedFix[]; excursions: Excursion[] } {
  const { startMs, dayCount, excursionCount, excursionMs, home = HOME_POSITION } = options;
  const random = randomLcg(options.seed);
  const addNoise = createNoise(random);
  const slotMs = (dayCount * DAY_MS) / excursionCount;
  const excursions = Array.from({ length: excursionCount }, (_, index) => {
    const fromMs = startMs + index * slotMs + random() * (slotMs - excursionMs);
    return { fromMs, toMs: fromMs + excursionMs, bearingDeg: 360 * random() };
  });
  const getPosition = (tsMs: number): Coordinates => {
    const excursion = excursions[Math.floor((tsMs - startMs) / slotMs)];
    if (!excursion || tsMs < excursion.fromMs || tsMs > excursion.toMs) return home;
    const progress = (tsMs - excursion.fromMs) / excursionMs;
    return getDestination(home, EXCURSION_DISTANCE_M * (1 - Math.abs(2 * progress - 1)), excursion.bearingDeg);
  };
  const fixes = Array.from({ length: dayCount * FIXES_PER_DAY }, (_, index) => {
    const tsMs = startMs + index * FIX_INTERVAL_MS;
    return addNoise(createTimedFix(tsMs, getPosition(tsMs), 5 + Math.round(15 * random())));
  });
  return { fixes, excursions };
}

/** Counts the excursions during which one of `fixes` is at least 200 m from `home`. */
export function countRetainedExcursions(fixes: Fix[], excursions: Excursion[], home = HOME_POSITION): number {
  const distantTimesMs = fixes.filter((fix) => getDistanceM(home, fix) >= 200).map((fix) => Date.parse(fix.ts));
  return excursions.filter(({ fromMs, toMs }) => distantTimesMs.some((tsMs) => tsMs >= fromMs && tsMs <= toMs)).length;
}

/** Writes `fixes` and their rollups directly, which is quicker than posting reports. Changes no device state. */
export async function storeFixes(db: Database, deviceId: string, fixes: TimedFix[]): Promise<void> {
  // The bucket of a fix just after midnight can start on the previous day.
  const timesMs = fixes.flatMap(({ tsMs }) => [tsMs, getBucketStartMs(deviceId, tsMs)]);
  await createPartitions(db, timesMs, ["fixes", "fix_rollups"]);
  for (let index = 0; index < fixes.length; index += FIXES_PER_DAY) {
    const batch = fixes.slice(index, index + FIXES_PER_DAY);
    await sql`
      INSERT INTO fixes (device_id, ts, lat, lng, accuracy_m, speed_kmh, source)
      SELECT ${deviceId}, to_timestamp("tsMs" / 1000), lat, lng, "accuracyM", "speedKmh", source
      FROM json_to_recordset(${JSON.stringify(batch)})
        AS fix ("tsMs" float8, lat float8, lng float8, "accuracyM" real, "speedKmh" real, source text)`.execute(db);
    await refreshFixRollups(
      db,
      batch.map(({ tsMs }) => ({ deviceId, tsMs })),
    );
  }
}

export function formatRange(fromMs: number, toMs: number): { from: string; to: string } {
  return { from: new Date(fromMs).toISOString(), to: new Date(toMs).toISOString() };
}

export function formatRangeQuery(fromMs: number, toMs: number): string {
  return new URLSearchParams(formatRange(fromMs, toMs)).toString();
}
