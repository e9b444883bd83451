import {
  INVITE_LIFETIME_MS,
  MAX_OPEN_INVITES_PER_DEVICE,
  codeSchema,
  type Invite,
  type InviteCreation,
} from "@hereabouts/contract";
import type { Selectable } from "kysely";
import { generateCode } from "../accounts/secrets";
import type { Database } from "../database/connection";
import { ApiError } from "../http/ApiError";
import { publishChanges } from "../stream/publishChanges";
import type { SharingTables } from "./tables";

function serializeInvite(row: Selectable<SharingTables["invites"]>, now: Date): Invite {
  const state = row.state === "open" && row.expiresAt <= now ? "expired" : row.state;
  return { ...row, state, expiresAt: row.expiresAt.toISOString() };
}

/** The event contains no invite: it makes an open Sharing screen refetch with its own role. */
function publishInviteChange(transaction: Database, deviceId: string): Promise<void> {
  return publishChanges(transaction, [{ type: "event", deviceId, event: { type: "members", deviceId } }]);
}

/** Returns the invite of `codeInput`, which may contain separators and lower case, or undefined. */
export async function findInvite(db: Database, codeInput: string, now: Date): Promise<Invite | undefined> {
  const { data: code } = codeSchema.safeParse(codeInput);
  if (!code) return undefined;
  const row = await db
    .selectFrom("invites")
    .innerJoin("devices", "devices.id", "invites.deviceId")
    .selectAll("invites")
    .where("code", "=", code)
    .where("removedAt", "is", null)
    .executeTakeFirst();
  return row && serializeInvite(row, now);
}

/** Returns the open invites of `deviceId`, newest first. */
export async function listOpenInvites(db: Database, deviceId: string, now: Date): Promise<Invite[]> {
  const rows = await db
    .selectFrom("invites")
    .selectAll()
    .where("deviceId", "=", deviceId)
    .where("state", "=", "open")
    .where("expiresAt", ">", now)
    .orderBy("expiresAt", "desc")
    .orderBy("email")
    .execute();
  return rows.map((row) => serializeInvite(row, now));
}

/** Creates an invite under the device's lock. An open invite for `email` keeps its code, and gets `role` and a new expiry. */
export async function createInvite(
  transaction: Database,
  deviceId: string,
  { email, role }: InviteCreation,
  now: Date,
): Promise<Invite> {
  const openInvites = await listOpenInvites(transaction, deviceId, now);
  const existingInvite = openInvites.find((invite) => invite.email === email);
  if (!existingInvite && openInvites.length >= MAX_OPEN_INVITES_PER_DEVICE) {
    throw new ApiError("INVITE_LIMIT_REACHED", `A device can have at most ${MAX_OPEN_INVITES_PER_DEVICE} open invites`);
  }
  const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_MS);
  const query = existingInvite
    ? transaction.updateTable("invites").set({ role, expiresAt }).where("code", "=", existingInvite.code).returningAll()
    : transaction
        .insertInto("invites")
        .values({ code: generateCode(), deviceId, email, role, expiresAt })
        .returningAll();
  const row = await query.executeTakeFirstOrThrow();
  await publishInviteChange(transaction, deviceId);
  return serializeInvite(row, now);
}

/** Throws INVITE_USED for a used invite, because revoking it would not end the access that it gave. */
export async function revokeInvite(transaction: Database, { code, deviceId }: Invite): Promise<void> {
  await transaction
    .updateTable("invites")
    .set({ state: "revoked" })
    .where("code", "=", code)
    .where("state", "<>", "used")
    .returning("code")
    .executeTakeFirstOrThrow(() => new ApiError("INVITE_USED", "The invite is used; remove the member instead"));
  await publishInviteChange(transaction, deviceId);
}
