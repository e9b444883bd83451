import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { queueMails, type Mail } from "../mail/queueMails";
import { startMailDelivery } from "../mail/sendDueMail";
import { publishChanges, type Change } from "../stream/publishChanges";
import { eraseRemovedDevices } from "./eraseRemovedDevices";

/**
 * Unclaims the trackers of `deviceIds`, ends every membership and queues a mail to each member except the owner.
 * The caller holds the devices' locks, and calls startRemovalTasks after the commit.
 */
export async function removeDevices(transaction: Database, deviceIds: string[], now: Date): Promise<void> {
  if (deviceIds.length === 0) return;
  const members = await transaction
    .deleteFrom("memberships")
    .using(["users", "devices"])
    .whereRef("users.id", "=", "memberships.userId")
    .whereRef("devices.id", "=", "memberships.deviceId")
    .where("deviceId", "in", deviceIds)
    .returning(["deviceId", "userId", "role", "email", "name"])
    .execute();
  await transaction
    .updateTable("devices")
    .set({ imei: null, ownerId: null, removedAt: now })
    .where("id", "in", deviceIds)
    .execute();
  const mails = members
    .filter(({ role }) => role !== "owner")
    .map(({ email, name }): Mail => ({ kind: "accessEnded", recipient: email, deviceName: name }));
  await queueMails(transaction, mails, now);
  const changes = deviceIds.map((deviceId): Change => {
    const userIds = members.filter((member) => member.deviceId === deviceId).map(({ userId }) => userId);
    return { type: "membershipsChanged", deviceId, userIds };
  });
  await publishChanges(transaction, changes);
}

/** Starts the erasure and the mail delivery that follow removeDevices. */
export function startRemovalTasks(context: ServerContext): void {
  context.backgroundTasks.startTask("eraseRemovedDevices", () => eraseRemovedDevices(context));
  startMailDelivery(context);
}
