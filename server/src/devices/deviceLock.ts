import { sql } from "kysely";
import type { Database } from "../database/connection";

/** Locks the state rows of `deviceIds` until the transaction ends. The id order prevents deadlocks. */
export async function lockDevices(transaction: Database, deviceIds: string[]): Promise<void> {
  await sql`SELECT FROM device_states WHERE device_id = ANY(${deviceIds}::uuid[]) ORDER BY device_id FOR NO KEY UPDATE`.execute(
    transaction,
  );
}
