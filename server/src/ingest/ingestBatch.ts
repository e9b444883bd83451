import { createAlerts } from "../alerts/createAlerts";
import { createCommands } from "../commands/createCommands";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { createPartitions, findTableWithoutPartition, type PartitionedTable } from "../database/partitions";
import { startAlertDelivery } from "../push/sendDuePushes";
import { assignReports, type ReportAssignment } from "./assignReports";
import { createBatchChanges, listRowTimesMs, type BatchChanges } from "./batchChanges";
import { correctAlertPositions } from "./correctAlertPositions";
import { refreshFixRollups } from "./fixRollups";
import type { Rejections } from "./IngestQueue";
import { listReportCommands } from "./listReportCommands";
import { loadAlarmHistories } from "./loadAlarmHistories";
import type { ParsedReport } from "./parseReport";
import { ReportApplier } from "./ReportApplier";
import type { SnapshotCache } from "./SnapshotCache";
import { writeReportData } from "./writeReportData";

async function storeReports(
  transaction: Database,
  reportsByDevice: ReportAssignment["reportsByDevice"],
  changes: BatchChanges,
  now: Date,
): Promise<void> {
  const alarmHistories = await loadAlarmHistories(transaction, reportsByDevice);
  for (const [device, deviceReports] of reportsByDevice) {
    new ReportApplier(device, changes, alarmHistories.get(device.id)).applyReports(deviceReports);
  }
  await writeReportData(transaction, changes);
  await refreshFixRollups(transaction, changes.dueRollups);
  await createAlerts(transaction, changes.alerts, now);
  await correctAlertPositions(transaction, changes.delayedFixes);
  await createCommands(transaction, await listReportCommands(transaction, changes), now);
}

/** Stores `reports` in one transaction, which is retried after creating a partition that it lacks. */
export async function ingestBatch(
  context: ServerContext,
  cache: SnapshotCache,
  reports: ParsedReport[],
): Promise<Rejections> {
  const { db, clock } = context;
  const extendedTables = new Set<PartitionedTable>();
  for (;;) {
    const changes = createBatchChanges();
    try {
      const rejections = await db.transaction().execute(async (transaction) => {
        const assignment = await assignReports(transaction, cache, reports);
        await storeReports(transaction, assignment.reportsByDevice, changes, clock.getNow());
        return assignment.rejections;
      });
      startAlertDelivery(context, changes.alerts);
      return rejections;
    } catch (error) {
      const table = findTableWithoutPartition(error);
      if (!table || extendedTables.has(table)) throw error;
      extendedTables.add(table);
      await createPartitions(db, listRowTimesMs(changes, table), [table]);
    }
  }
}
