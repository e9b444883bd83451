import type { CommandResult } from "@hereabouts/contract";
import type { Database } from "../database/connection";
import { lockDevices } from "../devices/deviceLock";
import { createNotFoundError } from "../http/ApiError";
import { publishChanges } from "../stream/publishChanges";
import { publishCommands, serializeCommand, type CommandRow } from "./commandEvents";

async function rejectCommand(transaction: Database, { id }: CommandRow): Promise<void> {
  const rows = await transaction
    .updateTable("commands")
    .set({ state: "failed", failureReason: "rejected" })
    .where("id", "=", id)
    .where("state", "=", "pending")
    .returningAll()
    .execute();
  await publishCommands(transaction, rows);
}

/** Also applies a failed command, since the tracker now has its value, unless it or a newer one is already applied. */
async function applyCommand(transaction: Database, { id, deviceId, kind, sequenceNumber }: CommandRow): Promise<void> {
  const appliedCommands = transaction
    .selectFrom("commands")
    .select("id")
    .where(({ and }) => and({ deviceId, kind, state: "applied" }))
    .where("sequenceNumber", ">=", sequenceNumber);
  const row = await transaction
    .updateTable("commands")
    .set({ state: "applied", failureReason: null })
    .where("id", "=", id)
    .where(({ not, exists }) => not(exists(appliedCommands)))
    .returningAll()
    .executeTakeFirst();
  if (!row) return;
  const command = serializeCommand(row);
  if (command.kind === "setInterval") {
    await transaction
      .updateTable("devices")
      .set({ updateIntervalSec: command.value })
      .where("id", "=", deviceId)
      .execute();
    await publishChanges(transaction, [{ type: "deviceChanged", deviceId }]);
  }
  await publishCommands(transaction, [row]);
}

/** Records the tracker's response to `commandId`. Repeating it changes nothing. */
export async function recordCommandResult(
  transaction: Database,
  commandId: string,
  { state }: CommandResult,
): Promise<void> {
  const command = await transaction
    .selectFrom("commands")
    .selectAll()
    .where("id", "=", commandId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await lockDevices(transaction, [command.deviceId]);
  await (state === "applied" ? applyCommand : rejectCommand)(transaction, command);
}
