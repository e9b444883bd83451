import { DEFAULT_LOW_BATTERY_PCT, DEFAULT_UPDATE_INTERVAL_SEC, type DeviceClaim } from "@hereabouts/contract";
import type { Database } from "../database/connection";
import { ApiError } from "../http/ApiError";
import { publishChanges } from "../stream/publishChanges";

/** Creates a device for the tracker of `claim`, owned by `userId`, and returns its id. */
export async function claimTracker(
  transaction: Database,
  userId: string,
  claim: DeviceClaim,
  now: Date,
): Promise<string> {
  const tracker = await transaction
    .selectFrom("trackers")
    .selectAll()
    .where("imei", "=", claim.imei)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError("TRACKER_NOT_FOUND", "imei is not a registered tracker"));
  const { id: deviceId } = await transaction
    .insertInto("devices")
    .values({
      ...claim,
      ownerId: userId,
      voicePlan: claim.voicePlan ?? tracker.voicePlan,
      updateIntervalSec: DEFAULT_UPDATE_INTERVAL_SEC,
      lowBatteryPct: DEFAULT_LOW_BATTERY_PCT,
      claimedAt: now,
      isReclaimed: tracker.wasClaimed,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(() => new ApiError("TRACKER_ALREADY_CLAIMED", "imei is claimed by another account"));
  await transaction.updateTable("trackers").set({ wasClaimed: true }).where("imei", "=", claim.imei).execute();
  await transaction.insertInto("deviceStates").values({ deviceId }).execute();
  await transaction.insertInto("memberships").values({ deviceId, userId, role: "owner", createdAt: now }).execute();
  await publishChanges(transaction, [{ type: "membershipsChanged", deviceId, userIds: [userId] }]);
  return deviceId;
}
