import { COMMAND_TIMEOUT_FAILURE, COMMAND_TIMEOUT_MS } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import { publishCommands } from "./commandEvents";

/** A pending command whose createdAt is at or before the returned time has expired at `now`. */
export function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - COMMAND_TIMEOUT_MS);
}

export async function failExpiredCommands({ db }: ServerContext, now: Date): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // SKIP LOCKED never waits, so this cannot deadlock although it holds no device lock.
    const expiredCommands = transaction
      .selectFrom("commands")
      .select("id")
      .where("state", "=", "pending")
      .where("createdAt", "<=", getExpiryCutoff(now))
      .forUpdate()
      .skipLocked();
    const rows = await transaction
      .updateTable("commands")
      .set(COMMAND_TIMEOUT_FAILURE)
      .where("id", "in", expiredCommands)
      .returningAll()
      .execute();
    await publishCommands(transaction, rows);
  });
}
