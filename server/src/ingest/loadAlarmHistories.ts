import { sql } from "kysely";
import type { Database } from "../database/connection";
import { queryJsonRows, selectEpochMs, buildInputTable } from "./bulkSql";
import type { DeviceSnapshot } from "./deviceSnapshots";
import { getSosEndedWindow, type AlarmHistory } from "./evaluateAlarm";
import type { ParsedReport } from "./parseReport";

/** Returns, by device id, the stored alarms that can affect the alarms in `reportsByDevice`. */
export async function loadAlarmHistories(
  transaction: Database,
  reportsByDevice: Map<DeviceSnapshot, ParsedReport[]>,
): Promise<Map<string, AlarmHistory>> {
  const alarmReports: (ParsedReport & { deviceId: string })[] = [];
  for (const [device, reports] of reportsByDevice) {
    for (const report of reports) if (report.alarms.length > 0) alarmReports.push({ ...report, deviceId: device.id });
  }
  if (alarmReports.length === 0) return new Map();
  const input = buildInputTable(alarmReports, {
    id: ["uuid", (report) => report.deviceId],
    window_start: ["timeMs", (report) => getSosEndedWindow(report.time).startMs],
    window_end: ["timeMs", (report) => getSosEndedWindow(report.time).endMs],
    reported_ts_ms: ["number", (report) => report.time.reportedTsMs],
  });
  const rows = await queryJsonRows(
    transaction,
    sql<AlarmHistory & { id: string }>`
      SELECT id,
        ARRAY(
          SELECT json_build_object('alarm', alarm, 'reportedTsMs', reported_ts_ms, 'receivedAtMs', ${selectEpochMs("received_at")})
          FROM alarm_receipts WHERE device_id = device.id AND array_position(reported_times_ms, reported_ts_ms) > 0
        ) AS receipts,
        ARRAY(
          SELECT ${selectEpochMs("ts")} FROM alerts
          WHERE device_id = device.id AND type = 'sos' AND ts BETWEEN window_start AND window_end
        ) AS "sosTimesMs"
      FROM (
        SELECT id, min(window_start) AS window_start, max(window_end) AS window_end, array_agg(reported_ts_ms) AS reported_times_ms
        FROM ${input} GROUP BY id
      ) AS device`,
  );
  return new Map(rows.map(({ id, ...history }) => [id, history]));
}
