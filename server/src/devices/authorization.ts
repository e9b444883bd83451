import { hasRole, type Role } from "@hereabouts/contract";
import type { Database } from "../database/connection";
import { ApiError, createNotFoundError } from "../http/ApiError";
import { lockDevices } from "./deviceLock";

export interface AccessRequirement {
  userId: string;
  deviceId: string;
  minimumRole: Role;
}

/** Returns the caller's role. Throws NOT_FOUND for a non-member and INSUFFICIENT_ROLE below `minimumRole`. */
export async function requireDeviceRole(
  db: Database,
  { userId, deviceId, minimumRole }: AccessRequirement,
): Promise<Role> {
  const { role } = await db
    .selectFrom("memberships")
    .select("role")
    .where("deviceId", "=", deviceId)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (!hasRole(role, minimumRole)) {
    throw new ApiError("INSUFFICIENT_ROLE", `The request requires role ${minimumRole}, the caller has role ${role}`);
  }
  return role;
}

/** Runs `writeChanges` in a transaction that holds the device's lock, with the role checked under that lock. */
export function runDeviceTransaction<Result>(
  db: Database,
  requirement: AccessRequirement,
  writeChanges: (transaction: Database, role: Role) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await lockDevices(transaction, [requirement.deviceId]);
    return writeChanges(transaction, await requireDeviceRole(transaction, requirement));
  });
}
