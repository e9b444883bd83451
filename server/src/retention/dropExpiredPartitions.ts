import { DAY_MS } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { listPartitions, type DayPartition, type PartitionedTable } from "../database/partitions";
import { ROLLUP_BUCKET_MS } from "../ingest/fixRollups";

/** Dropping an attached partition would block every query on its table. */
async function dropPartition(db: Database, { table, name, state }: DayPartition): Promise<void> {
  if (state !== "detached") {
    const mode = state === "detachPending" ? sql`FINALIZE` : sql`CONCURRENTLY`;
    await sql`ALTER TABLE ${sql.raw(table)} DETACH PARTITION ${sql.raw(name)} ${mode}`.execute(db);
  }
  await sql`DROP TABLE ${sql.raw(name)}`.execute(db);
}

/**
 * Drops the partitions of `table` that ingest no longer writes to. The rollup of a fix at `cutoff` starts up to
 * ROLLUP_BUCKET_MS before it. `db` must not be a transaction.
 */
export async function dropExpiredPartitions(db: Database, table: PartitionedTable, cutoff: Date): Promise<void> {
  const partitions = await listPartitions(db, table);
  const expiredPartitions = partitions
    .filter(({ dayStartMs }) => dayStartMs + DAY_MS <= cutoff.getTime() - ROLLUP_BUCKET_MS)
    // PostgreSQL detaches no other partition while one is pending.
    .sort((left, right) => Number(right.state === "detachPending") - Number(left.state === "detachPending"));
  for (const partition of expiredPartitions) await dropPartition(db, partition);
}
