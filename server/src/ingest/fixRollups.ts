import { fixSourceSchema, MINUTE_MS, type Fix, type FixSource } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { selectEpochMs } from "./bulkSql";
import { roundToHundredths } from "./parseReport";

/** A complete fix, with its time in milliseconds since the epoch. */
export type TimedFix = Omit<Fix, "id" | "deviceId" | "ts"> & { tsMs: number };

export const ROLLUP_BUCKET_MS = 15 * MINUTE_MS;

/** A packed fix is tsMs, lat and lng as doubles, accuracyM and speedKmh (NaN for null) as floats, and source's initial. */
const PACKED_FIX_BYTES = 33;
const SOURCE_BY_INITIAL = new Map(fixSourceSchema.options.map((source) => [source.charCodeAt(0), source]));
const PACKED_FIXES_AGGREGATE = sql`string_agg(
  float8send(${selectEpochMs("ts")}) || float8send(lat) || float8send(lng)
    || float4send(accuracy_m) || float4send(coalesce(speed_kmh, 'NaN')) || charsend(source::"char"),
  '' ORDER BY ts)`;

function unpackFix(view: DataView, offset: number): TimedFix {
  const speedKmh = view.getFloat32(offset + 28);
  return {
    tsMs: view.getFloat64(offset),
    lat: view.getFloat64(offset + 8),
    lng: view.getFloat64(offset + 16),
    accuracyM: roundToHundredths(view.getFloat32(offset + 24)),
    speedKmh: Number.isNaN(speedKmh) ? null : roundToHundredths(speedKmh),
    source: SOURCE_BY_INITIAL.get(view.getUint8(offset + 32)) as FixSource,
  };
}

/** Returns the start of the bucket that contains `tsMs`. A phase per device spreads the rollup work evenly over time. */
export function getBucketStartMs(deviceId: string, tsMs: number): number {
  const phaseMs = Number.parseInt(deviceId.slice(0, 7), 16);
  return Math.floor((tsMs - phaseMs) / ROLLUP_BUCKET_MS) * ROLLUP_BUCKET_MS + phaseMs;
}

/** Recomputes, from the stored fixes, the rollup of each bucket that contains one of `fixes`. */
export async function refreshFixRollups(db: Database, fixes: { deviceId: string; tsMs: number }[]): Promise<void> {
  const bucketsByKey = new Map<string, { deviceId: string; startMs: number }>();
  for (const { deviceId, tsMs } of fixes) {
    const startMs = getBucketStartMs(deviceId, tsMs);
    bucketsByKey.set(deviceId + startMs, { deviceId, startMs });
  }
  if (bucketsByKey.size === 0) return;
  const buckets = [...bucketsByKey.values()].sort((left, right) => left.startMs - right.startMs);
  const starts = buckets.map(({ startMs }) => new Date(startMs));
  const ends = buckets.map(({ startMs }) => new Date(startMs + ROLLUP_BUCKET_MS));
  // The constant bounds prune partitions during planning. The sine keeps east and west correct across longitude 180.
  await sql`
    INSERT INTO fix_rollups (device_id, ts, packed_fixes)
    SELECT bucket.device_id, bucket.start_ts, rollup.packed_fixes
    FROM unnest(${buckets.map(({ deviceId }) => deviceId)}::uuid[], ${starts}::timestamptz[], ${ends}::timestamptz[])
      AS bucket (device_id, start_ts, end_ts),
    LATERAL (
      WITH candidates AS (
        SELECT *, sind(lng - first_value(lng) OVER ()) AS easting FROM fixes
        WHERE device_id = bucket.device_id AND ts >= bucket.start_ts AND ts < bucket.end_ts
          AND ts >= ${starts[0]} AND ts < ${ends.at(-1)}
      )
      SELECT ${PACKED_FIXES_AGGREGATE} AS packed_fixes FROM candidates WHERE ts IN (
        (SELECT min(ts) FROM candidates),
        (SELECT max(ts) FROM candidates),
        (SELECT ts FROM candidates ORDER BY lat, ts LIMIT 1),
        (SELECT ts FROM candidates ORDER BY lat DESC, ts LIMIT 1),
        (SELECT ts FROM candidates ORDER BY easting, ts LIMIT 1),
        (SELECT ts FROM candidates ORDER BY easting DESC, ts LIMIT 1))
    ) AS rollup
    WHERE rollup.packed_fixes IS NOT NULL
    ON CONFLICT (device_id, ts) DO UPDATE SET packed_fixes = excluded.packed_fixes`.execute(db);
}

/**
 * Returns stored fixes of `deviceId` with from <= ts <= to, oldest first: the rollup's fixes for the buckets that lie
 * inside the range, and every fix before the first and after the last of those buckets.
 */
export async function readRollupFixes(db: Database, deviceId: string, from: Date, to: Date): Promise<TimedFix[]> {
  const { rows } = await sql<{ packedFixes: Buffer }>`
    SELECT packed_fixes FROM fix_rollups
    WHERE device_id = ${deviceId} AND ts >= ${from} AND ts <= ${new Date(to.getTime() - ROLLUP_BUCKET_MS)}
    ORDER BY ts`.execute(db);
  const rollupFixes = unpackRows(rows);
  const [firstFix, lastFix] = [rollupFixes[0], rollupFixes.at(-1)];
  if (!firstFix || !lastFix) return readRawFixes(db, deviceId, from, to);
  const [leadingFixes, trailingFixes] = await Promise.all([
    readRawFixes(db, deviceId, from, new Date(getBucketStartMs(deviceId, firstFix.tsMs) - 1)),
    readRawFixes(db, deviceId, new Date(getBucketStartMs(deviceId, lastFix.tsMs) + ROLLUP_BUCKET_MS), to),
  ]);
  return leadingFixes.concat(rollupFixes, trailingFixes);
}

/** Returns every fix of `deviceId` with from <= ts <= to, oldest first. */
export async function readRawFixes(db: Database, deviceId: string, from: Date, to: Date): Promise<TimedFix[]> {
  const { rows } = await sql<{ packedFixes: Buffer }>`
    SELECT coalesce(${PACKED_FIXES_AGGREGATE}, '') AS packed_fixes FROM fixes
    WHERE device_id = ${deviceId} AND ts >= ${from} AND ts <= ${to}`.execute(db);
  return unpackRows(rows);
}

function unpackRows(rows: { packedFixes: Buffer }[]): TimedFix[] {
  const fixes: TimedFix[] = [];
  for (const { packedFixes } of rows) {
    const view = new DataView(packedFixes.buffer, packedFixes.byteOffset);
    for (let offset = 0; offset < packedFixes.length; offset += PACKED_FIX_BYTES) fixes.push(unpackFix(view, offset));
  }
  return fixes;
}
