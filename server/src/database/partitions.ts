import { DAY_MS } from "@hereabouts/contract";
import { sql } from "kysely";
import pg from "pg";
import type { Database } from "./connection";

/** Each table has the columns device_id and ts, and one partition per UTC day of ts. None has a foreign key. */
export const PARTITIONED_TABLES = ["fixes", "fix_rollups", "health_readings", "battery_readings"] as const;
export type PartitionedTable = (typeof PARTITIONED_TABLES)[number];

export interface DayPartition {
  table: PartitionedTable;
  name: string;
  /** The partition holds the rows with dayStartMs <= ts < dayStartMs + DAY_MS. */
  dayStartMs: number;
  /** An interrupted purge leaves a partition "detachPending" (needs DETACH ... FINALIZE) or "detached". */
  state: "attached" | "detachPending" | "detached";
}

export function getDayStartMs(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS) * DAY_MS;
}

/** Returns the name of the partition that contains `timeMs`, such as fixes_2027_01_05. */
export function getPartitionName(table: PartitionedTable, timeMs: number): string {
  return `${table}_${new Date(timeMs).toISOString().slice(0, 10).replaceAll("-", "_")}`;
}

/** Returns the day partitions of `table`, oldest first. */
export async function listPartitions(db: Database, table: PartitionedTable): Promise<DayPartition[]> {
  const { rows } = await sql<Pick<DayPartition, "name" | "state">>`
    SELECT relname AS name,
      CASE inhdetachpending WHEN false THEN 'attached' WHEN true THEN 'detachPending' ELSE 'detached' END AS state
    FROM pg_class LEFT JOIN pg_inherits ON inhrelid = oid
    WHERE relkind = 'r' AND relname ~ ${`^${table}_\\d{4}_\\d{2}_\\d{2}$`} AND pg_table_is_visible(oid)
    ORDER BY relname`.execute(db);
  return rows.map((row) => ({ ...row, table, dayStartMs: Date.parse(row.name.slice(-10).replaceAll("_", "-")) }));
}

/** Uses ATTACH PARTITION, because CREATE TABLE ... PARTITION OF blocks every query on `table`. */
function createPartition(db: Database, table: PartitionedTable, dayStartMs: number): Promise<void> {
  const name = getPartitionName(table, dayStartMs);
  const [from, to] = [dayStartMs, dayStartMs + DAY_MS].map((timeMs) => sql.lit(new Date(timeMs).toISOString()));
  return db.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
    if ((await listPartitions(transaction, table)).some((partition) => partition.name === name)) return;
    await sql`
      CREATE TABLE ${sql.raw(name)} (LIKE ${sql.raw(table)} INCLUDING ALL);
      ALTER TABLE ${sql.raw(table)} ATTACH PARTITION ${sql.raw(name)} FOR VALUES FROM (${from}) TO (${to})
    `.execute(transaction);
  });
}

/**
 * Creates the missing partitions of `tables` for the days that contain `timesMs`.
 * Safe to run concurrently on any number of servers. `db` must not be a transaction.
 */
export async function createPartitions(
  db: Database,
  timesMs: number[],
  tables: readonly PartitionedTable[] = PARTITIONED_TABLES,
): Promise<void> {
  for (const table of tables) {
    const missingDays = new Set(timesMs.map(getDayStartMs));
    for (const { dayStartMs } of await listPartitions(db, table)) missingDays.delete(dayStartMs);
    for (const dayStartMs of missingDays) await createPartition(db, table, dayStartMs);
  }
}

/** Returns the table that had no partition for an inserted row, if that is the cause of `error`. */
export function findTableWithoutPartition(error: unknown): PartitionedTable | undefined {
  if (!(error instanceof pg.DatabaseError) || error.code !== "23514" || error.constraint) return undefined;
  return PARTITIONED_TABLES.find((table) => table === error.table);
}
