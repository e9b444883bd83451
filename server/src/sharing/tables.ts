import type { AssignableRole, Invite, Role } from "@hereabouts/contract";
import type { Generated } from "kysely";

export interface SharingTables {
  memberships: { deviceId: string; userId: string; role: Role; createdAt: Date };
  invites: {
    code: string;
    deviceId: string;
    email: string;
    role: AssignableRole;
    state: Generated<Exclude<Invite["state"], "expired">>;
    expiresAt: Date;
  };
}
