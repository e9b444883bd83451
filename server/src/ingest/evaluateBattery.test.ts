import { expect, test } from "vitest";
import { evaluateBattery } from "./evaluateBattery";

test.each([
  { levels: [21, 20], expectedAlertLevels: [] },
  { levels: [20, 19, 18, 0], expectedAlertLevels: [19] },
  { levels: [3], expectedAlertLevels: [3] },
  { levels: [19, 25, 18], expectedAlertLevels: [19] },
  { levels: [19, 26, 22, 18], expectedAlertLevels: [19, 18] },
])("with threshold 20, levels $levels raise alerts at $expectedAlertLevels", ({ levels, expectedAlertLevels }) => {
  const device = { lowBatteryPct: 20, isLowBatteryArmed: true };
  const alertLevels = levels.filter((level) => Object.assign(device, evaluateBattery(device, level)).hasBecomeLow);
  expect(alertLevels).toEqual(expectedAlertLevels);
});
