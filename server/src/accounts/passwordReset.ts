import { MINUTE_MS, type PasswordReset } from "@hereabouts/contract";
import { sql } from "kysely";
import { timingSafeEqual } from "node:crypto";
import type { ServerContext } from "../context";
import { ApiError } from "../http/ApiError";
import { hashPassword } from "./passwords";
import { generateCode, hashWithServerKey } from "./secrets";
import { endSessions } from "./sessions";

export const RESET_CODE_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

function createInvalidCodeError(): ApiError {
  return new ApiError("RESET_CODE_INVALID", "code is incorrect, expired, used or out of attempts");
}

/** Replaces the reset code of the account with `email` and returns it. Returns null if there is no such account. */
export async function issueResetCode(context: ServerContext, email: string): Promise<string | null> {
  const { db, clock } = context;
  const user = await db.selectFrom("users").select("id").where("email", "=", email).executeTakeFirst();
  if (!user) return null;
  const code = generateCode();
  const values = {
    codeHash: hashWithServerKey(context, code),
    attemptCount: 0,
    expiresAt: new Date(clock.getNow().getTime() + RESET_CODE_LIFETIME_MS),
  };
  await db
    .insertInto("resetCodes")
    .values({ userId: user.id, ...values })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(values))
    .execute();
  return code;
}

/** Uses one attempt of the account's reset code. If `code` matches, sets the password and ends every session. */
export async function resetPassword(context: ServerContext, { email, code, password }: PasswordReset): Promise<void> {
  const { db, clock } = context;
  const { userId, codeHash } = await db
    .updateTable("resetCodes")
    .set({ attemptCount: sql`attempt_count + 1` })
    .where("userId", "=", db.selectFrom("users").select("id").where("email", "=", email))
    .where("expiresAt", ">", clock.getNow())
    .where("attemptCount", "<", MAX_ATTEMPTS_PER_CODE)
    .returning(["userId", "codeHash"])
    .executeTakeFirstOrThrow(createInvalidCodeError);
  if (!timingSafeEqual(codeHash, hashWithServerKey(context, code))) throw createInvalidCodeError();
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (transaction) => {
    await transaction.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
    // Of two concurrent requests with the correct code, the second finds no row and rolls back.
    await transaction
      .deleteFrom("resetCodes")
      .where("userId", "=", userId)
      .where("codeHash", "=", codeHash)
      .returning("userId")
      .executeTakeFirstOrThrow(createInvalidCodeError);
    await endSessions(transaction, userId);
  });
}
