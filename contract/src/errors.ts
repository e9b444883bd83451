import { z } from "zod";

export const ERROR_STATUS_BY_CODE = {
  VALIDATION_FAILED: 400,
  RESET_CODE_INVALID: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  INSUFFICIENT_ROLE: 403,
  INVITE_EMAIL_MISMATCH: 403,
  NOT_FOUND: 404,
  TRACKER_NOT_FOUND: 404,
  INVITE_NOT_FOUND: 404,
  DEVICE_LIMIT_REACHED: 409,
  FENCE_LIMIT_REACHED: 409,
  MEMBER_LIMIT_REACHED: 409,
  INVITE_LIMIT_REACHED: 409,
  ALREADY_SHARED: 409,
  TRACKER_ALREADY_CLAIMED: 409,
  PROTOCOL_DEVICE_ID_CONFLICT: 409,
  EMAIL_ALREADY_REGISTERED: 409,
  PUSH_UNAVAILABLE: 409,
  INVITE_USED: 410,
  INVITE_REVOKED: 410,
  INVITE_EXPIRED: 410,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  UNAVAILABLE: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]),
  message: z.string(),
  /** Set for VALIDATION_FAILED. `field` is a dot-separated path. */
  fields: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  /** Set for RATE_LIMITED and UNAVAILABLE; equals the Retry-After header. */
  retryAfterSec: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
