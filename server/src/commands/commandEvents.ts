import type { CommandRequest } from "@hereabouts/contract";
import type { Selectable } from "kysely";
import type { Database } from "../database/connection";
import { publishChanges } from "../stream/publishChanges";
import type { CommandTables } from "./tables";

export type CommandRow = Selectable<CommandTables["commands"]>;

export function serializeCommand({
  id,
  deviceId,
  kind,
  value,
  state,
  failureReason,
  createdAt,
}: CommandRow): CommandRequest {
  return { id, deviceId, kind, value, state, failureReason, createdAt: createdAt.toISOString() } as CommandRequest;
}

export function publishCommands(db: Database, rows: CommandRow[]): Promise<void> {
  return publishChanges(
    db,
    rows.map((row) => ({
      type: "event",
      deviceId: row.deviceId,
      event: { type: "command", command: serializeCommand(row) },
    })),
  );
}
