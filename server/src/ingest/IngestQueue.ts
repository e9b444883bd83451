import { MAX_REPORTS_PER_REQUEST, type RejectionCode } from "@hereabouts/contract";
import { ApiError } from "../http/ApiError";
import type { ParsedReport } from "./parseReport";

/** The reports that were not stored, with the cause. The queue retries those with DEVICE_LOCKED. */
export type Rejections = Map<ParsedReport, RejectionCode | "DEVICE_LOCKED">;
type FinalRejections = Map<ParsedReport, RejectionCode>;

/** Limit on queued and in-flight reports for a request without alarms. */
export const QUEUE_CAPACITY = 20 * MAX_REPORTS_PER_REQUEST;
const BATCH_SIZE = 500;
/** Concurrent transactions per priority level. Fewer run below a full batch, so that more requests share each one. */
const MAX_FULL_BATCH_TRANSACTIONS = 4;
const MAX_PARTIAL_BATCH_TRANSACTIONS = 2;
const LOCK_RETRY_DELAY_MS = 10;

interface PendingRequest {
  remainingCount: number;
  rejections: FinalRejections;
  resolve(rejections: FinalRejections): void;
  reject(error: unknown): void;
}

interface QueueEntry {
  report: ParsedReport;
  request: PendingRequest;
}

interface PriorityLevel {
  /** In order of each tracker's oldest entry. A tracker is queued at one level at most. */
  entriesByTracker: Map<string, QueueEntry[]>;
  transactionCount: number;
}

function canStartTransaction({ entriesByTracker, transactionCount }: PriorityLevel): boolean {
  const hasFullBatch = entriesByTracker.size >= BATCH_SIZE;
  return transactionCount < (hasFullBatch ? MAX_FULL_BATCH_TRANSACTIONS : MAX_PARTIAL_BATCH_TRANSACTIONS);
}

/**
 * Coalesces the reports of concurrent requests into batches. Concurrent batches share no tracker, so they do not wait
 * for each other's locks and a tracker's reports keep their order. Trackers with an alarm have their own transactions.
 */
export class IngestQueue {
  private readonly alarmLevel: PriorityLevel = { entriesByTracker: new Map(), transactionCount: 0 };
  private readonly routineLevel: PriorityLevel = { entriesByTracker: new Map(), transactionCount: 0 };
  private readonly inFlightTrackers = new Set<string>();
  private pendingReportCount = 0;
  private scheduledDispatch: NodeJS.Immediate | null = null;

  constructor(private readonly ingestBatch: (reports: ParsedReport[]) => Promise<Rejections>) {}

  /**
   * Resolves after all `reports` are committed, or throws UNAVAILABLE if the queue is full. The capacity doubles for a
   * request with an alarm and triples for one with only alarms. The alarms of a refused request are submitted alone.
   */
  async submitReports(reports: ParsedReport[]): Promise<FinalRejections> {
    if (reports.length === 0) return new Map();
    const alarmReports = reports.filter((report) => report.alarms.length > 0);
    const capacityFactor = 1 + Number(alarmReports.length > 0) + Number(alarmReports.length === reports.length);
    if (this.pendingReportCount + reports.length > capacityFactor * QUEUE_CAPACITY) {
      if (alarmReports.length < reports.length) await this.submitReports(alarmReports);
      throw new ApiError("UNAVAILABLE", "The ingest queue is full", { retryAfterSec: 1 });
    }
    return new Promise((resolve, reject) => {
      const request: PendingRequest = { remainingCount: reports.length, rejections: new Map(), resolve, reject };
      for (const report of reports) this.getTrackerQueue(report).push({ report, request });
      this.pendingReportCount += reports.length;
      this.scheduleDispatch();
    });
  }

  /** Returns the queued entries of a report's tracker, after moving them to the alarm level if it has an alarm. */
  private getTrackerQueue({ trackerKey, alarms }: ParsedReport): QueueEntry[] {
    const alarmEntries = this.alarmLevel.entriesByTracker.get(trackerKey);
    const entries = alarmEntries ?? this.routineLevel.entriesByTracker.get(trackerKey) ?? [];
    if (alarmEntries || alarms.length > 0) {
      this.routineLevel.entriesByTracker.delete(trackerKey);
      this.alarmLevel.entriesByTracker.set(trackerKey, entries);
    } else {
      this.routineLevel.entriesByTracker.set(trackerKey, entries);
    }
    return entries;
  }

  /** Defers the dispatch, so that all requests of one event loop iteration share a batch. */
  private scheduleDispatch(): void {
    this.scheduledDispatch ??= setImmediate(() => {
      this.scheduledDispatch = null;
      this.dispatchBatches(this.alarmLevel);
      this.dispatchBatches(this.routineLevel);
    });
  }

  private dispatchBatches(level: PriorityLevel): void {
    while (canStartTransaction(level)) {
      const batch = this.dequeueBatch(level);
      if (batch.length === 0) return;
      void this.runBatch(level, batch);
    }
  }

  private dequeueBatch({ entriesByTracker }: PriorityLevel): QueueEntry[] {
    const batch: QueueEntry[] = [];
    for (const [trackerKey, entries] of entriesByTracker) {
      if (this.inFlightTrackers.has(trackerKey)) continue;
      this.inFlightTrackers.add(trackerKey);
      entriesByTracker.delete(trackerKey);
      // The Map's outgrown tables still reference `entries`, and would keep its reports until a full garbage collection.
      for (const entry of entries.splice(0)) batch.push(entry);
      if (batch.length >= BATCH_SIZE) break;
    }
    return batch;
  }

  private async runBatch(level: PriorityLevel, batch: QueueEntry[]): Promise<void> {
    level.transactionCount += 1;
    const deferredEntries: QueueEntry[] = [];
    try {
      const rejections = await this.ingestBatch(batch.map((entry) => entry.report));
      for (const entry of batch) {
        const { report, request } = entry;
        const code = rejections.get(report);
        if (code === "DEVICE_LOCKED") {
          deferredEntries.push(entry);
          continue;
        }
        if (code) request.rejections.set(report, code);
        request.remainingCount -= 1;
        if (request.remainingCount === 0) request.resolve(request.rejections);
      }
    } catch (error) {
      for (const { request } of batch) request.reject(error);
    }
    for (const { report } of batch) this.inFlightTrackers.delete(report.trackerKey);
    this.pendingReportCount -= batch.length - deferredEntries.length;
    if (deferredEntries.length > 0) this.deferEntries(deferredEntries);
    level.transactionCount -= 1;
    this.scheduleDispatch();
  }

  /** Queues `entries` again after a delay, ahead of the newer entries of their trackers. */
  private deferEntries(entries: QueueEntry[]): void {
    const newerEntries = entries.flatMap(({ report }) => this.getTrackerQueue(report).splice(0));
    for (const entry of [...entries, ...newerEntries]) {
      this.inFlightTrackers.add(entry.report.trackerKey);
      this.getTrackerQueue(entry.report).push(entry);
    }
    setTimeout(() => {
      for (const { report } of entries) this.inFlightTrackers.delete(report.trackerKey);
      this.scheduleDispatch();
    }, LOCK_RETRY_DELAY_MS);
  }
}
