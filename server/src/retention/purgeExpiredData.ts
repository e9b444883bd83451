import { DAY_MS, MINUTE_MS } from "@hereabouts/contract";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { getDayStartMs, PARTITIONED_TABLES } from "../database/partitions";
import { saveStepBaselines } from "../health/stepCounter";
import { clearExpiredPositions } from "./clearExpiredPositions";
import { deleteExpiredRows } from "./deleteExpiredRows";
import { dropExpiredPartitions } from "./dropExpiredPartitions";
import { getRetentionCutoff } from "./retentionPeriod";

/** 00:15 UTC. A partition has just expired, so few rows are left to delete one by one. */
const PURGE_TIME_OF_DAY_MS = 15 * MINUTE_MS;
const PURGE_LOCK_KEY = sql`hashtextextended('purgeExpiredData', 0)`;

async function purgeIfDue(connection: Database, now: Date): Promise<void> {
  const { dueAt } = await connection.selectFrom("purgeSchedule").select("dueAt").executeTakeFirstOrThrow();
  if (dueAt > now) return;
  const cutoff = getRetentionCutoff(now);
  // A statement that waits for a lock makes later ones queue behind it. The next call retries after a timeout.
  await sql`SET lock_timeout = '5s'`.execute(connection);
  await saveStepBaselines(connection, cutoff);
  for (const table of PARTITIONED_TABLES) await dropExpiredPartitions(connection, table, cutoff);
  await deleteExpiredRows(connection, now);
  await clearExpiredPositions(connection, cutoff);
  const nextDueMs = getDayStartMs(now.getTime() - PURGE_TIME_OF_DAY_MS) + DAY_MS + PURGE_TIME_OF_DAY_MS;
  await connection
    .updateTable("purgeSchedule")
    .set({ dueAt: new Date(nextDueMs) })
    .execute();
}

/**
 * Runs the nightly purge if it is due and no other server is running it. The deadline moves only after a complete
 * purge and the lock ends with its connection, so the next call finishes an interrupted purge.
 */
export function purgeExpiredData({ db }: ServerContext, now: Date): Promise<void> {
  return db.connection().execute(async (connection) => {
    const lock = await sql`SELECT WHERE pg_try_advisory_lock(${PURGE_LOCK_KEY})`.execute(connection);
    if (lock.rows.length === 0) return;
    try {
      await purgeIfDue(connection, now);
    } finally {
      await sql`RESET lock_timeout; SELECT pg_advisory_unlock(${PURGE_LOCK_KEY})`.execute(connection);
    }
  });
}
