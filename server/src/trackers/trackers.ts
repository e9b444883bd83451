import { getDefaultProtocolDeviceId, type Tracker, type TrackerRegistration } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { isUniqueViolation } from "../database/errors";
import { ApiError } from "../http/ApiError";

interface LockedTracker {
  voicePlan: boolean;
  /** The current claim, if there is one. */
  device?: { id: string; ownerId: string | null };
}

const TRACKER_COLUMNS = [
  "imei",
  "protocolDeviceId",
  "voicePlan",
  sql<boolean>`EXISTS (SELECT FROM devices WHERE devices.imei = trackers.imei)`.as("isClaimed"),
] as const;

export function listTrackers(db: Database): Promise<Tracker[]> {
  return db.selectFrom("trackers").select(TRACKER_COLUMNS).orderBy("imei").execute();
}

/** Registers `imei`. For a registered tracker, changes only the fields that `registration` contains. */
export async function registerTracker(db: Database, imei: string, registration: TrackerRegistration): Promise<Tracker> {
  const values = { imei, protocolDeviceId: getDefaultProtocolDeviceId(imei), ...registration };
  const createConflictError = (): ApiError =>
    new ApiError(
      "PROTOCOL_DEVICE_ID_CONFLICT",
      `protocolDeviceId ${values.protocolDeviceId} belongs to another tracker`,
    );
  // An upsert on imei alone would fail on the protocolDeviceId index when the same tracker is inserted concurrently.
  const newTracker = await db
    .insertInto("trackers")
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .returning(TRACKER_COLUMNS)
    .executeTakeFirst();
  if (newTracker) return newTracker;
  return db
    .updateTable("trackers")
    .set({ imei, ...registration })
    .where("imei", "=", imei)
    .returning(TRACKER_COLUMNS)
    .executeTakeFirstOrThrow(createConflictError)
    .catch((error: unknown) => {
      throw isUniqueViolation(error) ? createConflictError() : error;
    });
}

/** Locks the tracker against concurrent claims and removal. Throws TRACKER_NOT_FOUND unless `imei` is registered. */
export async function lockTracker(transaction: Database, imei: string): Promise<LockedTracker> {
  const { voicePlan } = await transaction
    .selectFrom("trackers")
    .select("voicePlan")
    .where("imei", "=", imei)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError("TRACKER_NOT_FOUND", "imei is not a registered tracker"));
  // A separate statement sees a claim that committed while this transaction waited for the lock.
  const device = await transaction
    .selectFrom("devices")
    .select(["id", "ownerId"])
    .where("imei", "=", imei)
    .executeTakeFirst();
  return { voicePlan, device };
}

export async function unregisterTracker(transaction: Database, imei: string): Promise<void> {
  const { device } = await lockTracker(transaction, imei);
  if (device) throw new ApiError("TRACKER_ALREADY_CLAIMED", "imei is claimed; its owner must remove the device first");
  await transaction.deleteFrom("trackers").where("imei", "=", imei).execute();
}
