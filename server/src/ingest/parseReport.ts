import {
  alarmSchema,
  fixSourceSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
  type Alarm,
  type FixSource,
} from "@hereabouts/contract";
import { z } from "zod";
import type { TimedFix } from "./fixRollups";
import { resolveReportTime, type ReportTime } from "./resolveReportTime";

/** A report whose values all fit their columns. A missing or invalid part is undefined. */
export interface ParsedReport {
  /** The IMEI, or PROTOCOL_KEY_PREFIX followed by the protocolDeviceId. */
  trackerKey: string;
  time: ReportTime;
  alarms: Alarm[];
  fix?: Omit<TimedFix, "tsMs">;
  batteryPct?: number;
  cumulativeStepCount?: number;
  stepDelta?: number;
  heartRate?: number;
  firmware?: string;
}

export const PROTOCOL_KEY_PREFIX = "#";

const DEFAULT_ACCURACY_M: Record<FixSource, number> = { gps: 30, wifi: 100, cell: 1000 };
const MAX_ACCURACY_M = 100_000;
const MAX_SPEED_KMH = 2000;
const MAX_STEP_COUNT = 2 ** 32 - 1;
const MAX_HEART_RATE = 300;

function dropIfInvalid<Output>(schema: z.ZodType<Output>): z.ZodType<Output | undefined> {
  return schema.optional().catch(undefined);
}

const reportPartsSchema = z.compile(
  z.object({
    imei: dropIfInvalid(z.string().regex(/^\d{15}$/)),
    protocolDeviceId: dropIfInvalid(z.string().regex(/^\d{1,20}$/)),
    ts: dropIfInvalid(timestampSchema),
    receivedAt: dropIfInvalid(timestampSchema),
    fix: dropIfInvalid(
      z.object({
        lat: latitudeSchema,
        lng: longitudeSchema,
        source: fixSourceSchema.nullish(),
        accuracyM: dropIfInvalid(z.number().min(0)),
        speedKmh: dropIfInvalid(z.number().min(0).max(MAX_SPEED_KMH)),
      }),
    ),
    batteryPct: dropIfInvalid(z.number().min(0).max(100)),
    cumulativeStepCount: dropIfInvalid(z.int().min(0).max(MAX_STEP_COUNT)),
    stepDelta: dropIfInvalid(z.int().min(0).max(MAX_STEP_COUNT)),
    heartRate: dropIfInvalid(z.number().min(1).max(MAX_HEART_RATE)),
    alarms: dropIfInvalid(z.array(z.unknown())),
    firmware: dropIfInvalid(z.string().regex(/^[^\p{Cc}\p{Cs}]{1,100}$/u)),
  }),
);

/** Rounds to the precision that a real column returns unchanged. This also prevents underflow in that column. */
export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function normalizeFix(fix: z.infer<typeof reportPartsSchema>["fix"]): ParsedReport["fix"] {
  if (!fix || (fix.lat === 0 && fix.lng === 0)) return undefined;
  const source = fix.source ?? "gps";
  const accuracyM = roundToHundredths(Math.min(fix.accuracyM ?? 0, MAX_ACCURACY_M)) || DEFAULT_ACCURACY_M[source];
  const speedKmh = fix.speedKmh === undefined ? null : roundToHundredths(fix.speedKmh);
  return { lat: fix.lat, lng: fix.lng, accuracyM, speedKmh, source };
}

/** Validates each part of `input` separately. Returns null only if `input` names no tracker. */
export function parseReport(input: unknown, nowMs: number): ParsedReport | null {
  const { data: parts } = reportPartsSchema.safeParse(input);
  const trackerKey = parts?.imei ?? (parts?.protocolDeviceId && PROTOCOL_KEY_PREFIX + parts.protocolDeviceId);
  if (!parts || !trackerKey) return null;
  const { ts, receivedAt } = parts;
  const time = resolveReportTime(ts ? Date.parse(ts) : null, receivedAt ? Date.parse(receivedAt) : null, nowMs);
  const alarms = alarmSchema.options.filter((alarm) => parts.alarms?.includes(alarm));
  if (time.isImplausible) return { trackerKey, time, alarms };
  return {
    trackerKey,
    time,
    alarms,
    fix: normalizeFix(parts.fix),
    batteryPct: parts.batteryPct && Math.round(parts.batteryPct),
    cumulativeStepCount: parts.cumulativeStepCount,
    stepDelta: parts.stepDelta,
    heartRate: parts.heartRate,
    firmware: parts.firmware,
  };
}
