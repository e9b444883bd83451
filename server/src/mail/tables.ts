import type { Generated } from "kysely";

export interface MailTables {
  queuedMails: {
    id: Generated<string>;
    kind: "passwordReset" | "accessEnded";
    recipient: string;
    deviceName: string | null;
    attemptCount: Generated<number>;
    nextAttemptAt: Date;
    expiresAt: Date;
  };
}
