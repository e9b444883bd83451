import type { Role } from "@hereabouts/contract";

export const DEV_PASSWORD = "hereabouts";
export const DEV_EMAILS: Record<Role, string> = {
  owner: "owner@example.com",
  manager: "manager@example.com",
  viewer: "viewer@example.com",
};
