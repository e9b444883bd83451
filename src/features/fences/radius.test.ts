import { MAX_FENCE_RADIUS_M, MIN_FENCE_RADIUS_M } from "@hereabouts/contract";
import { expect, test } from "vitest";
import { getRadiusStepIndex, parseRadiusM, RADIUS_STEPS_M } from "./radius";

test.each([
  ["200", 200],
  [" 200 M ", 200],
  ["２００", 200],
  ["150.4", 150],
  ["150,6", 151],
  ["1,500", 1500],
  ["1.500", 1500],
  ["1 500", 1500],
  ["1.5 km", 1500],
  ["1,250km", 1250],
  ["", NaN],
  ["-200", NaN],
  ["200 ft", NaN],
  ["1.2.3", NaN],
])("parseRadiusM(%j) returns %d", (text, expectedRadiusM) => {
  expect(parseRadiusM(text)).toBe(expectedRadiusM);
});

test("the slider spans the allowed radii, and each step maps to its own index", () => {
  expect([RADIUS_STEPS_M[0], RADIUS_STEPS_M.at(-1)]).toEqual([MIN_FENCE_RADIUS_M, MAX_FENCE_RADIUS_M]);
  expect(RADIUS_STEPS_M.map(getRadiusStepIndex)).toEqual([...RADIUS_STEPS_M.keys()]);
  expect(RADIUS_STEPS_M[getRadiusStepIndex(237)]).toBe(200);
});
