import type { PushData } from "@hereabouts/contract";
import type { Generated } from "kysely";

export interface PushTables {
  pushDeliveries: {
    id: Generated<string>;
    sessionId: string;
    userId: string;
    type: PushData["type"];
    alertId: string | null;
    deviceId: string | null;
    isEmergency: boolean;
    attemptCount: Generated<number>;
    nextAttemptAt: Date;
    expiresAt: Date;
  };
}
