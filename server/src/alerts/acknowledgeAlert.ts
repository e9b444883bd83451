import { isEmergencyType, type AlertEvent } from "@hereabouts/contract";
import type { Database } from "../database/connection";
import { queueAlertPushes } from "../push/queuePushes";
import { publishAlerts } from "./alertEvents";
import { getAlert } from "./alertQueries";

/**
 * Acknowledges `alertId` unless it is acknowledged already, and returns it. For an emergency, one quiet push to the
 * other members replaces the repeats and the unsent pushes.
 * The caller holds the device's lock, and calls startPushDelivery after the commit.
 */
export async function acknowledgeAlert(
  transaction: Database,
  alertId: string,
  userId: string,
  now: Date,
): Promise<AlertEvent> {
  const { numUpdatedRows } = await transaction
    .updateTable("alerts")
    .set({ ackBy: userId, ackAt: now, nextRepeatAt: null })
    .where("id", "=", alertId)
    .where("ackAt", "is", null)
    .executeTakeFirst();
  const alert = await getAlert(transaction, alertId, now);
  if (numUpdatedRows === 0n) return alert;
  if (isEmergencyType(alert.type)) {
    await transaction.deleteFrom("pushDeliveries").where("alertId", "=", alertId).execute();
    await queueAlertPushes(transaction, [alert], now);
  }
  await publishAlerts(transaction, [alert]);
  return alert;
}
