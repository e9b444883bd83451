import { isEmergencyType, type AlertEvent, type AlertType } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { queueAlertPushes } from "../push/queuePushes";
import { publishAlerts, serializeAlert, type AlertRow } from "./alertEvents";
import { getNextRepeatTime } from "./repeatSchedule";

/** The fields have the meanings documented on AlertEvent. An omitted field is stored as null. */
export interface NewAlert {
  deviceId: string;
  type: AlertType;
  ts: Date;
  receivedAt: Date;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  positionTs?: Date | null;
  fenceId?: string | null;
  fenceName?: string | null;
  batteryPct?: number | null;
  lastSeenAt?: Date | null;
}

/**
 * Stores `newAlerts` with their push deliveries and publishes them, in three statements for any number of alerts.
 * The caller holds the devices' locks, and calls startPushDelivery after the commit.
 */
export async function createAlerts(transaction: Database, newAlerts: NewAlert[], now: Date): Promise<AlertEvent[]> {
  if (newAlerts.length === 0) return [];
  const nextRepeatAt = getNextRepeatTime(now, now);
  const records = newAlerts.map((alert) => (isEmergencyType(alert.type) ? { ...alert, nextRepeatAt } : alert));
  const { rows } = await sql<AlertRow>`
    INSERT INTO alerts (
      device_id, type, ts, received_at, lat, lng, accuracy_m, position_ts,
      fence_id, fence_name, battery_pct, last_seen_at, next_repeat_at, created_at
    )
    SELECT *, ${now}::timestamptz FROM json_to_recordset(${JSON.stringify(records)}) AS record (
      "deviceId" uuid, type text, ts timestamptz, "receivedAt" timestamptz,
      lat float8, lng float8, "accuracyM" real, "positionTs" timestamptz,
      "fenceId" uuid, "fenceName" text, "batteryPct" smallint, "lastSeenAt" timestamptz, "nextRepeatAt" timestamptz
    )
    RETURNING *, (SELECT name FROM devices WHERE devices.id = device_id) AS device_name, NULL AS ack_by_email
  `.execute(transaction);
  const alerts = rows.map(serializeAlert);
  await queueAlertPushes(transaction, alerts, now);
  await publishAlerts(transaction, alerts);
  return alerts;
}
