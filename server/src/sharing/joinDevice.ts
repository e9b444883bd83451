import type { Invite } from "@hereabouts/contract";
import { lockAccount } from "../accounts/accountLock";
import type { Database } from "../database/connection";
import { lockDevices } from "../devices/deviceLock";
import { ApiError } from "../http/ApiError";
import { findInvite } from "./invites";
import { addMember, listMembers, requireDeviceCapacity, requireMemberCapacity } from "./members";

const ERROR_CODE_BY_STATE = { used: "INVITE_USED", revoked: "INVITE_REVOKED", expired: "INVITE_EXPIRED" } as const;

/** Locks the device of the invite and returns the invite as it is under that lock. */
async function lockInvite(transaction: Database, code: string, now: Date): Promise<Invite | undefined> {
  const invite = await findInvite(transaction, code, now);
  if (!invite) return undefined;
  await lockDevices(transaction, [invite.deviceId]);
  return findInvite(transaction, code, now);
}

/** Makes `userId` a member through the invite `code` and returns the device's id. A refusal leaves the invite open. */
export async function joinDevice(transaction: Database, userId: string, code: string, now: Date): Promise<string> {
  const { email } = await lockAccount(transaction, userId);
  const invite = await lockInvite(transaction, code, now);
  if (!invite) throw new ApiError("INVITE_NOT_FOUND", "code matches no invite");
  const { deviceId, role, state } = invite;
  if ((await listMembers(transaction, deviceId)).some((member) => member.userId === userId)) {
    throw new ApiError("ALREADY_SHARED", "The caller is already a member of the invite's device");
  }
  if (state !== "open") throw new ApiError(ERROR_CODE_BY_STATE[state], `The invite is ${state}`);
  if (invite.email !== email) throw new ApiError("INVITE_EMAIL_MISMATCH", "The invite is for another email address");
  await requireDeviceCapacity(transaction, userId);
  await requireMemberCapacity(transaction, deviceId);
  await transaction.updateTable("invites").set({ state: "used" }).where("code", "=", invite.code).execute();
  await addMember(transaction, { deviceId, userId, role, createdAt: now });
  return deviceId;
}
