import { sql } from "kysely";
import type { Database } from "../database/connection";
import { PARTITIONED_TABLES } from "../database/partitions";

/**
 * Deletes the rows of `deviceId` from the tables that have no foreign key to devices. Takes no lock that ingest needs.
 * The device's removal must be committed first, under its lock; ingest stores nothing for it after that.
 */
export async function eraseReportData(db: Database, deviceId: string): Promise<void> {
  for (const table of PARTITIONED_TABLES) {
    await sql`DELETE FROM ${sql.table(table)} WHERE device_id = ${deviceId}`.execute(db);
  }
}
