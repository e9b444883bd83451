import { z } from "zod";
import { fixSchema } from "./fixes";
import { MAX_HISTORY_FIXES } from "./limits";
import { timestampSchema } from "./primitives";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "./time";

const MIN_GAP_MS = 5 * MINUTE_MS;
const MIN_GAP_INTERVAL_COUNT = 3;

/** Tells whether `durationMs` between two consecutive fixes is a gap in the data. */
export function isGapDuration(durationMs: number, updateIntervalSec: number): boolean {
  return durationMs > Math.max(MIN_GAP_MS, MIN_GAP_INTERVAL_COUNT * updateIntervalSec * SECOND_MS);
}

const rangeBoundSchema = z
  .string()
  // An unencoded + in a query arrives as a space, strftime's %z has no colon, and java.time omits zero seconds.
  .overwrite((text) =>
    text
      .replace(/ (?=\d\d:?\d\d$)/, "+")
      .replace(/([+-]\d\d)(\d\d)$/, "$1:$2")
      .replace(/T\d\d:\d\d(?!:)/, "$&:00"),
  )
  .check(z.iso.datetime({ offset: true, error: "must be a date, a time and an offset, such as 2027-01-05T00:00:00Z" }));

export const historyRangeSchema = z
  .object({ from: rangeBoundSchema, to: rangeBoundSchema })
  .refine(({ from, to }) => !(Date.parse(from) > Date.parse(to)), { path: ["from"], error: "must not be after to" });
export type TimeRange = z.infer<typeof historyRangeSchema>;

const segmentRange = { from: timestampSchema, to: timestampSchema };

export const fixHistoryQuerySchema = historyRangeSchema.safeExtend({
  /** Defaults to MAX_HISTORY_FIXES. */
  maxFixCount: z.coerce.number().int().min(2).max(MAX_HISTORY_FIXES).optional(),
});

export const fixHistorySchema = z.object({
  fixes: z.array(fixSchema),
  isSimplified: z.boolean(),
  /** The periods without data, oldest first. `from` and `to` are the `ts` of two adjacent elements of `fixes`. */
  gaps: z.array(z.object(segmentRange)),
});
export type FixHistory = z.infer<typeof fixHistorySchema>;

/** Longest range of GET /devices/:id/timeline: one calendar day that includes a clock change. */
export const MAX_TIMELINE_RANGE_MS = 25 * HOUR_MS;

export const timelineQuerySchema = historyRangeSchema.refine(
  ({ from, to }) => !(Date.parse(to) - Date.parse(from) > MAX_TIMELINE_RANGE_MS),
  { path: ["to"], error: `must be at most ${MAX_TIMELINE_RANGE_MS / HOUR_MS} hours after from` },
);

export const timelineSegmentSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("stop"),
    ...segmentRange,
    lat: z.number(),
    lng: z.number(),
    fenceName: z.string().nullable(),
  }),
  z.object({ kind: z.literal("trip"), ...segmentRange, distanceM: z.number() }),
  z.object({ kind: z.literal("gap"), ...segmentRange }),
]);
export type TimelineSegment = z.infer<typeof timelineSegmentSchema>;

export const timelineSchema = z.object({ segments: z.array(timelineSegmentSchema) });
export type Timeline = z.infer<typeof timelineSchema>;

export const exportCreationSchema = historyRangeSchema.safeExtend({ format: z.enum(["gpx", "csv"]) });
export type ExportCreation = z.infer<typeof exportCreationSchema>;

export const exportLinkSchema = z.object({ downloadPath: z.string() });
export type ExportLink = z.infer<typeof exportLinkSchema>;
