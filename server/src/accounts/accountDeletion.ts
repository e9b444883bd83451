import type { DeletionSummary } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { removeDevices } from "../devices/removeDevices";
import { publishChanges } from "../stream/publishChanges";
import { lockAccountAndDevices } from "./accountLock";
import { endSessions } from "./sessions";

export function getDeletionSummary(db: Database, userId: string): Promise<DeletionSummary> {
  return db
    .selectFrom("devices")
    .innerJoin("memberships", "memberships.deviceId", "devices.id")
    .select([
      sql<number>`count(DISTINCT device_id)::int`.as("ownedDeviceCount"),
      sql<number>`count(DISTINCT user_id) FILTER (WHERE role <> 'owner')::int`.as("affectedUserCount"),
    ])
    .where("ownerId", "=", userId)
    .executeTakeFirstOrThrow();
}

/** Deletes every row that names `userId` or its email, and removes its devices, whose data is erased afterwards. */
export async function deleteAccount(transaction: Database, userId: string, now: Date): Promise<void> {
  const { email } = await lockAccountAndDevices(transaction, userId);
  const ownedDevices = await transaction.selectFrom("devices").select("id").where("ownerId", "=", userId).execute();
  await removeDevices(
    transaction,
    ownedDevices.map(({ id }) => id),
    now,
  );
  await endSessions(transaction, userId);
  const memberships = await transaction
    .deleteFrom("memberships")
    .where("userId", "=", userId)
    .returning("deviceId")
    .execute();
  await publishChanges(
    transaction,
    memberships.map(({ deviceId }) => ({ type: "membershipsChanged", deviceId, userIds: [userId] })),
  );
  await transaction.deleteFrom("invites").where("email", "=", email).execute();
  await transaction.deleteFrom("queuedMails").where("recipient", "=", email).execute();
  await transaction.deleteFrom("users").where("id", "=", userId).execute();
}
