import { fixSourceSchema, MINUTE_MS, type Fix, type FixSource } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";

/** A complete fix, with its time in milliseconds since the epoch. */
export type TimedFix = Omit<Fix, "id" | "deviceId" | "ts"> & { tsMs: number };

export const ROLLUP_BUCKET_MS = 15 * MINUTE_MS;

/** A packed fix is tsMs, lat, lng, accuracyM and speedKmh (NaN for null) as big-endian doubles, then source's initial. */
const PACKED_FIX_BYTES = 41;
const SOURCE_BY_INITIAL = new Map(fixSourceSchema.options.map((source) => [source.charCodeAt(0), source]));
// The cast through text widens the real 12.3 to 12.3 instead of 12.300000190734863.
const PACKED_FIXES_AGGREGATE = sql`string_agg(
  float8send((extract(epoch FROM ts) * 1000)::float8) || float8send(lat) || float8send(lng)
    || float8send(accuracy_m::text::float8) || float8send(coalesce(speed_kmh::text, 'NaN')::float8)
    || left(source, 1)::bytea,
  '' ORDER BY ts)`;

function unpackFix(buffer: Buffer, offset: number): TimedFix {
  const speedKmh = buffer.readDoubleBE(offset + 32);
  return {
    tsMs: buffer.readDoubleBE(offset),
    lat: buffer.readDoubleBE(offset + 8),
    lng: buffer.readDoubleBE(offset + 16),
    accuracyM: buffer.readDoubleBE(offset + 24),
    speedKmh: Number.isNaN(speedKmh) ? null : speedKmh,
    source: SOURCE_BY_INITIAL.get(buffer.readUInt8(offset + 40)) as FixSource,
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
    for (let offset = 0; offset < packedFixes.length; offset += PACKED_FIX_BYTES) {
      fixes.push(unpackFix(packedFixes, offset));
    }
  }
  return fixes;
}
