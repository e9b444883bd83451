import { z } from "zod";
import { emailSchema, idSchema, timestampSchema } from "./primitives";
import { assignableRoleSchema, roleSchema } from "./roles";

export const memberSchema = z.object({
  deviceId: idSchema,
  userId: idSchema,
  email: z.string(),
  role: roleSchema,
  createdAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberListSchema = z.object({ members: z.array(memberSchema) });
export type MemberList = z.infer<typeof memberListSchema>;

export const memberUpdateSchema = z.strictObject({ role: assignableRoleSchema });

export const inviteSchema = z.object({
  code: z.string(),
  deviceId: idSchema,
  email: z.string(),
  role: assignableRoleSchema,
  expiresAt: timestampSchema,
  state: z.enum(["open", "used", "revoked", "expired"]),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteListSchema = z.object({ invites: z.array(inviteSchema) });
export type InviteList = z.infer<typeof inviteListSchema>;

export const inviteCreationSchema = z.strictObject({ email: emailSchema, role: assignableRoleSchema });
export type InviteCreation = z.infer<typeof inviteCreationSchema>;
