import { DAY_MS, type HealthReading, type HealthSummary } from "@hereabouts/contract";
import type { Zone } from "luxon";
import type { Database } from "../database/connection";
import type { Tables } from "../database/tables";
import { getRetentionCutoff, type DateRange } from "../retention/retentionPeriod";
import { splitIntoCalendarDays } from "./calendarDays";
import { summarizeDays } from "./summarizeDays";

type StoredReading = Tables["healthReadings"];

async function getLatestReadings(db: Database, deviceId: string, zone: Zone, cutoff: Date): Promise<HealthReading[]> {
  const findLatest = (kind: StoredReading["kind"]): Promise<StoredReading | undefined> =>
    db
      .selectFrom("healthReadings")
      .selectAll()
      .where("deviceId", "=", deviceId)
      .where("kind", "=", kind)
      .where("ts", ">=", cutoff)
      .orderBy("ts", "desc")
      .limit(1)
      .executeTakeFirst();
  const [heartRate, delta, counter] = await Promise.all([
    findLatest("heartRate"),
    findLatest("stepDelta"),
    findLatest("cumulativeStepCount"),
  ]);
  const readings: HealthReading[] = [];
  const ts = (delta && counter && delta.ts > counter.ts ? delta : (counter ?? delta))?.ts;
  if (ts) {
    const from = new Date(Math.max(cutoff.getTime(), ts.getTime() - 2 * DAY_MS));
    const [day] = await summarizeDays(db, deviceId, splitIntoCalendarDays({ from, to: ts }, zone).slice(-1));
    readings.push({ deviceId, ts: ts.toISOString(), kind: "steps", value: day?.steps ?? 0 });
  }
  if (heartRate) readings.push({ deviceId, ts: heartRate.ts.toISOString(), kind: "heartRate", value: heartRate.value });
  return readings;
}

/** Lists every date of `range`. latestReadings does not depend on `range`. */
export async function getHealthSummary(
  db: Database,
  deviceId: string,
  range: DateRange,
  zone: Zone,
  now: Date,
): Promise<HealthSummary> {
  const [days, latestReadings] = await Promise.all([
    summarizeDays(db, deviceId, splitIntoCalendarDays(range, zone)),
    getLatestReadings(db, deviceId, zone, getRetentionCutoff(now)),
  ]);
  return { days, latestReadings };
}
