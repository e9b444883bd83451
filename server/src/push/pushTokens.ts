import type { PushToken } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";

/** Makes `token` the push token of `sessionId`, and removes it from the session that had it. */
export function assignPushToken(db: Database, sessionId: string, { token, platform }: PushToken): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    // Serializes concurrent registrations of one token, which would otherwise violate its unique constraint.
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${`pushToken:${token}`}, 0))`.execute(transaction);
    await transaction
      .updateTable("sessions")
      .set({ pushToken: null, pushPlatform: null })
      .where("pushToken", "=", token)
      .where("id", "<>", sessionId)
      .execute();
    await transaction
      .updateTable("sessions")
      .set({ pushToken: token, pushPlatform: platform, isPushDenied: false })
      .where("id", "=", sessionId)
      .execute();
  });
}

/** Keeps the token, because the user can allow notifications again without opening the app. */
export async function recordPushDenial(db: Database, sessionId: string): Promise<void> {
  await db.updateTable("sessions").set({ isPushDenied: true }).where("id", "=", sessionId).execute();
}

export async function hasPushToken(db: Database, sessionId: string): Promise<boolean> {
  const session = await db.selectFrom("sessions").select("pushToken").where("id", "=", sessionId).executeTakeFirst();
  return Boolean(session?.pushToken);
}
