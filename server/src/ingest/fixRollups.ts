import { MINUTE_MS, wrapLongitude, type Fix } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { buildInputTable, type ColumnSource } from "./bulkSql";
import { PACKED_FIXES_AGGREGATE, packFixes, unpackRows } from "./packedFixes";

/** A complete fix, with its time in milliseconds since the epoch. */
export type TimedFix = Omit<Fix, "id" | "deviceId" | "ts"> & { tsMs: number };

export const ROLLUP_BUCKET_MS = 15 * MINUTE_MS;

/** The extreme fixes of one bucket. Of fixes that are equally far out, the oldest counts. */
export type FixRollup = Record<"first" | "last" | "north" | "south" | "east" | "west", TimedFix>;

export interface DeviceRollup {
  deviceId: string;
  rollup: FixRollup;
}

export const ROLLUP_COLUMNS: Record<string, ColumnSource<DeviceRollup>> = {
  device_id: ["uuid", (row) => row.deviceId],
  ts: ["timeMs", (row) => getBucketStartMs(row.deviceId, row.rollup.first.tsMs)],
  packed_fixes: ["bytea", (row) => `\\x${packFixes(listRollupFixes(row.rollup)).toString("hex")}`],
};

function listRollupFixes(rollup: FixRollup): TimedFix[] {
  return [...new Set(Object.values(rollup))].sort((left, right) => left.tsMs - right.tsMs);
}

export function createRollup(fix: TimedFix): FixRollup {
  return { first: fix, last: fix, north: fix, south: fix, east: fix, west: fix };
}

/** Adds `fix`, which is newer than the fixes of `rollup`, in place. */
export function extendRollup(rollup: FixRollup, fix: TimedFix): FixRollup {
  rollup.last = fix;
  if (fix.lat > rollup.north.lat) rollup.north = fix;
  if (fix.lat < rollup.south.lat) rollup.south = fix;
  if (wrapLongitude(fix.lng - rollup.east.lng) > 0) rollup.east = fix;
  if (wrapLongitude(fix.lng - rollup.west.lng) < 0) rollup.west = fix;
  return rollup;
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
  // The constant bounds prune partitions during planning.
  const { rows } = await sql<{ deviceId: string; packedFixes: Buffer }>`
    SELECT bucket.device_id, (
      SELECT coalesce(${PACKED_FIXES_AGGREGATE}, '') FROM fixes
      WHERE device_id = bucket.device_id AND ts >= bucket.start_ts AND ts < bucket.end_ts
        AND ts >= ${starts[0]} AND ts < ${ends.at(-1)}
    ) AS packed_fixes
    FROM unnest(${buckets.map(({ deviceId }) => deviceId)}::uuid[], ${starts}::timestamptz[], ${ends}::timestamptz[])
      AS bucket (device_id, start_ts, end_ts)`.execute(db);
  const rollups = rows.flatMap((row): DeviceRollup[] => {
    const [firstFix, ...laterFixes] = unpackRows([row]);
    return firstFix
      ? [{ deviceId: row.deviceId, rollup: laterFixes.reduce(extendRollup, createRollup(firstFix)) }]
      : [];
  });
  await sql`
    INSERT INTO fix_rollups (device_id, ts, packed_fixes) SELECT * FROM ${buildInputTable(rollups, ROLLUP_COLUMNS)}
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
