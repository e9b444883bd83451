import { z } from "zod";
import { alertTypeSchema } from "./alerts";
import { MAX_PASSWORD_LENGTH } from "./limits";
import { codeSchema, emailSchema, idSchema, passwordSchema, timestampSchema } from "./primitives";

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: timestampSchema,
  pushTokens: z.array(z.string()),
  alertPrefs: z.record(alertTypeSchema, z.boolean()),
  /** False when the server has no push sender. */
  isPushAvailable: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z.strictObject({ alertPrefs: z.partialRecord(alertTypeSchema, z.boolean()) });
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const registrationSchema = z.object({ email: emailSchema, password: passwordSchema });
export const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) });
export type Credentials = z.infer<typeof credentialsSchema>;

export const authResponseSchema = z.object({ token: z.string(), user: userSchema });
export type AuthResponse = z.infer<typeof authResponseSchema>;

export const resetCodeRequestSchema = z.object({ email: emailSchema });
export const passwordResetSchema = z.object({ email: emailSchema, code: codeSchema, password: passwordSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

/** Response of GET /me/deletion-summary. `affectedUserCount` counts the distinct other members of owned devices. */
export const deletionSummarySchema = z.object({ ownedDeviceCount: z.int(), affectedUserCount: z.int() });
export type DeletionSummary = z.infer<typeof deletionSummarySchema>;
