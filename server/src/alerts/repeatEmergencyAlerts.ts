import { sql } from "kysely";
import type { ServerContext } from "../context";
import { lockDevices } from "../devices/deviceLock";
import { queueAlertPushes } from "../push/queuePushes";
import { startPushDelivery } from "../push/sendDuePushes";
import { getNextRepeatTime } from "./repeatSchedule";

const BATCH_SIZE = 500;

/** Pushes each open SOS or fall whose nextRepeatAt has passed, once, and schedules its next repeat. */
export async function repeatEmergencyAlerts(context: ServerContext, now: Date): Promise<void> {
  const dueAlerts = await context.db
    .selectFrom("alerts")
    .select(["id", "deviceId", "createdAt"])
    .where("nextRepeatAt", "<=", now)
    .orderBy("nextRepeatAt")
    .limit(BATCH_SIZE)
    .execute();
  if (dueAlerts.length === 0) return;
  const deviceIds = dueAlerts.map((alert) => alert.deviceId);
  const alertIds = dueAlerts.map((alert) => alert.id);
  const repeatTimes = dueAlerts.map((alert) => getNextRepeatTime(alert.createdAt, now));
  await context.db.transaction().execute(async (transaction) => {
    await lockDevices(transaction, deviceIds);
    // The deadline is checked again under the lock: another server or an acknowledgement may have changed it.
    const { rows: repeatedAlerts } = await sql<{ id: string }>`
      UPDATE alerts SET next_repeat_at = repeat_time
      FROM unnest(${alertIds}::uuid[], ${repeatTimes}::timestamptz[]) AS schedule (alert_id, repeat_time)
      WHERE id = alert_id AND next_repeat_at <= ${now}
      RETURNING id
    `.execute(transaction);
    await queueAlertPushes(transaction, repeatedAlerts, now);
  });
  startPushDelivery(context);
  if (dueAlerts.length === BATCH_SIZE) await repeatEmergencyAlerts(context, now);
}
