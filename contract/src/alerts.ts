import { z } from "zod";
import { idSchema, timestampSchema } from "./primitives";

export const ALERT_TYPES = ["sos", "fall", "fenceExit", "fenceEnter", "reportTimeout", "lowBattery"] as const;
export const alertTypeSchema = z.enum(ALERT_TYPES);
export type AlertType = z.infer<typeof alertTypeSchema>;

/** Alerts of these types are pinned, repeated and shown full screen until acknowledged. */
export const EMERGENCY_ALERT_TYPES = ["sos", "fall"] as const satisfies AlertType[];
export type EmergencyAlertType = (typeof EMERGENCY_ALERT_TYPES)[number];

export const alertEventSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  deviceName: z.string(),
  type: alertTypeSchema,
  /** Time of the event. */
  ts: timestampSchema,
  /** Arrival time of the report; later than `ts` for a delayed alarm. */
  receivedAt: timestampSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  /** Time of the fix that supplied `lat` and `lng`. */
  positionTs: timestampSchema.nullable(),
  /** For reportTimeout: a fence that contained the device at its last usable fix, or null. */
  fenceId: idSchema.nullable(),
  fenceName: z.string().nullable(),
  batteryPct: z.int().nullable(),
  /** For reportTimeout: arrival time of the last report. */
  lastSeenAt: timestampSchema.nullable(),
  state: z.enum(["open", "acknowledged"]),
  /** Id of the acknowledging user; null while open, or after that account is deleted. */
  ackBy: idSchema.nullable(),
  ackByEmail: z.string().nullable(),
  ackAt: timestampSchema.nullable(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const alertQuerySchema = z.object({ cursor: z.string().max(200).optional(), deviceId: idSchema.optional() });

export const alertPageSchema = z.object({ alerts: z.array(alertEventSchema), nextCursor: z.string().nullable() });
export type AlertPage = z.infer<typeof alertPageSchema>;

export function isEmergencyType(type: string): type is EmergencyAlertType {
  return (EMERGENCY_ALERT_TYPES as readonly string[]).includes(type);
}

export function isPinnedAlert(alert: Pick<AlertEvent, "type" | "state">): boolean {
  return alert.state === "open" && isEmergencyType(alert.type);
}
