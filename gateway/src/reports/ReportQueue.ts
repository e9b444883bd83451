import { MAX_REPORTS_PER_REQUEST, SECOND_MS, type Report } from "@hereabouts/contract";
import { UploadQueue, type UploadPolicy } from "../api/UploadQueue";
import type { GatewayContext } from "../context";
import { ResendCache } from "./ResendCache";

/** "rejected": the server answered 200 but stores nothing for the tracker. "dropped": the server has not answered. */
export type ReportOutcome = "stored" | "rejected" | "dropped";

/** The reports of one frame. */
interface ReportGroup {
  trackerId: string;
  needsAcknowledgement: boolean;
  unsettledCount: number;
  outcome: ReportOutcome;
  onSettled(outcome: ReportOutcome): void;
}

interface QueuedReport {
  json: string;
  sequenceNumber: number;
  /** Identifies an alarm across resends. Undefined for a report without an alarm. */
  alarmKey: string | undefined;
  group: ReportGroup;
}

/** Concurrent requests keep one hung request from delaying later alarms. */
const ALARM_POLICY: UploadPolicy = {
  maxBatchSize: 100,
  maxConcurrency: 8,
  batchDelayMs: 0,
  maxRetryDelayMs: SECOND_MS,
};
const ROUTINE_POLICY: UploadPolicy = {
  maxBatchSize: MAX_REPORTS_PER_REQUEST,
  maxConcurrency: 1,
  batchDelayMs: 20,
  maxRetryDelayMs: 5 * SECOND_MS,
};
/** Reports without an alarm are partitioned by tracker, so that requests overlap and each tracker's order is kept. */
const PARTITION_COUNT = 3;
const DROP_LOG_INTERVAL_MS = 5 * SECOND_MS;

const LOG_MESSAGE_BY_REJECTION_CODE = {
  TRACKER_NOT_FOUND: "Tracker is not registered, so its reports are discarded; register it with `trackers add`",
  TRACKER_NOT_CLAIMED: "Tracker is not claimed by an account, so its reports are discarded",
  VALIDATION_FAILED: "The server rejected a report as invalid",
};

function settleReport(group: ReportGroup, outcome: ReportOutcome): void {
  if (group.outcome !== "dropped") group.outcome = outcome;
  if (--group.unsettledCount === 0) group.onSettled(group.outcome);
}

function getFirstSequenceNumber(queue: UploadQueue<QueuedReport>): number {
  return queue.waitingItems.peekFront()?.sequenceNumber ?? Infinity;
}

/** Holds reports, up to limits.maxQueuedReportCount, until the server has answered 200 for them. */
export class ReportQueue {
  private readonly alarmQueue: UploadQueue<QueuedReport>;
  private readonly routineQueues: UploadQueue<QueuedReport>[];
  private readonly alarmsByKey = new Map<string, QueuedReport>();
  private readonly resendCache = new ResendCache();
  private reportCount = 0;
  private nextSequenceNumber = 0;
  private dropCounts?: { droppedReportCount: number; refusedAlarmCount: number };

  constructor(private readonly context: GatewayContext) {
    const uploadBatch = (batch: QueuedReport[]): Promise<void> => this.uploadBatch(batch);
    this.alarmQueue = new UploadQueue(context, ALARM_POLICY, uploadBatch);
    this.routineQueues = Array.from(
      { length: PARTITION_COUNT },
      () => new UploadQueue(context, ROUTINE_POLICY, uploadBatch),
    );
  }

  /** Both counts include the reports in flight. */
  getUnsentCounts(): { unsentReportCount: number; unsentAlarmCount: number } {
    return { unsentReportCount: this.reportCount, unsentAlarmCount: this.alarmsByKey.size };
  }

  /** Calls `onSettled` once, when all `reports` have left the queue; with "dropped" if any of them was dropped. */
  enqueueReports(
    trackerId: string,
    reports: Report[],
    needsAcknowledgement: boolean,
    onSettled: ReportGroup["onSettled"],
  ): void {
    const group: ReportGroup = {
      trackerId,
      needsAcknowledgement,
      unsettledCount: reports.length,
      outcome: "stored",
      onSettled,
    };
    for (const report of reports) {
      if (report.alarms) this.enqueueAlarm(report, group);
      else this.enqueueRoutineReport(report, group);
    }
  }

  logDroppedReports(): void {
    if (this.dropCounts) this.context.logger.error(this.dropCounts, "The report queue is full");
    this.dropCounts = undefined;
  }

  private enqueueAlarm(report: Report, group: ReportGroup): void {
    const { trackerId, needsAcknowledgement } = group;
    const alarmKey = JSON.stringify([trackerId, report.ts, report.alarms, Boolean(report.fix), needsAcknowledgement]);
    const original = this.alarmsByKey.get(alarmKey);
    const originalJson = original?.json ?? this.resendCache.findReport(alarmKey);
    if (originalJson) this.resendCache.retainReport(alarmKey, originalJson);
    if (original?.group === group) {
      group.unsettledCount--;
    } else if (original) {
      // Only the latest resend is acknowledged: a watch would take a surplus reply for that of its next alarm.
      settleReport(original.group, "dropped");
      original.group = group;
    } else if (this.alarmsByKey.size >= this.context.limits.maxQueuedReportCount) {
      this.dropReport(group, "refusedAlarmCount");
    } else {
      const json = originalJson ?? JSON.stringify(report);
      this.alarmsByKey.set(alarmKey, this.appendReport(this.alarmQueue, json, group, alarmKey));
    }
  }

  private enqueueRoutineReport(report: Report, group: ReportGroup): void {
    const partitionIndex = Number(group.trackerId.slice(-6)) % PARTITION_COUNT || 0;
    this.appendReport(this.routineQueues[partitionIndex] as UploadQueue<QueuedReport>, JSON.stringify(report), group);
  }

  private appendReport(
    queue: UploadQueue<QueuedReport>,
    json: string,
    group: ReportGroup,
    alarmKey?: string,
  ): QueuedReport {
    const queuedReport = { json, sequenceNumber: this.nextSequenceNumber++, alarmKey, group };
    queue.enqueueItem(queuedReport);
    if (++this.reportCount > this.context.limits.maxQueuedReportCount) this.dropOldestRoutineReport();
    return queuedReport;
  }

  private dropOldestRoutineReport(): void {
    const oldestReport = this.routineQueues
      .reduce((oldest, queue) => (getFirstSequenceNumber(queue) < getFirstSequenceNumber(oldest) ? queue : oldest))
      .waitingItems.shift();
    if (!oldestReport) return;
    this.reportCount--;
    this.dropReport(oldestReport.group, "droppedReportCount");
  }

  private dropReport(group: ReportGroup, countName: "droppedReportCount" | "refusedAlarmCount"): void {
    if (!this.dropCounts) setTimeout(() => this.logDroppedReports(), DROP_LOG_INTERVAL_MS).unref();
    this.dropCounts ??= { droppedReportCount: 0, refusedAlarmCount: 0 };
    this.dropCounts[countName]++;
    settleReport(group, "dropped");
  }

  private async uploadBatch(batch: QueuedReport[]): Promise<void> {
    const { serverClient, rateLimitedLogger } = this.context;
    const { rejectedReports } = await serverClient.postReports(batch.map((report) => report.json));
    const rejectionCodeByIndex = new Map(rejectedReports.map(({ index, code }) => [index, code]));
    this.reportCount -= batch.length;
    batch.forEach((report, index) => {
      const { alarmKey, group } = report;
      // Queue entries end up in the old generation, where a dead one would keep its text until the next full collection.
      report.json = "";
      const code = rejectionCodeByIndex.get(index);
      if (code)
        rateLimitedLogger.writeLine("warn", { trackerId: group.trackerId }, LOG_MESSAGE_BY_REJECTION_CODE[code]);
      if (alarmKey) this.alarmsByKey.delete(alarmKey);
      if (alarmKey && code) this.resendCache.deleteReport(alarmKey);
      settleReport(group, code ? "rejected" : "stored");
    });
  }
}
