import { HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import { expect, test } from "vitest";
import { evaluateAlarm, type AlarmHistory } from "./evaluateAlarm";
import { resolveReportTime } from "./resolveReportTime";

const START_MS = Date.parse("2027-01-05T10:00:00Z");
const IMPLAUSIBLE_MS = Date.parse("2000-01-01T00:00:00Z");

function getTime(reportedTsMs: number | null, elapsedMs = 0) {
  return resolveReportTime(reportedTsMs, null, START_MS + elapsedMs);
}

function createHistory(reportedTsMs: number | null): AlarmHistory {
  return { receipts: [{ alarm: "sos", reportedTsMs, receivedAtMs: START_MS }], sosTimesMs: [START_MS] };
}

test.each([
  ["plausible", START_MS],
  ["in a wrong time zone", START_MS + 8 * HOUR_MS],
])("an alarm whose ts is %s is still a duplicate after an hour", (_label, tsMs) => {
  expect(evaluateAlarm(createHistory(tsMs), "sos", getTime(tsMs, HOUR_MS))).toBeNull();
});

test.each([null, IMPLAUSIBLE_MS])("an alarm with ts %s is a duplicate for 2 minutes", (tsMs) => {
  expect(evaluateAlarm(createHistory(tsMs), "sos", getTime(tsMs, 2 * MINUTE_MS))).toBeNull();
  expect(evaluateAlarm(createHistory(tsMs), "sos", getTime(tsMs, 2 * MINUTE_MS + 1))).toBe("sos");
});

test("an alarm with another type or ts is no duplicate", () => {
  expect(evaluateAlarm(createHistory(START_MS), "fall", getTime(START_MS))).toBe("fall");
  expect(evaluateAlarm(createHistory(START_MS), "sos", getTime(START_MS + 1000))).toBe("sos");
  expect(evaluateAlarm(createHistory(IMPLAUSIBLE_MS), "sos", getTime(IMPLAUSIBLE_MS + 1000))).toBe("sos");
});

test.each([
  [-1, "sos"],
  [0, null],
  [30 * MINUTE_MS, null],
  [30 * MINUTE_MS + 1, "sos"],
])("sosEnded %i ms after an SOS raises %s", (elapsedMs, expectedType) => {
  expect(evaluateAlarm(createHistory(START_MS), "sosEnded", getTime(START_MS + elapsedMs, elapsedMs))).toBe(
    expectedType,
  );
});
