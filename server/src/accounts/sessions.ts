import { DAY_MS, HOUR_MS } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { publishChanges } from "../stream/publishChanges";
import { lockAccountAndDevices } from "./accountLock";
import { generateToken, hashSecret } from "./secrets";

export interface Session {
  id: string;
  userId: string;
}

const SESSION_LIFETIME_MS = 365 * DAY_MS;
/** Minimum interval between two writes of expiresAt, so that a read request does not write. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

function getExpiryTime(now: Date): Date {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

/** Stores a new session for `userId` and returns its token. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashSecret(token), userId, expiresAt: getExpiryTime(now) })
    .execute();
  return token;
}

/** Returns the unexpired session of `token` and extends its lifetime, or returns null. */
export async function authenticateSession({ db, clock }: ServerContext, token: string): Promise<Session | null> {
  const now = clock.getNow();
  const session = await db
    .selectFrom("sessions")
    .select(["id", "userId", "expiresAt"])
    .where("tokenHash", "=", hashSecret(token))
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  if (!session) return null;
  const expiresAt = getExpiryTime(now);
  if (expiresAt.getTime() - session.expiresAt.getTime() > RENEWAL_INTERVAL_MS) {
    await db.updateTable("sessions").set({ expiresAt }).where("id", "=", session.id).execute();
  }
  return { id: session.id, userId: session.userId };
}

/**
 * Ends the sessions of `userId`, or only `sessionId` if it is given, with their push tokens, queued pushes and streams.
 * The device locks exclude a concurrent alert, which would queue a push for a deleted session.
 */
export async function endSessions(transaction: Database, userId: string, sessionId?: string): Promise<void> {
  await lockAccountAndDevices(transaction, userId);
  const query = transaction.deleteFrom("sessions").where("userId", "=", userId).returning("id");
  const sessions = await (sessionId ? query.where("id", "=", sessionId) : query).execute();
  await publishChanges(
    transaction,
    sessions.map(({ id }) => ({ type: "sessionEnded", sessionId: id })),
  );
}
