import type { DeviceUpdate, Role } from "@hereabouts/contract";
import { createCommands } from "../commands/createCommands";
import type { Database } from "../database/connection";
import { publishChanges } from "../stream/publishChanges";

const MANAGER_FIELDS: string[] = ["lowBatteryPct", "sosContacts"] satisfies (keyof DeviceUpdate)[];

export function getMinimumUpdateRole(update: DeviceUpdate): Role {
  return Object.keys(update).every((field) => MANAGER_FIELDS.includes(field)) ? "manager" : "owner";
}

/** Re-arms the low-battery alert if `lowBatteryPct` is a new threshold that the battery has not yet fallen below. */
async function rearmLowBatteryAlert(transaction: Database, deviceId: string, lowBatteryPct: number): Promise<void> {
  await transaction
    .updateTable("deviceStates")
    .from("devices")
    .set({ isLowBatteryArmed: true })
    .whereRef("devices.id", "=", "deviceStates.deviceId")
    .where("devices.id", "=", deviceId)
    .where("devices.lowBatteryPct", "<>", lowBatteryPct)
    .where("deviceStates.batteryPct", ">=", lowBatteryPct)
    .execute();
}

/** Applies `update` under the device's lock. Unchanged sosContacts also create a command, which retries a failed one. */
export async function updateDevice(
  transaction: Database,
  deviceId: string,
  update: DeviceUpdate,
  now: Date,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  const { lowBatteryPct, sosContacts } = update;
  if (lowBatteryPct !== undefined) await rearmLowBatteryAlert(transaction, deviceId, lowBatteryPct);
  await transaction.updateTable("devices").set(update).where("id", "=", deviceId).execute();
  if (sosContacts) await createCommands(transaction, [{ deviceId, kind: "setSosContacts", value: sosContacts }], now);
  await publishChanges(transaction, [{ type: "deviceChanged", deviceId }]);
}
