import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/connection";
import { encodePayloads, type Change } from "./changeEncoding";

export type { Change };

export const CHANGE_CHANNEL = "changes";
/** JSON escapes this character, so no payload contains it. One text parameter avoids escaping an array literal. */
const PAYLOAD_SEPARATOR = "\r";

/** Returns a SELECT that sends `changes` with NOTIFY. */
export function buildNotifyQuery(changes: Change[]): RawBuilder<unknown> {
  const payloads = encodePayloads(changes).join(PAYLOAD_SEPARATOR);
  return sql`
    SELECT count(pg_notify(${CHANGE_CHANNEL}, payload)) FROM string_to_table(${payloads}, ${PAYLOAD_SEPARATOR}) AS payload`;
}

/** Inside a transaction, PostgreSQL delivers `changes` only after the commit. */
export async function publishChanges(db: Database, changes: Change[]): Promise<void> {
  if (changes.length > 0) await buildNotifyQuery(changes).execute(db);
}
