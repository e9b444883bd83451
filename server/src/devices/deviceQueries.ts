import { createFix, getDeviceStatus, type Device, type Fix, type Role } from "@hereabouts/contract";
import type { Selectable } from "kysely";
import type { Database } from "../database/connection";
import type { Tables } from "../database/tables";
import { createNotFoundError } from "../http/ApiError";
import { getRetentionCutoff } from "../retention/retentionPeriod";

type StateRow = Selectable<Tables["deviceStates"]>;
type DeviceRow = Selectable<Tables["devices"]> & StateRow & { imei: string; ownerId: string; role: Role };

function getLastFix(row: StateRow, now: Date): Fix | null {
  const { fixTs, fixLat: lat, fixLng: lng, fixAccuracyM: accuracyM, fixSpeedKmh: speedKmh, fixSource: source } = row;
  if (fixTs === null || lat === null || lng === null || accuracyM === null || source === null) return null;
  if (fixTs < getRetentionCutoff(now)) return null;
  return createFix(row.deviceId, fixTs, { lat, lng, accuracyM, speedKmh, source });
}

function serializeDevice(row: DeviceRow, now: Date): Device {
  const { id, name, simNumber, ownerId, voicePlan, updateIntervalSec, lowBatteryPct, sosContacts, role } = row;
  const lastFix = getLastFix(row, now);
  return {
    id,
    imei: role === "owner" ? row.imei : undefined,
    name,
    simNumber,
    photoUrl: row.photoVersion && `/devices/${id}/photo?version=${row.photoVersion}`,
    ownerId,
    voicePlan,
    updateIntervalSec,
    lowBatteryPct,
    sosContacts,
    status: getDeviceStatus({ lastFix, updateIntervalSec }, now.getTime()),
    lastFixId: lastFix?.id ?? null,
    lastFix,
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
    batteryPct: row.batteryPct,
    firmware: row.firmware,
    role,
  };
}

/** Returns the devices that `userId` is a member of, as that member may see them; only `deviceId` if it is given. */
export async function listDevices(db: Database, userId: string, now: Date, deviceId?: string): Promise<Device[]> {
  const query = db
    .selectFrom("memberships")
    .innerJoin("devices", "devices.id", "memberships.deviceId")
    .innerJoin("deviceStates", "deviceStates.deviceId", "devices.id")
    .selectAll(["devices", "deviceStates"])
    .select("memberships.role")
    .where("memberships.userId", "=", userId)
    .orderBy("memberships.createdAt")
    .orderBy("devices.id")
    .$narrowType<{ imei: string; ownerId: string }>();
  const rows = await (deviceId ? query.where("devices.id", "=", deviceId) : query).execute();
  return rows.map((row) => serializeDevice(row, now));
}

/** Throws NOT_FOUND unless `userId` is a member of `deviceId`. */
export async function getDevice(db: Database, userId: string, now: Date, deviceId: string): Promise<Device> {
  const [device] = await listDevices(db, userId, now, deviceId);
  if (!device) throw createNotFoundError();
  return device;
}
