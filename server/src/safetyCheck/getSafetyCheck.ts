import { DAY_MS, type Device, type SafetyCheck } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Session } from "../accounts/sessions";
import { listCommands } from "../commands/commandQueries";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { getDevice } from "../devices/deviceQueries";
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

async function getSosContactsState(db: Database, device: Device, now: Date): Promise<SafetyCheck["sosContactsState"]> {
  if (device.sosContacts.length === 0) return "none";
  const commands = await listCommands(db, device.id, now);
  const state = commands.find(({ kind }) => kind === "setSosContacts")?.state ?? "failed";
  return state === "applied" ? "confirmed" : state;
}

function listMemberReachability(db: Database, deviceId: string, now: Date): Promise<{ isReachable: boolean }[]> {
  const receivesSos = sql`${buildRecipientCondition(sql.lit("sos"), now)} AND NOT sessions.is_push_denied`;
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(sql<boolean>`EXISTS (SELECT FROM sessions WHERE user_id = users.id AND ${receivesSos})`.as("isReachable"))
    .where("deviceId", "=", deviceId)
    .execute();
}

export async function getSafetyCheck(
  { db, clock, pushSender }: ServerContext,
  session: Session,
  deviceId: string,
): Promise<SafetyCheck> {
  const now = clock.getNow();
  const device = await getDevice(db, session.userId, now, deviceId);
  const members = await listMemberReachability(db, deviceId, now);
  return {
    batteryHoursRemaining: estimateBatteryHours(await listBatteryReadings(db, deviceId, now), now),
    sosContactsState: await getSosContactsState(db, device, now),
    memberCount: members.length,
    reachableMemberCount: pushSender ? members.filter((member) => member.isReachable).length : 0,
    hasPushToken: await hasPushToken(db, session.id),
  };
}
