import { z } from "zod";
import { commandPayloadSchema } from "./commands";
import { fixSourceSchema } from "./fixes";
import { idSchema, imeiSchema, timestampSchema } from "./primitives";

export const alarmSchema = z.enum(["sos", "sosEnded", "fall"]);
export type Alarm = z.infer<typeof alarmSchema>;

/** A well-formed report. The server validates each field separately and drops only the invalid ones. */
export const reportSchema = z
  .object({
    imei: z.string(),
    protocolDeviceId: z.string(),
    ts: timestampSchema,
    receivedAt: timestampSchema,
    fix: z.object({
      lat: z.number(),
      lng: z.number(),
      source: fixSourceSchema.optional(),
      accuracyM: z.number().optional(),
      speedKmh: z.number().optional(),
    }),
    batteryPct: z.number(),
    cumulativeStepCount: z.number(),
    stepDelta: z.number(),
    heartRate: z.number(),
    alarms: z.array(alarmSchema),
    firmware: z.string(),
  })
  .partial();
export type Report = z.infer<typeof reportSchema>;

export const rejectionCodeSchema = z.enum(["VALIDATION_FAILED", "TRACKER_NOT_FOUND", "TRACKER_NOT_CLAIMED"]);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

export const ingestResultSchema = z.object({
  acceptedCount: z.int(),
  rejectedReports: z.array(z.object({ index: z.int(), code: rejectionCodeSchema })),
});
export type IngestResult = z.infer<typeof ingestResultSchema>;

export const trackerParamsSchema = z.object({ imei: imeiSchema });

export const trackerRegistrationSchema = z.strictObject({
  voicePlan: z.boolean().optional(),
  protocolDeviceId: z
    .string()
    .regex(/^\d{1,20}$/, "must have 1 to 20 digits")
    .optional(),
});
export type TrackerRegistration = z.infer<typeof trackerRegistrationSchema>;

export const trackerSchema = z.object({
  imei: z.string(),
  protocolDeviceId: z.string(),
  voicePlan: z.boolean(),
  isClaimed: z.boolean(),
});
export type Tracker = z.infer<typeof trackerSchema>;

export const trackerListSchema = z.object({ trackers: z.array(trackerSchema) });

const commandAddressShape = { id: idSchema, imei: z.string(), protocolDeviceId: z.string() };
const [intervalPayloadSchema, contactsPayloadSchema, fixRequestPayloadSchema] = commandPayloadSchema.options satisfies {
  length: 3;
};
/** An intersection would parse several times slower, and a gateway polls a whole fleet's commands every second. */
export const gatewayCommandSchema = z.discriminatedUnion("kind", [
  intervalPayloadSchema.extend(commandAddressShape),
  contactsPayloadSchema.extend(commandAddressShape),
  fixRequestPayloadSchema.extend(commandAddressShape),
]);
export type GatewayCommand = z.infer<typeof gatewayCommandSchema>;

export const gatewayCommandListSchema = z.object({ commands: z.array(gatewayCommandSchema) });
export type GatewayCommandList = z.infer<typeof gatewayCommandListSchema>;

export const commandResultSchema = z.object({ state: z.enum(["applied", "failed"]) });
export type CommandResult = z.infer<typeof commandResultSchema>;

/** Returns the 10-digit id that a watch derives from `imei`. */
export function getDefaultProtocolDeviceId(imei: string): string {
  return imei.slice(4, 14);
}
