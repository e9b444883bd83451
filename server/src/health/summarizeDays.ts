import type { HealthDay } from "@hereabouts/contract";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import type { CalendarDay } from "./calendarDays";
import { selectCounterSteps } from "./stepCounter";

export async function summarizeDays(db: Database, deviceId: string, days: CalendarDay[]): Promise<HealthDay[]> {
  const [from, to] = [sql`day."from"`, sql`day."to"`];
  const readingsOfDay = sql`health_readings WHERE device_id = ${deviceId} AND ts BETWEEN ${from} AND ${to}`;
  const { rows } = await sql<HealthDay>`
    SELECT day.date, (
      SELECT sum(steps) FROM (
        SELECT sum(value) FROM ${readingsOfDay} AND kind = 'stepDelta'
        UNION ALL ${selectCounterSteps(deviceId, from, to)}
      ) AS totals (steps)
    ) AS steps, (
      SELECT json_build_object('min', min(value), 'average', round(avg(value)), 'max', max(value))
      FROM ${readingsOfDay} AND kind = 'heartRate' HAVING count(*) > 0
    ) AS heart_rate
    FROM json_to_recordset(${JSON.stringify(days)}) AS day (date text, "from" timestamptz, "to" timestamptz)
    ORDER BY day.date`.execute(db);
  return rows;
}
