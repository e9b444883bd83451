import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/connection";

type SqlFragment = RawBuilder<unknown>;

/** A device's first counter value above this limit is a lifetime total, and only serves as a baseline. */
const MAX_FIRST_STEP_COUNT = 50_000;

/** Selects ts and value of the newest cumulativeStepCount before `time`, even if the purge has removed its reading. */
function selectPreviousReading(deviceId: SqlFragment, time: SqlFragment): SqlFragment {
  return sql`
    (SELECT ts, value FROM health_readings
      WHERE device_id = ${deviceId} AND kind = 'cumulativeStepCount' AND ts < ${time} ORDER BY ts DESC LIMIT 1)
    UNION ALL (SELECT ts, value FROM step_baselines WHERE device_id = ${deviceId})
    ORDER BY ts DESC LIMIT 1`;
}

/** Selects the sum of the counter's increases from `from` to `to`, or null without readings. A drop is a reset to 0. */
export function selectCounterSteps(deviceId: string, from: SqlFragment, to: SqlFragment): SqlFragment {
  return sql`
    SELECT sum(CASE
      WHEN previous_value IS NULL AND value > ${MAX_FIRST_STEP_COUNT} THEN 0
      WHEN value >= previous_value THEN value - previous_value
      ELSE value END)
    FROM (
      SELECT value, lag(value, 1, (
        SELECT value FROM (${selectPreviousReading(sql.val(deviceId), from)}) AS previous_reading
      )) OVER (ORDER BY ts) AS previous_value
      FROM health_readings WHERE device_id = ${deviceId} AND kind = 'cumulativeStepCount' AND ts BETWEEN ${from} AND ${to}
    ) AS readings`;
}

/** Saves each device's last counter value before `cutoff`, so that the next one does not count as its first. */
export async function saveStepBaselines(db: Database, cutoff: Date): Promise<void> {
  await sql`
    INSERT INTO step_baselines (device_id, ts, value)
    SELECT devices.id, ts, value
    FROM devices, LATERAL (${selectPreviousReading(sql`devices.id`, sql.val(cutoff))}) AS previous_reading
    WHERE removed_at IS NULL
    ON CONFLICT (device_id) DO UPDATE SET ts = excluded.ts, value = excluded.value`.execute(db);
}
