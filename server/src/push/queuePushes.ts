import { DAY_MS, MINUTE_MS } from "@hereabouts/contract";
import { sql, type Expression, type RawBuilder } from "kysely";
import { IS_PINNED_SQL } from "../alerts/alertEvents";
import type { Database } from "../database/connection";

const ALERT_PUSH_LIFETIME_MS = DAY_MS;
/** A test push sounds like an SOS, so it is retried only while its requester is waiting. */
const TEST_PUSH_LIFETIME_MS = MINUTE_MS;

/** Returns the condition, over joined `users` and `sessions` rows, for a session that receives `alertType`. */
export function buildRecipientCondition(alertType: Expression<string>, now: Date): RawBuilder<boolean> {
  return sql`(sessions.push_token IS NOT NULL AND sessions.expires_at > ${now}
    AND ${alertType} <> ALL(users.muted_alert_types))`;
}

/**
 * Queues a push of each alert's stored state: the alert while it is open, otherwise its acknowledgement, which the
 * acknowledging user does not receive. A session that still has an unsent push for the alert gets no second one.
 */
export async function queueAlertPushes(transaction: Database, alerts: { id: string }[], now: Date): Promise<void> {
  const expiresAt = new Date(now.getTime() + ALERT_PUSH_LIFETIME_MS);
  // FOR KEY SHARE skips a concurrently deleted session, which would otherwise violate the foreign key.
  await sql`
    INSERT INTO push_deliveries (session_id, user_id, alert_id, device_id, type, is_emergency, next_attempt_at, expires_at)
    SELECT sessions.id, users.id, alerts.id, alerts.device_id,
      CASE WHEN alerts.ack_at IS NULL THEN alerts.type ELSE 'acknowledgement' END, ${IS_PINNED_SQL}, ${now}, ${expiresAt}
    FROM alerts
    JOIN memberships ON memberships.device_id = alerts.device_id AND memberships.user_id IS DISTINCT FROM alerts.ack_by
    JOIN users ON users.id = memberships.user_id
    JOIN sessions ON sessions.user_id = users.id AND ${buildRecipientCondition(sql.ref("alerts.type"), now)}
    WHERE alerts.id = ANY(${alerts.map(({ id }) => id)}::uuid[])
    FOR KEY SHARE OF sessions
    ON CONFLICT (alert_id, session_id) DO NOTHING
  `.execute(transaction);
}

/** Queues a test push to `sessionId` and returns its testId, or null if the session has no push token. */
export async function queueTestPush(db: Database, sessionId: string, now: Date): Promise<string | null> {
  const { rows } = await sql<{ id: string }>`
    INSERT INTO push_deliveries (session_id, user_id, type, is_emergency, next_attempt_at, expires_at)
    SELECT id, user_id, 'test', false, ${now}, ${new Date(now.getTime() + TEST_PUSH_LIFETIME_MS)}
    FROM sessions WHERE id = ${sessionId} AND push_token IS NOT NULL FOR KEY SHARE
    RETURNING id
  `.execute(db);
  return rows[0]?.id ?? null;
}
