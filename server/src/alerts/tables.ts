import type { AlertType } from "@hereabouts/contract";
import type { Generated, GeneratedAlways } from "kysely";

export interface AlertTables {
  alerts: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<string>;
    deviceId: string;
    type: AlertType;
    ts: Date;
    receivedAt: Date;
    lat: number | null;
    lng: number | null;
    accuracyM: number | null;
    positionTs: Date | null;
    fenceId: string | null;
    fenceName: string | null;
    batteryPct: number | null;
    lastSeenAt: Date | null;
    ackBy: string | null;
    ackAt: Date | null;
    createdAt: Generated<Date>;
    nextRepeatAt: Date | null;
  };
  uptimePeriods: { id: string; startedAt: Date; endedAt: Date };
}
