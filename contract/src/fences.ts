import { z } from "zod";
import { MAX_FENCE_RADIUS_M, MIN_FENCE_RADIUS_M } from "./limits";
import { idSchema, latitudeSchema, longitudeSchema, nameSchema } from "./primitives";

export const fenceSettingsSchema = z.strictObject({
  name: nameSchema,
  centerLat: latitudeSchema,
  centerLng: longitudeSchema,
  radiusM: z.int().min(MIN_FENCE_RADIUS_M).max(MAX_FENCE_RADIUS_M),
  alertsOn: z.boolean(),
  enterAlertsOn: z.boolean(),
});
export type FenceSettings = z.infer<typeof fenceSettingsSchema>;

export const fenceSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  ...fenceSettingsSchema.shape,
  lastInside: z.boolean(),
});
export type Fence = z.infer<typeof fenceSchema>;

export const fenceListSchema = z.object({ fences: z.array(fenceSchema) });
export type FenceList = z.infer<typeof fenceListSchema>;

/** A client-generated `id` makes the request idempotent. */
export const fenceCreationSchema = fenceSettingsSchema.extend({
  id: idSchema.optional(),
  enterAlertsOn: z.boolean().default(false),
});
export type FenceCreation = z.input<typeof fenceCreationSchema>;

export const fenceUpdateSchema = fenceSettingsSchema.partial();
export type FenceUpdate = z.infer<typeof fenceUpdateSchema>;
