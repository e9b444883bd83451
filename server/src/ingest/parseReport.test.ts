import { expect, test } from "vitest";
import { parseReport } from "./parseReport";

const NOW_MS = Date.parse("2027-01-05T10:00:00Z");
const POSITION = { lat: 48.85837, lng: 2.294481 };
const VALUES = { batteryPct: 76, cumulativeStepCount: 4210, stepDelta: 12, heartRate: 68, firmware: "1.2" };
const REPORT = { imei: "350000001234562", fix: POSITION, alarms: ["sos"], ...VALUES };

function parseWith(overrides: object) {
  return parseReport({ ...REPORT, ...overrides }, NOW_MS);
}

test("valid parts are kept, zero levels and counts included", () => {
  const zeroValues = { batteryPct: 0, cumulativeStepCount: 0, fix: { lat: 0, lng: 9 } };
  expect(parseWith({})).toMatchObject({ ...VALUES, fix: POSITION, alarms: ["sos"] });
  expect(parseWith(zeroValues)).toMatchObject(zeroValues);
});

test.each([
  ["fix", { lat: 0, lng: 0 }],
  ["fix", { lat: 90.1, lng: 2 }],
  ["fix", { lat: 48, lng: -180.1 }],
  ["fix", { lat: "48", lng: 2 }],
  ["fix", { ...POSITION, source: "beacon" }],
  ["fix", null],
  ["batteryPct", 101],
  ["batteryPct", -1],
  ["heartRate", 0],
  ["stepDelta", -5],
  ["cumulativeStepCount", 1e300],
  ["firmware", "1.\u00002"],
  ["firmware", "\ud800"],
  ["firmware", "1".repeat(101)],
  ["ts", "2027-02-31T10:00:00Z"],
  ["receivedAt", 12],
])("the invalid %s %j is dropped alone", (field, value) => {
  expect(parseWith({ [field]: value })).toEqual({ ...parseWith({}), [field]: undefined });
});

test("an unknown or repeated alarm is dropped alone", () => {
  expect(parseWith({ alarms: ["fall", "tamper", null, "sos", "sos"] }).alarms).toEqual(["sos", "fall"]);
});

test.each([
  [{}, 30],
  [{ source: "gps", accuracyM: 0 }, 30],
  [{ source: "wifi" }, 100],
  [{ source: "cell", accuracyM: -1 }, 1000],
  [{ accuracyM: 1e40 }, 100_000],
  [{ accuracyM: 12.5, speedKmh: -1 }, 12.5],
])("a fix with %j has accuracyM %d and no speed", (values, accuracyM) => {
  expect(parseWith({ fix: { ...POSITION, ...values } }).fix).toMatchObject({ accuracyM, speedKmh: null });
});

test.each([null, 7, "report", {}, { imei: "35\u0000" }, { protocolDeviceId: "" }])("%j names no tracker", (input) => {
  expect(parseReport(input, NOW_MS)).toBeNull();
});
