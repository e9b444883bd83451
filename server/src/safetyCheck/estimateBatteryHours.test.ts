import { HOUR_MS } from "@hereabouts/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { estimateBatteryHours } from "./estimateBatteryHours";

/** Returns one reading per percentage point along straight segments between `points` of [hour, batteryPct]. */
function interpolateReadings(...points) {
  return points.flatMap(([endHour, endPct], index) => {
    const [startHour, startPct] = points[index - 1] ?? [endHour, endPct];
    const stepCount = Math.max(1, Math.abs(endPct - startPct));
    return Array.from({ length: stepCount }, (_, step) => ({
      ts: new Date((startHour + ((endHour - startHour) * (step + 1)) / stepCount) * HOUR_MS),
      batteryPct: startPct + Math.sign(endPct - startPct) * (step + 1),
    }));
  });
}

const parseCurve = (curve) => interpolateReadings(...curve.split(" ").map((point) => point.split("h:").map(Number)));
const estimateAtLastReading = (readings) => estimateBatteryHours(readings, readings.at(-1).ts);

test.each([
  ["a steady discharge", "0h:100 20h:60", 30],
  ["a discharge that became faster", "0h:100 40h:60 42h:40", 4],
  ["a night on the charger", "0h:20 2h:100 10h:99 12h:91", 22.75],
  ["a level that stopped falling", "0h:61 11h:50 21h:50", 100],
  ["an empty battery", "0h:30 10h:0", 0],
])("%s (%s) leaves %f hours", (_description, curve, expectedHours) => {
  expect(estimateAtLastReading(parseCurve(curve))).toBeCloseTo(expectedHours);
});

test("after a charge, the preceding rate applies to the new level", () => {
  expect(estimateAtLastReading(parseCurve("0h:60 20h:20 22h:100"))).toBeCloseTo(50);
});

test.each([
  ["one reading", "0h:80"],
  ["a drop within noise", "0h:80 5h:77"],
  ["a drop within minutes", "0h:80 0.2h:60"],
  ["only a charge", "0h:20 2h:90"],
  ["noise on the charger", "0h:100 1h:98 2h:100 3h:98 4h:100 5h:98"],
])("%s (%s) gives no estimate", (_description, curve) => {
  expect(estimateAtLastReading(parseCurve(curve))).toBeNull();
});

test("no readings give no estimate", () => {
  expect(estimateBatteryHours([], new Date())).toBeNull();
});

test("time since the last reading is subtracted, down to zero", () => {
  const readings = parseCurve("0h:100 20h:60");
  expect(estimateBatteryHours(readings, new Date(25 * HOUR_MS))).toBeCloseTo(25);
  expect(estimateBatteryHours(readings, new Date(99 * HOUR_MS))).toBe(0);
});

test("noise of one point changes the estimate by less than 30%", () => {
  const noiseArbitrary = fc.array(fc.integer({ min: -1, max: 1 }), { minLength: 41, maxLength: 41 });
  fc.assert(
    fc.property(noiseArbitrary, (noise) => {
      const readings = parseCurve("0h:90 20h:50").map(({ ts, batteryPct }, index) => ({
        ts,
        batteryPct: batteryPct + noise[index],
      }));
      expect(Math.abs(estimateAtLastReading(readings) / 25 - 1)).toBeLessThan(0.3);
    }),
  );
});
