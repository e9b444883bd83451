import type { Fence } from "@hereabouts/contract";
import { sql } from "kysely";
import { IS_PINNED_SQL } from "../alerts/alertEvents";
import type { Database } from "../database/connection";
import type { FencePosition, FenceState } from "../fences/evaluateFence";
import { encodeArray, queryJsonRows, selectEpochMs } from "./bulkSql";
import type { FixRollup, TimedFix } from "./fixRollups";

export type FenceSnapshot = Omit<Fence, "deviceId"> & FenceState;

/**
 * The settings and state that the report rules read. The rules update the state in place.
 * The invalidate_device_snapshot triggers must list every column that a setting is read from.
 */
export interface DeviceSnapshot {
  readonly id: string;
  readonly lowBatteryPct: number;
  /** The time of the claim if the tracker had an earlier one, otherwise null. */
  readonly reclaimedAtMs: number | null;
  readonly fences: FenceSnapshot[];
  lastSeenAtMs: number | null;
  /** Not earlier than the ts of any open SOS or fall. */
  emergencyTsMs: number | null;
  lastFix: TimedFix | null;
  /** The rollup of lastFix's bucket, if this snapshot has applied all of its fixes. It is not stored. */
  openRollup: FixRollup | null;
  usableFix: (FencePosition & { tsMs: number }) | null;
  batteryTsMs: number | null;
  batteryPct: number | null;
  firmwareTsMs: number | null;
  firmware: string | null;
  isLowBatteryArmed: boolean;
  isReportTimeoutArmed: boolean;
}

/** Omits removed devices. The caller holds the devices' locks. */
export async function loadDeviceSnapshots(transaction: Database, deviceIds: string[]): Promise<DeviceSnapshot[]> {
  if (deviceIds.length === 0) return [];
  return queryJsonRows(
    transaction,
    sql<DeviceSnapshot>`
      SELECT id, low_battery_pct AS "lowBatteryPct",
        CASE WHEN is_reclaimed THEN ${selectEpochMs("claimed_at")} END AS "reclaimedAtMs",
        ARRAY(SELECT fence FROM (
          SELECT id, name, center_lat AS "centerLat", center_lng AS "centerLng", radius_m AS "radiusM",
            alerts_on AS "alertsOn", enter_alerts_on AS "enterAlertsOn",
            last_inside AS "lastInside", is_enter_armed AS "isEnterArmed"
          FROM fences WHERE fences.device_id = devices.id
        ) AS fence) AS fences,
        ${selectEpochMs("last_seen_at")} AS "lastSeenAtMs",
        (SELECT ${selectEpochMs("max(ts)")} FROM alerts WHERE device_id = devices.id AND ${IS_PINNED_SQL}) AS "emergencyTsMs",
        (SELECT fix FROM (
          SELECT ${selectEpochMs("fix_ts")} AS "tsMs", fix_lat AS lat, fix_lng AS lng,
            fix_accuracy_m AS "accuracyM", fix_speed_kmh AS "speedKmh", fix_source AS source
          WHERE fix_ts IS NOT NULL
        ) AS fix) AS "lastFix", NULL AS "openRollup",
        (SELECT fix FROM (
          SELECT ${selectEpochMs("usable_fix_ts")} AS "tsMs", usable_fix_lat AS lat, usable_fix_lng AS lng,
            usable_fix_accuracy_m AS "accuracyM"
          WHERE usable_fix_ts IS NOT NULL
        ) AS fix) AS "usableFix",
        ${selectEpochMs("battery_ts")} AS "batteryTsMs", battery_pct AS "batteryPct",
        ${selectEpochMs("firmware_ts")} AS "firmwareTsMs", firmware,
        is_low_battery_armed AS "isLowBatteryArmed", is_report_timeout_armed AS "isReportTimeoutArmed"
      FROM devices JOIN device_states ON device_id = id
      WHERE id = ANY(${encodeArray(deviceIds, "uuid")}) AND removed_at IS NULL`,
  );
}
