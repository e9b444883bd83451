import type { Alarm } from "@hereabouts/contract";
import { setImmediate } from "node:timers/promises";
import { beforeEach, expect, test, vi } from "vitest";
import { IngestQueue, QUEUE_CAPACITY, type Rejections } from "./IngestQueue";
import type { ParsedReport } from "./parseReport";
import { resolveReportTime } from "./resolveReportTime";

let queue: IngestQueue;
let batches: { reports: ParsedReport[]; resolve(rejections: Rejections): void; reject(error: Error): void }[];

beforeEach(() => {
  const recordedBatches = (batches = []);
  queue = new IngestQueue(
    (reports) => new Promise((resolve, reject) => recordedBatches.push({ reports, resolve, reject })),
  );
});

function createReport(trackerKey: string, ...alarms: Alarm[]): ParsedReport {
  return { trackerKey, alarms, time: resolveReportTime(null, null, 0) };
}

function createReports(count: number, ...alarms: Alarm[]) {
  return Array.from({ length: count }, (_, index) => createReport(String(index), ...alarms));
}

test("concurrent requests share a batch, and each receives its own rejections after the commit", async () => {
  const reports = createReports(2);
  const onCommit = vi.fn();
  const requests = reports.map((report) => queue.submitReports([report]).finally(onCommit));
  await setImmediate();
  expect(batches).toMatchObject([{ reports }]);
  expect(onCommit).not.toHaveBeenCalled();
  const rejections: Rejections = new Map([[reports[1], "TRACKER_NOT_FOUND"]]);
  batches[0].resolve(rejections);
  expect(await Promise.all(requests)).toEqual([new Map(), rejections]);
});

test("a tracker's next report waits for its batch in flight, and runs after that batch fails", async () => {
  const firstRequest = queue.submitReports([createReport("a")]);
  await setImmediate();
  queue.submitReports([createReport("a")]);
  await setImmediate();
  expect(batches).toHaveLength(1);
  batches[0].reject(new Error("Connection terminated"));
  await expect(firstRequest).rejects.toThrow("Connection terminated");
  await expect.poll(() => batches.length).toBe(2);
});

test("an alarm overtakes a backlog, together with its tracker's earlier reports", async () => {
  const [earlierReport, alarmReport] = [createReport("a"), createReport("a", "sos")];
  queue.submitReports([...createReports(QUEUE_CAPACITY - 1), earlierReport]);
  await setImmediate();
  queue.submitReports([createReport("b"), alarmReport]);
  await setImmediate();
  expect(batches.at(-1).reports).toEqual([earlierReport, alarmReport]);
});

test("the alarm of a refused request is stored before the refusal", async () => {
  queue.submitReports([...createReports(2 * QUEUE_CAPACITY - 1), createReport("a", "sos")]);
  await setImmediate();
  const request = queue.submitReports([createReport("b"), createReport("c", "fall")]);
  await setImmediate();
  expect(batches.at(-1).reports).toEqual([createReport("c", "fall")]);
  batches.at(-1).resolve(new Map());
  await expect(request).rejects.toMatchObject({ code: "UNAVAILABLE" });
});

test("the number of queued alarms is bounded", async () => {
  queue.submitReports(createReports(3 * QUEUE_CAPACITY, "sos"));
  await expect(queue.submitReports([createReport("a", "sos")])).rejects.toMatchObject({ code: "UNAVAILABLE" });
});
