import { DAY_MS, type SafetyCheck } from "@hereabouts/contract";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { createNotFoundError } from "../http/ApiError";
import { hasPushToken } from "../push/pushTokens";
import { buildRecipientCondition } from "../push/queuePushes";
import { estimateBatteryHours, type BatteryReading } from "./estimateBatteryHours";

const BATTERY_HISTORY_MS = 7 * DAY_MS;
const MAX_BATTERY_READING_COUNT = 2000;

/** Returns the recent changes of level, oldest first, followed by the latest report of the current level. */
async function listBatteryReadings(db: Database, deviceId: string, now: Date): Promise<BatteryReading[]> {
  const { rows } = await sql<BatteryReading>`
    SELECT ts, battery_pct FROM battery_readings
    WHERE device_id = ${deviceId} AND ts >= ${new Date(now.getTime() - BATTERY_HISTORY_MS)}
    UNION ALL
    SELECT battery_ts, battery_pct FROM device_states WHERE device_id = ${deviceId} AND battery_ts IS NOT NULL
    ORDER BY ts DESC LIMIT ${MAX_BATTERY_READING_COUNT}
  `.execute(db);
  return rows.reverse();
}

export async function getSafetyCheck(
  { db, clock, pushSender }: ServerContext,
  sessionId: string,
  deviceId: string,
): Promise<SafetyCheck> {
  const now = clock.getNow();
  const {
    rows: [summary],
  } = await sql<Pick<SafetyCheck, "sosContactsState" | "memberCount" | "reachableMemberCount">>`
    SELECT
      CASE WHEN cardinality(sos_contacts) = 0 THEN 'none' WHEN state = 'applied' THEN 'confirmed'
        ELSE coalesce(state, 'failed') END AS sos_contacts_state,
      (SELECT count(*)::integer FROM memberships WHERE device_id = devices.id) AS member_count,
      (
        SELECT count(DISTINCT users.id)::integer FROM memberships
        JOIN users ON users.id = memberships.user_id
        JOIN sessions ON sessions.user_id = users.id AND ${buildRecipientCondition(sql.lit("sos"), now)}
        WHERE device_id = devices.id AND ${pushSender !== null}
      ) AS reachable_member_count
    FROM devices LEFT JOIN LATERAL (
      SELECT state FROM commands WHERE device_id = devices.id AND kind = 'setSosContacts'
      ORDER BY sequence_number DESC LIMIT 1
    ) AS latest_command ON true
    WHERE devices.id = ${deviceId}
  `.execute(db);
  if (!summary) throw createNotFoundError();
  return {
    ...summary,
    batteryHoursRemaining: estimateBatteryHours(await listBatteryReadings(db, deviceId, now), now),
    hasPushToken: await hasPushToken(db, sessionId),
  };
}
