import type { Fence } from "@hereabouts/contract";
import type { Database } from "../database/connection";
import { createNotFoundError } from "../http/ApiError";

export const FENCE_COLUMNS = [
  "id",
  "deviceId",
  "name",
  "centerLat",
  "centerLng",
  "radiusM",
  "alertsOn",
  "enterAlertsOn",
  "lastInside",
] as const;

/** Returns the fences of the devices that `userId` is a member of, oldest first; only of `deviceId` if it is given. */
export function listFences(db: Database, userId: string, deviceId?: string): Promise<Fence[]> {
  const query = db
    .selectFrom("fences")
    .select(FENCE_COLUMNS)
    .where("deviceId", "in", db.selectFrom("memberships").select("deviceId").where("userId", "=", userId))
    .orderBy("createdAt")
    .orderBy("id");
  return (deviceId ? query.where("deviceId", "=", deviceId) : query).execute();
}

/** Throws NOT_FOUND for an unknown `fenceId`. The caller checks membership. */
export function getFence(db: Database, fenceId: string): Promise<Fence> {
  return db
    .selectFrom("fences")
    .select(FENCE_COLUMNS)
    .where("id", "=", fenceId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
