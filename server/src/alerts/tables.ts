import type { AlertType } from "@hereabouts/contract";
import type { Generated } from "kysely";

export interface AlertTables {
  alerts: {
    id: Generated<string>;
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
  };
}
