import type { Database } from "../database/connection";
import type { BatchChanges } from "./batchChanges";
import { buildInsert, buildUpdate, executeWrites } from "./bulkSql";

/** Writes the fixes, readings, alarm receipts, device states and fence states of `changes` in one statement. */
export function writeReportData(transaction: Database, changes: BatchChanges): Promise<void> {
  return executeWrites(transaction, [
    buildInsert("fixes", changes.fixes, {
      device_id: ["uuid", (row) => row.deviceId],
      ts: ["timestamptz", (row) => row.fix.tsMs],
      lat: ["float8", (row) => row.fix.lat],
      lng: ["float8", (row) => row.fix.lng],
      accuracy_m: ["real", (row) => row.fix.accuracyM],
      speed_kmh: ["real", (row) => row.fix.speedKmh],
      source: ["text", (row) => row.fix.source],
    }),
    buildInsert("health_readings", changes.healthReadings, {
      device_id: ["uuid", (row) => row.deviceId],
      ts: ["timestamptz", (row) => row.tsMs],
      kind: ["text", (row) => row.kind],
      value: ["float8", (row) => row.value],
    }),
    buildInsert("battery_readings", changes.batteryReadings, {
      device_id: ["uuid", (row) => row.deviceId],
      ts: ["timestamptz", (row) => row.tsMs],
      battery_pct: ["int2", (row) => row.batteryPct],
    }),
    buildInsert("alarm_receipts", changes.alarmReceipts, {
      device_id: ["uuid", (row) => row.deviceId],
      alarm: ["text", (row) => row.alarm],
      reported_ts_ms: ["float8", (row) => row.reportedTsMs],
      received_at: ["timestamptz", (row) => row.receivedAtMs],
    }),
    buildUpdate("device_states", [...changes.changedDevices], {
      device_id: ["uuid", (device) => device.id],
      last_seen_at: ["timestamptz", (device) => device.lastSeenAtMs],
      fix_ts: ["timestamptz", (device) => device.lastFix?.tsMs],
      fix_lat: ["float8", (device) => device.lastFix?.lat],
      fix_lng: ["float8", (device) => device.lastFix?.lng],
      fix_accuracy_m: ["real", (device) => device.lastFix?.accuracyM],
      fix_speed_kmh: ["real", (device) => device.lastFix?.speedKmh],
      fix_source: ["text", (device) => device.lastFix?.source],
      usable_fix_ts: ["timestamptz", (device) => device.usableFix?.tsMs],
      usable_fix_lat: ["float8", (device) => device.usableFix?.lat],
      usable_fix_lng: ["float8", (device) => device.usableFix?.lng],
      usable_fix_accuracy_m: ["real", (device) => device.usableFix?.accuracyM],
      battery_ts: ["timestamptz", (device) => device.batteryTsMs],
      battery_pct: ["int2", (device) => device.batteryPct],
      firmware_ts: ["timestamptz", (device) => device.firmwareTsMs],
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
