import { z } from "zod";
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from "./primitives";

export const fixSourceSchema = z.enum(["gps", "wifi", "cell"]);
export type FixSource = z.infer<typeof fixSourceSchema>;

export const fixSchema = z.object({
  id: z.string(),
  deviceId: idSchema,
  ts: timestampSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number(),
  speedKmh: z.number().nullable(),
  source: fixSourceSchema,
});
export type Fix = z.infer<typeof fixSchema>;

/** Returns the API form of a stored fix. Its id is derived from its primary key. */
export function createFix(deviceId: string, ts: Date, values: Omit<Fix, "id" | "deviceId" | "ts">): Fix {
  const { lat, lng, accuracyM, speedKmh, source } = values;
  return { id: `${deviceId}_${ts.getTime()}`, deviceId, ts: ts.toISOString(), lat, lng, accuracyM, speedKmh, source };
}
