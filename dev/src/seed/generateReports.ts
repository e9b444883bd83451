import { HOUR_MS, MINUTE_MS, SECOND_MS, type Report } from "@hereabouts/contract";
import { randomLcg } from "d3-random";
import { startOfDay, subDays } from "date-fns";
import {
  DISCHARGE_PCT_PER_HOUR,
  measureFix,
  measureHeartRate,
  STEP_LENGTH_M,
  type RandomSource,
} from "../fleet/sensors";
import type { StreetNetwork } from "../streets/StreetNetwork";
import type { SeedDevice } from "./devices";
import { generateMovement, type MovementSample, type SeedRange } from "./generateMovement";

export type DatedReport = Report & { ts: string };

/** Returns its fields of the report for each sample, called in time order. `elapsedMs` is the time since the last. */
type Sensor = (sample: MovementSample, elapsedMs: number) => Report;

const CHARGE_PCT_PER_HOUR = 50;
const CHARGE_DURATION_HOURS = 2;
const LATE_CHARGE_DELAY_HOURS = 14;
const ALARM_HOUR = 11;
const HEALTH_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_INDOOR_STEPS_PER_HOUR = 220;
const SLEEP_HEART_RATE_DROP = 8;

function getDayStartMs(endMs: number, ageDays: number): number {
  return startOfDay(subDays(endMs, ageDays)).getTime();
}

function createBatterySensor({ chargeStartHour, lateChargeAgeDays }: SeedDevice, endMs: number): Sensor {
  const lateChargeDayMs = lateChargeAgeDays === undefined ? undefined : getDayStartMs(endMs, lateChargeAgeDays);
  let batteryPct = 100;
  return ({ timeMs }, elapsedMs) => {
    const delayHours = startOfDay(timeMs).getTime() === lateChargeDayMs ? LATE_CHARGE_DELAY_HOURS : 0;
    const chargedHours = new Date(timeMs).getHours() - chargeStartHour - delayHours;
    const isCharging = chargedHours >= 0 && chargedHours < CHARGE_DURATION_HOURS;
    const pctPerHour = isCharging ? CHARGE_PCT_PER_HOUR : -DISCHARGE_PCT_PER_HOUR;
    batteryPct = Math.min(100, batteryPct + (pctPerHour * elapsedMs) / HOUR_MS);
    return { batteryPct: Math.round(batteryPct) };
  };
}

function createHealthSensor({ protocol, restingHeartRate }: SeedDevice, getRandom: RandomSource): Sensor {
  let stepCount = 0;
  let reportedStepCount = 0;
  let lastReadingTimeMs = -Infinity;
  let previousSpeedMps = 0;
  return ({ timeMs, speedMps }, elapsedMs) => {
    const hour = new Date(timeMs).getHours();
    const isAsleep = hour < 7 || hour >= 22;
    stepCount += (previousSpeedMps * elapsedMs) / SECOND_MS / STEP_LENGTH_M;
    if (!isAsleep) stepCount += (MAX_INDOOR_STEPS_PER_HOUR * getRandom() * elapsedMs) / HOUR_MS;
    previousSpeedMps = speedMps;
    if (timeMs - lastReadingTimeMs < HEALTH_INTERVAL_MS) return {};
    lastReadingTimeMs = timeMs;
    const stepDelta = Math.floor(stepCount) - reportedStepCount;
    reportedStepCount += stepDelta;
    return {
      heartRate: measureHeartRate(restingHeartRate - (isAsleep ? SLEEP_HEART_RATE_DROP : 0), speedMps > 0, getRandom),
      ...(protocol === "watch" ? { cumulativeStepCount: reportedStepCount } : { stepDelta }),
    };
  };
}

function createAlarmSensor({ pastAlarm }: SeedDevice, endMs: number): Sensor {
  if (!pastAlarm) return () => ({});
  const alarmTimeMs = getDayStartMs(endMs, pastAlarm.ageDays) + ALARM_HOUR * HOUR_MS;
  return ({ timeMs }, elapsedMs) =>
    timeMs - elapsedMs < alarmTimeMs && alarmTimeMs <= timeMs ? { alarms: [pastAlarm.type] } : {};
}

/** Returns the reports of `device` within `range`, in time order. Equal arguments give equal reports. */
export function generateReports(device: SeedDevice, streets: StreetNetwork, range: SeedRange): DatedReport[] {
  const { imei } = device;
  const getRandom = randomLcg(Number(imei.slice(-8)));
  const sensors = [
    createBatterySensor(device, range.endMs),
    createHealthSensor(device, getRandom),
    createAlarmSensor(device, range.endMs),
  ];
  return generateMovement(device, streets, range, getRandom).map((sample, index, samples) => {
    const elapsedMs = sample.timeMs - (samples[index - 1] ?? sample).timeMs;
    const ts = new Date(sample.timeMs).toISOString();
    const report: DatedReport = {
      imei,
      ts,
      receivedAt: ts,
      fix: measureFix(sample.position, sample.speedMps, getRandom),
    };
    for (const readSensor of sensors) Object.assign(report, readSensor(sample, elapsedMs));
    return report;
  });
}
