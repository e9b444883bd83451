import type { Coordinates, Device } from "@hereabouts/contract";
import type { Database } from "@hereabouts/server/database/connection";

export interface ClaimedDevice extends Pick<Device, "name" | "updateIntervalSec" | "sosContacts" | "batteryPct"> {
  position: Coordinates | null;
}

/** Returns the device of the tracker `imei`, whichever account has claimed it. */
export async function findClaimedDevice(db: Database, imei: string): Promise<ClaimedDevice | undefined> {
  const row = await db
    .selectFrom("devices")
    .innerJoin("deviceStates", "deviceStates.deviceId", "devices.id")
    .select(["name", "updateIntervalSec", "sosContacts", "batteryPct", "fixLat as lat", "fixLng as lng"])
    .where("imei", "=", imei)
    .executeTakeFirst();
  if (!row) return undefined;
  const { lat, lng, ...device } = row;
  return { ...device, position: lat === null || lng === null ? null : { lat, lng } };
}
