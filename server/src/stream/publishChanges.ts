import type { StreamEvent } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";

/** A committed change that every server relays to its open streams. */
export type Change =
  /** `event` is sent unchanged to the members of `deviceId`. */
  | { type: "event"; deviceId: string; event: StreamEvent }
  /** Settings of `deviceId` changed: each member receives the Device as their role may see it. */
  | { type: "deviceChanged"; deviceId: string }
  /** The memberships of `userIds` in `deviceId` were created, changed or ended. */
  | { type: "membershipsChanged"; deviceId: string; userIds: string[] }
  /** The streams of `sessionId` are closed. */
  | { type: "sessionEnded"; sessionId: string };

export const CHANGE_CHANNEL = "changes";

/** Sends `changes` with NOTIFY. Inside a transaction, PostgreSQL delivers them only after the commit. */
export async function publishChanges(db: Database, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const payloads = changes.map((change) => JSON.stringify(change));
  await sql`SELECT pg_notify(${CHANGE_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload`.execute(db);
}
