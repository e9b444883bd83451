import { z } from "zod";

/** Response of GET /devices/:id/safety-check: the inputs that Device and Fence do not contain. */
export const safetyCheckSchema = z.object({
  /** Estimate from the recent discharge rate; null when there are too few battery readings. */
  batteryHoursRemaining: z.number().nullable(),
  /** Whether the tracker has confirmed the current sosContacts; "none" when the list is empty. */
  sosContactsState: z.enum(["none", "pending", "failed", "confirmed"]),
  memberCount: z.int(),
  /** Members with SOS alerts on and a phone that can show a push; 0 when the server has no push sender. */
  reachableMemberCount: z.int(),
  /** Whether the calling session has a push token. */
  hasPushToken: z.boolean(),
});
export type SafetyCheck = z.infer<typeof safetyCheckSchema>;
