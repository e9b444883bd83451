import { z } from "zod";
import { historyRangeSchema } from "./history";
import { idSchema, timestampSchema } from "./primitives";

export const healthReadingSchema = z.object({
  deviceId: idSchema,
  ts: timestampSchema,
  kind: z.enum(["steps", "heartRate"]),
  value: z.number(),
});
export type HealthReading = z.infer<typeof healthReadingSchema>;

/** A null value means that the day has no reading of that kind. */
export const healthDaySchema = z.object({
  date: z.iso.date(),
  steps: z.number().nullable(),
  heartRate: z.object({ min: z.number(), average: z.number(), max: z.number() }).nullable(),
});
export type HealthDay = z.infer<typeof healthDaySchema>;

export const healthQuerySchema = historyRangeSchema.safeExtend({ timeZone: z.string().min(1).max(64) });
export type HealthQuery = z.infer<typeof healthQuerySchema>;

export const healthSummarySchema = z.object({
  days: z.array(healthDaySchema),
  /** At most one reading per kind. For steps, `value` is the total of the calendar day that contains `ts`. */
  latestReadings: z.array(healthReadingSchema),
});
export type HealthSummary = z.infer<typeof healthSummarySchema>;
