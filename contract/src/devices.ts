import { z } from "zod";
import { deviceStatusSchema } from "./deviceStatus";
import { fixSchema } from "./fixes";
import { MAX_LOW_BATTERY_PCT, MAX_SOS_CONTACTS, MIN_LOW_BATTERY_PCT } from "./limits";
import { idSchema, imeiSchema, nameSchema, phoneNumberSchema, timestampSchema } from "./primitives";
import { roleSchema } from "./roles";

export const deviceSchema = z.object({
  id: idSchema,
  /** Present for the owner only: the IMEI is sufficient to claim a removed tracker. */
  imei: z.string().optional(),
  name: z.string(),
  simNumber: z.string(),
  /** Path relative to the API base URL. Changes with each upload and requires the session token. */
  photoUrl: z.string().nullable(),
  ownerId: idSchema,
  voicePlan: z.boolean(),
  updateIntervalSec: z.int(),
  lowBatteryPct: z.int(),
  sosContacts: z.array(z.string()),
  status: deviceStatusSchema,
  lastFixId: z.string().nullable(),
  lastFix: fixSchema.nullable(),
  lastSeenAt: timestampSchema.nullable(),
  batteryPct: z.int().nullable(),
  firmware: z.string().nullable(),
  role: roleSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceListSchema = z.object({ devices: z.array(deviceSchema), serverTime: timestampSchema });
export type DeviceList = z.infer<typeof deviceListSchema>;

export const deviceClaimSchema = z.strictObject({
  imei: imeiSchema,
  name: nameSchema,
  simNumber: phoneNumberSchema,
  voicePlan: z.boolean().optional(),
});
export type DeviceClaim = z.infer<typeof deviceClaimSchema>;

export const deviceUpdateSchema = z
  .strictObject({
    name: nameSchema,
    simNumber: phoneNumberSchema,
    voicePlan: z.boolean(),
    lowBatteryPct: z.int().min(MIN_LOW_BATTERY_PCT).max(MAX_LOW_BATTERY_PCT),
    sosContacts: z.array(phoneNumberSchema).max(MAX_SOS_CONTACTS),
  })
  .partial();
export type DeviceUpdate = z.infer<typeof deviceUpdateSchema>;

/** Name of the multipart field of PUT /devices/:id/photo. */
export const PHOTO_FIELD_NAME = "photo";
