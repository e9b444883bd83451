import type { Role } from "@hereabouts/contract";

export interface SharingTables {
  memberships: { deviceId: string; userId: string; role: Role; createdAt: Date };
}
