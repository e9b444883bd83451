import { DEFAULT_LOW_BATTERY_PCT, DEFAULT_UPDATE_INTERVAL_SEC, type DeviceClaim } from "@hereabouts/contract";
import { lockAccount } from "../accounts/accountLock";
import type { Database } from "../database/connection";
import { ApiError } from "../http/ApiError";
import { addMember, requireDeviceCapacity } from "../sharing/members";
import { lockTracker } from "../trackers/trackers";

/** Creates a device for the tracker of `claim` and returns its id. If `userId` already owns one, returns that id. */
export async function claimTracker(
  transaction: Database,
  userId: string,
  claim: DeviceClaim,
  now: Date,
): Promise<string> {
  await lockAccount(transaction, userId);
  const tracker = await lockTracker(transaction, claim.imei);
  if (tracker.device?.ownerId === userId) return tracker.device.id;
  if (tracker.device) throw new ApiError("TRACKER_ALREADY_CLAIMED", "imei is claimed by another account");
  await requireDeviceCapacity(transaction, userId);
  const firstClaim = await transaction
    .insertInto("claimedImeis")
    .values({ imei: claim.imei })
    .onConflict((conflict) => conflict.doNothing())
    .returning("imei")
    .executeTakeFirst();
  const { id: deviceId } = await transaction
    .insertInto("devices")
    .values({
      ...claim,
      ownerId: userId,
      voicePlan: claim.voicePlan ?? tracker.voicePlan,
      updateIntervalSec: DEFAULT_UPDATE_INTERVAL_SEC,
      lowBatteryPct: DEFAULT_LOW_BATTERY_PCT,
      claimedAt: now,
      isReclaimed: !firstClaim,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  await transaction.insertInto("deviceStates").values({ deviceId }).execute();
  await addMember(transaction, { deviceId, userId, role: "owner", createdAt: now });
  return deviceId;
}
