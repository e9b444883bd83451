import type { Database } from "../database/connection";
import type { DeviceSnapshot } from "./deviceSnapshots";
import type { Rejections } from "./IngestQueue";
import { findRegisteredTrackers, lockTrackerDevices } from "./lockTrackerDevices";
import type { ParsedReport } from "./parseReport";
import type { SnapshotCache } from "./SnapshotCache";

export interface ReportAssignment {
  reportsByDevice: Map<DeviceSnapshot, ParsedReport[]>;
  rejections: Rejections;
}

/** Such a report can hold a position of the tracker's previous wearer. */
function precedesReclaim({ time }: ParsedReport, { reclaimedAtMs }: DeviceSnapshot): boolean {
  return reclaimedAtMs !== null && Math.min(time.tsMs, time.receivedAtMs) < reclaimedAtMs;
}

/** Locks the devices of `reports`, and assigns each report to its device or rejects it. */
export async function assignReports(
  transaction: Database,
  cache: SnapshotCache,
  reports: ParsedReport[],
): Promise<ReportAssignment> {
  const listKeys = (items: ParsedReport[]): string[] => [...new Set(items.map((report) => report.trackerKey))];
  const { transactionId, devices } = await lockTrackerDevices(transaction, listKeys(reports));
  const lockedDevices = devices.filter(({ version }) => version !== null);
  const contendedKeys = new Set(devices.filter(({ version }) => version === null).map(({ key }) => key));
  const devicesById = await cache.acquireSnapshots(transaction, transactionId, lockedDevices);
  const devicesByKey = new Map(lockedDevices.map(({ key, id }) => [key, devicesById.get(id)]));

  const reportsByDevice = new Map<DeviceSnapshot, ParsedReport[]>();
  const rejections: Rejections = new Map();
  const rejectedReports: ParsedReport[] = [];
  for (const report of reports) {
    const device = devicesByKey.get(report.trackerKey);
    if (contendedKeys.has(report.trackerKey)) rejections.set(report, "DEVICE_LOCKED");
    else if (!device || precedesReclaim(report, device)) rejectedReports.push(report);
    else if (reportsByDevice.has(device)) reportsByDevice.get(device)?.push(report);
    else reportsByDevice.set(device, [report]);
  }

  const registeredKeys = await findRegisteredTrackers(transaction, listKeys(rejectedReports));
  for (const report of rejectedReports) {
    rejections.set(report, registeredKeys.has(report.trackerKey) ? "TRACKER_NOT_CLAIMED" : "TRACKER_NOT_FOUND");
  }
  return { reportsByDevice, rejections };
}
