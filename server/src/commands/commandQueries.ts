import {
  COMMAND_TIMEOUT_FAILURE,
  hasCommandExpired,
  type CommandRequest,
  type GatewayCommand,
} from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { queryJsonRows } from "../ingest/bulkSql";
import { serializeCommand } from "./commandEvents";
import { getExpiryCutoff } from "./failExpiredCommands";

const MAX_LISTED_COMMANDS_PER_KIND = 10;

/** Returns the newest commands of each kind, newest first. An expired one is failed before failExpiredCommands runs. */
export async function listCommands(db: Database, deviceId: string, now: Date): Promise<CommandRequest[]> {
  const rankedCommands = db
    .selectFrom("commands")
    .selectAll()
    .select(sql<number>`row_number() OVER (PARTITION BY kind ORDER BY sequence_number DESC)`.as("rank"))
    .where("deviceId", "=", deviceId);
  const rows = await db
    .selectFrom(rankedCommands.as("rankedCommands"))
    .selectAll()
    .where("rank", "<=", MAX_LISTED_COMMANDS_PER_KIND)
    .orderBy("sequenceNumber", "desc")
    .execute();
  return rows
    .map(serializeCommand)
    .map((command) =>
      hasCommandExpired(command, now.getTime()) ? { ...command, ...COMMAND_TIMEOUT_FAILURE } : command,
    );
}

/** Returns the unexpired pending commands of all claimed trackers, oldest first. */
export function listPendingCommands(db: Database, now: Date): Promise<GatewayCommand[]> {
  return queryJsonRows(
    db,
    sql<GatewayCommand>`
      SELECT commands.id, imei, protocol_device_id AS "protocolDeviceId", kind, value
      FROM commands JOIN devices ON devices.id = device_id JOIN trackers USING (imei)
      WHERE state = 'pending' AND created_at > ${getExpiryCutoff(now)}
      ORDER BY sequence_number`,
  );
}
