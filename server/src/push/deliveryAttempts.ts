import { MINUTE_MS, SECOND_MS, type PushToken } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import type { PushSubject } from "./createPushPayload";
import type { PushResult } from "./pushSender";

export type Delivery = PushSubject & {
  id: string;
  isEmergency: boolean;
  attemptCount: number;
  /** null when the delivery or its session has expired, or the session no longer has a push token. */
  recipient: PushToken | null;
};

export interface DeliveryAttempt {
  delivery: Delivery;
  result: PushResult | { status: "discarded" };
}

/** A leased delivery is due again after this duration, which recovers the attempts of a crashed server. */
const LEASE_DURATION_MS = 30 * SECOND_MS;
const MAX_EMERGENCY_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

function getRetryDelayMs({ attemptCount, isEmergency }: Delivery): number {
  return Math.min(2 ** (attemptCount - 1) * SECOND_MS, isEmergency ? MAX_EMERGENCY_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS);
}

/** Leases up to `maxCount` due deliveries. Concurrent callers receive disjoint sets. */
export async function leaseDueDeliveries(
  db: Database,
  { isEmergency, maxCount }: { isEmergency: boolean; maxCount: number },
  now: Date,
): Promise<Delivery[]> {
  const { rows } = await sql<Delivery>`
    UPDATE push_deliveries
    SET attempt_count = attempt_count + 1, next_attempt_at = ${new Date(now.getTime() + LEASE_DURATION_MS)}
    WHERE id = ANY(ARRAY(
      SELECT id FROM push_deliveries WHERE is_emergency = ${isEmergency} AND next_attempt_at <= ${now}
      ORDER BY next_attempt_at LIMIT ${maxCount} FOR UPDATE SKIP LOCKED
    ))
    RETURNING id, type, alert_id, device_id, is_emergency, attempt_count,
      (SELECT name FROM devices WHERE devices.id = device_id) AS device_name,
      (
        SELECT CASE alerts.type WHEN 'reportTimeout' THEN last_seen_at ELSE ts END FROM alerts WHERE alerts.id = alert_id
      ) AS event_time,
      (
        SELECT json_build_object('token', push_token, 'platform', push_platform) FROM sessions
        WHERE sessions.id = session_id AND push_token IS NOT NULL
          AND least(sessions.expires_at, push_deliveries.expires_at) > ${now}
      ) AS recipient
  `.execute(db);
  return rows;
}

/** Reschedules the failed deliveries, deletes the others, and removes invalid tokens. Idempotent. */
export async function recordAttempts(db: Database, attempts: DeliveryAttempt[], now: Date): Promise<void> {
  if (attempts.length === 0) return;
  const records = attempts.map(({ delivery, result }) => ({
    id: delivery.id,
    attemptCount: delivery.attemptCount,
    retryAt: result.status === "failed" ? new Date(now.getTime() + getRetryDelayMs(delivery)) : null,
    invalidToken: result.status === "invalidToken" ? delivery.recipient?.token : null,
  }));
  // The attempt_count comparison preserves a newer lease of another server.
  // SKIP LOCKED prevents a deadlock with a cascading delete. A skipped row that remains is due again after its lease.
  await sql`
    WITH attempts AS (
      SELECT record.* FROM json_to_recordset(${JSON.stringify(records)})
        AS record (id uuid, "attemptCount" integer, "retryAt" timestamptz, "invalidToken" text)
      JOIN push_deliveries USING (id) FOR UPDATE OF push_deliveries SKIP LOCKED
    ), rescheduled AS (
      UPDATE push_deliveries SET next_attempt_at = "retryAt" FROM attempts
      WHERE push_deliveries.id = attempts.id AND attempt_count = "attemptCount" AND "retryAt" IS NOT NULL
    ), deleted AS (
      DELETE FROM push_deliveries WHERE id = ANY(ARRAY(SELECT id FROM attempts WHERE "retryAt" IS NULL))
    )
    UPDATE sessions SET push_token = NULL, push_platform = NULL
    WHERE id = ANY(ARRAY(
      SELECT id FROM sessions WHERE push_token = ANY(ARRAY(SELECT "invalidToken" FROM attempts))
      FOR NO KEY UPDATE SKIP LOCKED
    ))
  `.execute(db);
}
