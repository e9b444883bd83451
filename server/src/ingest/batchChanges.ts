import type { NewAlert } from "../alerts/createAlerts";
import type { PartitionedTable } from "../database/partitions";
import type { DeviceSnapshot, FenceSnapshot } from "./deviceSnapshots";
import type { AlarmReceipt } from "./evaluateAlarm";
import { getBucketStartMs, type DeviceRollup, type TimedFix } from "./fixRollups";
import type { IngestTables } from "./tables";

/** Everything that the reports of one batch change. */
export interface BatchChanges {
  changedDevices: Set<DeviceSnapshot>;
  /** Each fence whose state changed, with its device id. */
  changedFences: Map<FenceSnapshot, string>;
  fixes: { deviceId: string; fix: TimedFix }[];
  /** The fixes that arrived after an emergency alert and are not dated after it. Gateways send alarms first. */
  delayedFixes: BatchChanges["fixes"];
  completedRollups: DeviceRollup[];
  /** A time in each bucket whose rollup must be computed from the stored fixes. */
  dueRollups: { deviceId: string; tsMs: number }[];
  healthReadings: { deviceId: string; tsMs: number; kind: IngestTables["healthReadings"]["kind"]; value: number }[];
  batteryReadings: { deviceId: string; tsMs: number; batteryPct: number }[];
  alarmReceipts: (AlarmReceipt & { deviceId: string })[];
  alerts: NewAlert[];
  firstReportDeviceIds: string[];
  /** Devices that raised an emergency alert without a fix. */
  fixRequestDeviceIds: Set<string>;
}

export function createBatchChanges(): BatchChanges {
  return {
    changedDevices: new Set(),
    changedFences: new Map(),
    fixes: [],
    delayedFixes: [],
    completedRollups: [],
    dueRollups: [],
    healthReadings: [],
    batteryReadings: [],
    alarmReceipts: [],
    alerts: [],
    firstReportDeviceIds: [],
    fixRequestDeviceIds: new Set(),
  };
}

/** Returns the ts of each row that `changes` inserts into `table`. */
export function listRowTimesMs(changes: BatchChanges, table: PartitionedTable): number[] {
  return {
    fixes: changes.fixes.map((row) => row.fix.tsMs),
    fix_rollups: [
      ...changes.completedRollups.map((row) => getBucketStartMs(row.deviceId, row.rollup.first.tsMs)),
      ...changes.dueRollups.map((row) => getBucketStartMs(row.deviceId, row.tsMs)),
    ],
    health_readings: changes.healthReadings.map((row) => row.tsMs),
    battery_readings: changes.batteryReadings.map((row) => row.tsMs),
  }[table];
}
