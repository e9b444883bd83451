import { expect, test } from "vitest";
import { getDeviceStatus, getReportTimeoutMs } from "./deviceStatus";
import { DAY_MS, MINUTE_MS } from "./time";

const ts = "2027-01-05T10:00:00Z";

test.each([
  [-MINUTE_MS, "online"],
  [3 * MINUTE_MS, "online"],
  [3 * MINUTE_MS + 1, "stale"],
  [DAY_MS - 1, "stale"],
  [DAY_MS, "offline"],
])("at a 60 s interval, a fix aged %i ms gives %s", (ageMs, expectedStatus) => {
  expect(getDeviceStatus({ lastFix: { ts }, updateIntervalSec: 60 }, Date.parse(ts) + ageMs)).toBe(expectedStatus);
});

test("a device without a fix is offline", () => {
  expect(getDeviceStatus({ lastFix: null, updateIntervalSec: 60 }, Date.parse(ts))).toBe("offline");
});

test("the report timeout is the longer of 3 intervals and 30 minutes", () => {
  expect(getReportTimeoutMs(300)).toBe(30 * MINUTE_MS);
  expect(getReportTimeoutMs(900)).toBe(45 * MINUTE_MS);
});
