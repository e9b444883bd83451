import { MAX_DEVICES_PER_USER, MAX_MEMBERS_PER_DEVICE, type AssignableRole, type Member } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { ApiError, createNotFoundError } from "../http/ApiError";
import { publishChanges } from "../stream/publishChanges";
import type { SharingTables } from "./tables";

type Membership = SharingTables["memberships"];
type MembershipKey = Pick<Membership, "deviceId" | "userId">;

async function countMemberships(db: Database, column: keyof MembershipKey, id: string): Promise<number> {
  return (await db.selectFrom("memberships").select(column).where(column, "=", id).execute()).length;
}

/** Throws unless `userId` can hold one more device. The caller holds the account's lock. */
export async function requireDeviceCapacity(transaction: Database, userId: string): Promise<void> {
  if ((await countMemberships(transaction, "userId", userId)) < MAX_DEVICES_PER_USER) return;
  throw new ApiError("DEVICE_LIMIT_REACHED", `An account can hold at most ${MAX_DEVICES_PER_USER} devices`);
}

/** Throws unless `deviceId` can have one more member. The caller holds the device's lock. */
export async function requireMemberCapacity(transaction: Database, deviceId: string): Promise<void> {
  if ((await countMemberships(transaction, "deviceId", deviceId)) < MAX_MEMBERS_PER_DEVICE) return;
  throw new ApiError("MEMBER_LIMIT_REACHED", `A device can have at most ${MAX_MEMBERS_PER_DEVICE} members`);
}

/** Returns the owner, then the other members in the order in which they joined. */
export async function listMembers(db: Database, deviceId: string): Promise<Member[]> {
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .selectAll("memberships")
    .select("email")
    .where("deviceId", "=", deviceId)
    .orderBy(sql`role <> 'owner', memberships.created_at, email`)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

function publishMembership(transaction: Database, { deviceId, userId }: MembershipKey): Promise<void> {
  return publishChanges(transaction, [{ type: "membershipsChanged", deviceId, userIds: [userId] }]);
}

/** Throws for the owner, whose membership ends only with the device. */
async function getEditableMember(transaction: Database, { deviceId, userId }: MembershipKey): Promise<Member> {
  const member = (await listMembers(transaction, deviceId)).find((candidate) => candidate.userId === userId);
  if (!member) throw createNotFoundError();
  if (member.role !== "owner") return member;
  throw new ApiError(
    "INSUFFICIENT_ROLE",
    "The owner's membership cannot be changed or ended; remove the device instead",
  );
}

export async function addMember(transaction: Database, membership: Membership): Promise<void> {
  await transaction.insertInto("memberships").values(membership).execute();
  await publishMembership(transaction, membership);
}

export async function changeMemberRole(
  transaction: Database,
  key: MembershipKey,
  role: AssignableRole,
): Promise<Member> {
  const member = await getEditableMember(transaction, key);
  await transaction
    .updateTable("memberships")
    .set({ role })
    .where(({ and }) => and(key))
    .execute();
  await publishMembership(transaction, key);
  return { ...member, role };
}

/** Ends the membership and revokes the member's open invite, with which they could otherwise join again. */
export async function removeMember(transaction: Database, key: MembershipKey): Promise<void> {
  const { deviceId, email } = await getEditableMember(transaction, key);
  await transaction
    .deleteFrom("memberships")
    .where(({ and }) => and(key))
    .execute();
  await transaction
    .updateTable("invites")
    .set({ state: "revoked" })
    .where(({ and }) => and({ deviceId, email, state: "open" }))
    .execute();
  await publishMembership(transaction, key);
}
