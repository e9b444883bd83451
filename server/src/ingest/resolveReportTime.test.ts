import { DAY_MS, HOUR_MS, MINUTE_MS, RETENTION_MS } from "@hereabouts/contract";
import { expect, test } from "vitest";
import { resolveReportTime } from "./resolveReportTime";

const NOW_MS = Date.parse("2027-01-05T10:00:00Z");
const ROLLOVER_MS = 1024 * 7 * DAY_MS;

test.each([
  ["5 minutes ahead is kept", 5 * MINUTE_MS, 5 * MINUTE_MS, false],
  ["over 5 minutes ahead becomes receivedAt", 5 * MINUTE_MS + 1, 0, false],
  ["14 hours ahead becomes receivedAt", 14 * HOUR_MS, 0, false],
  ["over 14 hours ahead is implausible", 14 * HOUR_MS + 1, 0, true],
  ["90 days old is kept", -RETENTION_MS, -RETENTION_MS, false],
  ["over 90 days old is implausible", -RETENTION_MS - 1, 0, true],
  ["a GPS week rollover behind is corrected", -ROLLOVER_MS - HOUR_MS, -HOUR_MS, false],
  ["a rollover behind and in a wrong time zone becomes receivedAt", -ROLLOVER_MS + HOUR_MS, 0, false],
  ["a rollover and 91 days behind is implausible", -ROLLOVER_MS - 91 * DAY_MS, 0, true],
])("a ts that is %s", (_label, offsetMs, expectedOffsetMs, isImplausible) => {
  expect(resolveReportTime(NOW_MS + offsetMs, NOW_MS, NOW_MS)).toMatchObject({
    tsMs: NOW_MS + expectedOffsetMs,
    isImplausible,
  });
});

test("a missing ts becomes receivedAt", () => {
  expect(resolveReportTime(null, NOW_MS - HOUR_MS, NOW_MS)).toMatchObject({
    tsMs: NOW_MS - HOUR_MS,
    isImplausible: false,
  });
});

test.each([null, NOW_MS + 5 * MINUTE_MS + 1, NOW_MS - RETENTION_MS - 1])(
  "receivedAt %s becomes the server's time",
  (receivedAtMs) => {
    expect(resolveReportTime(null, receivedAtMs, NOW_MS)).toMatchObject({ tsMs: NOW_MS, receivedAtMs: NOW_MS });
  },
);
