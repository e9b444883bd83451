import type { Database } from "../database/connection";
import { buildNotifyQuery } from "../stream/publishChanges";
import type { BatchChanges } from "./batchChanges";
import { buildInsert, buildUpdate, executeWrites, type ColumnSource } from "./bulkSql";
import { ROLLUP_COLUMNS } from "./fixRollups";
import { listReportEvents } from "./listReportEvents";

export const FIX_COLUMNS: Record<string, ColumnSource<BatchChanges["fixes"][number]>> = {
  device_id: ["uuid", (row) => row.deviceId],
  ts: ["timeMs", (row) => row.fix.tsMs],
  lat: ["number", (row) => row.fix.lat],
  lng: ["number", (row) => row.fix.lng],
  accuracy_m: ["number", (row) => row.fix.accuracyM],
  speed_kmh: ["number", (row) => row.fix.speedKmh],
  source: ["text", (row) => row.fix.source],
};

/** Writes the fixes, rollups, readings, receipts and states of `changes`, and publishes the states, in one statement. */
export function writeReportData(transaction: Database, changes: BatchChanges): Promise<void> {
  return executeWrites(transaction, buildNotifyQuery(listReportEvents(changes)), [
    buildInsert("fixes", changes.fixes, FIX_COLUMNS),
    buildInsert("fix_rollups", changes.completedRollups, ROLLUP_COLUMNS),
    buildInsert("health_readings", changes.healthReadings, {
      device_id: ["uuid", (row) => row.deviceId],
      ts: ["timeMs", (row) => row.tsMs],
      kind: ["text", (row) => row.kind],
      value: ["number", (row) => row.value],
    }),
    buildInsert("battery_readings", changes.batteryReadings, {
      device_id: ["uuid", (row) => row.deviceId],
      ts: ["timeMs", (row) => row.tsMs],
      battery_pct: ["number", (row) => row.batteryPct],
    }),
    buildInsert("alarm_receipts", changes.alarmReceipts, {
      device_id: ["uuid", (row) => row.deviceId],
      alarm: ["text", (row) => row.alarm],
      reported_ts_ms: ["number", (row) => row.reportedTsMs],
      received_at: ["timeMs", (row) => row.receivedAtMs],
    }),
    buildUpdate("device_states", [...changes.changedDevices], {
      device_id: ["uuid", (device) => device.id],
      last_seen_at: ["timeMs", (device) => device.lastSeenAtMs],
      fix_ts: ["timeMs", (device) => device.lastFix?.tsMs],
      fix_lat: ["number", (device) => device.lastFix?.lat],
      fix_lng: ["number", (device) => device.lastFix?.lng],
      fix_accuracy_m: ["number", (device) => device.lastFix?.accuracyM],
      fix_speed_kmh: ["number", (device) => device.lastFix?.speedKmh],
      fix_source: ["text", (device) => device.lastFix?.source],
      usable_fix_ts: ["timeMs", (device) => device.usableFix?.tsMs],
      usable_fix_lat: ["number", (device) => device.usableFix?.lat],
      usable_fix_lng: ["number", (device) => device.usableFix?.lng],
      usable_fix_accuracy_m: ["number", (device) => device.usableFix?.accuracyM],
      battery_ts: ["timeMs", (device) => device.batteryTsMs],
      battery_pct: ["number", (device) => device.batteryPct],
      firmware_ts: ["timeMs", (device) => device.firmwareTsMs],
      firmware: ["text", (device) => device.firmware],
      is_low_battery_armed: ["bool", (device) => device.isLowBatteryArmed],
      is_report_timeout_armed: ["bool", (device) => device.isReportTimeoutArmed],
    }),
    buildUpdate("fences", [...changes.changedFences.keys()], {
      id: ["uuid", (fence) => fence.id],
      last_inside: ["bool", (fence) => fence.lastInside],
      is_enter_armed: ["bool", (fence) => fence.isEnterArmed],
    }),
  ]);
}
