import { sql } from "kysely";
import type { Database } from "../database/connection";
import { encodePayloads, type Change } from "./changeEncoding";

export type { Change };

export const CHANGE_CHANNEL = "changes";
/** JSON escapes this character, so no payload contains it. One text parameter avoids escaping an array literal. */
const PAYLOAD_SEPARATOR = "\r";

/** Sends `changes` with NOTIFY. Inside a transaction, PostgreSQL delivers them only after the commit. */
export async function publishChanges(db: Database, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const payloads = encodePayloads(changes).join(PAYLOAD_SEPARATOR);
  await sql`
    SELECT count(pg_notify(${CHANGE_CHANNEL}, payload)) FROM string_to_table(${payloads}, ${PAYLOAD_SEPARATOR}) AS payload
  `.execute(db);
}
