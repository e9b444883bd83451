import { z } from "zod";

/** Roles in ascending order of privilege. */
export const ROLES = ["viewer", "manager", "owner"] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const assignableRoleSchema = roleSchema.exclude(["owner"]);
export type AssignableRole = z.infer<typeof assignableRoleSchema>;

export function hasRole(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}
