import type { CommandPayload, CommandRequest } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { publishCommands, serializeCommand } from "./commandEvents";
import { getExpiryCutoff } from "./failExpiredCommands";

export type NewCommand = CommandPayload & { deviceId: string };

/**
 * Stores `commands` as pending and supersedes the pending commands of the same device and kind.
 * The caller holds the devices' locks and passes at most one command per device and kind.
 */
export async function createCommands(
  transaction: Database,
  commands: NewCommand[],
  now: Date,
): Promise<CommandRequest[]> {
  if (commands.length === 0) return [];
  const deviceIds = commands.map((command) => command.deviceId);
  const kinds = commands.map((command) => command.kind);
  const supersededRows = await transaction
    .updateTable("commands")
    .set({
      state: "failed",
      failureReason: sql`CASE WHEN created_at <= ${getExpiryCutoff(now)} THEN 'timeout' ELSE 'superseded' END`,
    })
    .where("state", "=", "pending")
    .where(sql<boolean>`(device_id, kind) IN (SELECT * FROM unnest(${deviceIds}::uuid[], ${kinds}::text[]))`)
    .returningAll()
    .execute();
  const createdRows = await transaction
    .insertInto("commands")
    .values(
      commands.map(({ deviceId, kind, value }) => ({ deviceId, kind, value: JSON.stringify(value), createdAt: now })),
    )
    .returningAll()
    .execute();
  // In this order, a superseded command is never the newest one that a client knows.
  await publishCommands(transaction, [...createdRows, ...supersededRows]);
  return createdRows.map(serializeCommand);
}
