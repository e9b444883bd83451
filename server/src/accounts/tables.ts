import type { AlertType, PushToken } from "@hereabouts/contract";
import type { Generated } from "kysely";

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    mutedAlertTypes: Generated<AlertType[]>;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: Buffer;
    userId: string;
    expiresAt: Date;
    pushToken: string | null;
    pushPlatform: PushToken["platform"] | null;
    isPushDenied: Generated<boolean>;
  };
  resetCodes: { userId: string; codeHash: Buffer; attemptCount: number; expiresAt: Date };
}
