import { createAlerts } from "../alerts/createAlerts";
import { createCommands } from "../commands/createCommands";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { createPartitions, findTableWithoutPartition, type PartitionedTable } from "../database/partitions";
import { lockDevices } from "../devices/deviceLock";
import { startPushDelivery } from "../push/sendDuePushes";
import { createBatchChanges, listRowTimesMs, type BatchChanges } from "./batchChanges";
import { loadDeviceSnapshots, type DeviceSnapshot } from "./deviceSnapshots";
import { refreshFixRollups } from "./fixRollups";
import type { Rejections } from "./IngestQueue";
import { listReportCommands } from "./listReportCommands";
import { loadAlarmHistories } from "./loadAlarmHistories";
import type { ParsedReport } from "./parseReport";
import { publishReportEvents } from "./publishReportEvents";
import { ReportApplier } from "./ReportApplier";
import { resolveTrackers } from "./resolveTrackers";
import { writeReportData } from "./writeReportData";

/** Locks the devices of `reports`, and assigns each report to its device or rejects it. */
async function assignReports(
  transaction: Database,
  reports: ParsedReport[],
): Promise<{ reportsByDevice: Map<DeviceSnapshot, ParsedReport[]>; rejections: Rejections }> {
  const deviceIdsByTracker = await resolveTrackers(
    transaction,
    reports.map((report) => report.trackerKey),
  );
  const deviceIds = [...deviceIdsByTracker.values()].filter((deviceId) => deviceId !== null);
  await lockDevices(transaction, deviceIds);
  // A separate statement, so that its snapshot includes a removal or an edit that the lock waited for.
  const devices = await loadDeviceSnapshots(transaction, deviceIds);
  const devicesById = new Map(devices.map((device) => [device.id, device]));
  const reportsByDevice = new Map(devices.map((device) => [device, [] as ParsedReport[]]));
  const rejections: Rejections = new Map();
  for (const report of reports) {
    const deviceId = deviceIdsByTracker.get(report.trackerKey);
    const device = deviceId ? devicesById.get(deviceId) : undefined;
    if (device && report.time.tsMs >= (device.reclaimedAtMs ?? -Infinity)) reportsByDevice.get(device)?.push(report);
    else rejections.set(report, deviceId === undefined ? "TRACKER_NOT_FOUND" : "TRACKER_NOT_CLAIMED");
  }
  return { reportsByDevice, rejections };
}

async function storeReports(
  transaction: Database,
  reports: ParsedReport[],
  changes: BatchChanges,
  now: Date,
): Promise<Rejections> {
  const { reportsByDevice, rejections } = await assignReports(transaction, reports);
  const alarmHistories = await loadAlarmHistories(transaction, reportsByDevice);
  for (const [device, deviceReports] of reportsByDevice) {
    new ReportApplier(device, changes, alarmHistories.get(device.id)).applyReports(deviceReports);
  }
  await writeReportData(transaction, changes);
  await refreshFixRollups(transaction, changes.dueRollups);
  await publishReportEvents(transaction, changes);
  await createAlerts(transaction, changes.alerts, now);
  await createCommands(transaction, await listReportCommands(transaction, changes), now);
  return rejections;
}

/** Stores `reports` in one transaction, which is retried after creating a partition that it lacks. */
export async function ingestBatch(context: ServerContext, reports: ParsedReport[]): Promise<Rejections> {
  const { db, clock } = context;
  const extendedTables = new Set<PartitionedTable>();
  for (;;) {
    const changes = createBatchChanges();
    try {
      const rejections = await db
        .transaction()
        .execute((transaction) => storeReports(transaction, reports, changes, clock.getNow()));
      if (changes.alerts.length > 0) startPushDelivery(context);
      return rejections;
    } catch (error) {
      const table = findTableWithoutPartition(error);
      if (!table || extendedTables.has(table)) throw error;
      extendedTables.add(table);
      await createPartitions(db, listRowTimesMs(changes, table), [table]);
    }
  }
}
