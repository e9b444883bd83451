import type { Database } from "../database/connection";
import { lockDevices } from "../devices/deviceLock";
import { createDeletedAccountError } from "./users";

/**
 * Locks the row of `userId`, which serializes the account's claims, joins and deletion.
 * Every transaction takes its locks in this order: rate limit key, account, tracker, devices by id.
 */
export function lockAccount(transaction: Database, userId: string): Promise<{ email: string }> {
  return transaction
    .selectFrom("users")
    .select("email")
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createDeletedAccountError);
}

/** Locks the account and every device that it is a member of. */
export async function lockAccountAndDevices(transaction: Database, userId: string): Promise<{ email: string }> {
  const account = await lockAccount(transaction, userId);
  const memberships = await transaction
    .selectFrom("memberships")
    .select("deviceId")
    .where("userId", "=", userId)
    .execute();
  await lockDevices(
    transaction,
    memberships.map(({ deviceId }) => deviceId),
  );
  return account;
}
