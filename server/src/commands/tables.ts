import type { CommandRequest } from "@hereabouts/contract";
import type { ColumnType, Generated, GeneratedAlways } from "kysely";

export interface CommandTables {
  commands: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<string>;
    deviceId: string;
    kind: CommandRequest["kind"];
    value: ColumnType<CommandRequest["value"], string, never>;
    state: Generated<CommandRequest["state"]>;
    failureReason: CommandRequest["failureReason"];
    createdAt: Date;
  };
}
