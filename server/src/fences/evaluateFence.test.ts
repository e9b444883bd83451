import { getDestination } from "@hereabouts/contract";
import { expect, test } from "vitest";
import { evaluateFence, getInitialFenceState } from "./evaluateFence";

/** Positions east of this centre lie across longitude 180. */
const CIRCLE = { centerLat: -16.8, centerLng: 179.9999, radiusM: 200 };

/** Parses "distanceM/accuracyM". */
function parseFix(notation: string) {
  const [distanceM, accuracyM] = notation.split("/").map(Number);
  return { ...getDestination({ lat: CIRCLE.centerLat, lng: CIRCLE.centerLng }, distanceM, 90), accuracyM };
}

test.each([
  ["0/10 219/20", []],
  ["0/10 221/20 900/20", ["exit at 221/20"]],
  ["0/10 3000/501 3000/500", ["exit at 3000/500"]],
  ["900/20 50/501 900/20", []],
  ["900/20 201/20 199/20 50/10", ["enter at 199/20"]],
  ["900/20 50/201 50/200", ["enter at 50/200"]],
  ["0/10 215/30 50/10", []],
  ["0/10 400/20 50/10 500/20 60/10", ["exit at 400/20", "enter at 50/10", "exit at 500/20", "enter at 60/10"]],
])("a fence created at the first of the fixes %s gives %j", (track, expectedEvents) => {
  const [initialFix, ...fixes] = track.split(" ");
  const fence = { ...CIRCLE, ...getInitialFenceState(CIRCLE, parseFix(initialFix)) };
  const events = [];
  for (const fix of fixes) {
    const { hasExited, hasEntered } = Object.assign(fence, evaluateFence(fence, parseFix(fix)));
    if (hasExited) events.push(`exit at ${fix}`);
    if (hasEntered) events.push(`enter at ${fix}`);
  }
  expect(events).toEqual(expectedEvents);
});

test.each(["50/10", "900/20"])("a fence created without a fix raises nothing at the first fix %s", (fix) => {
  const state = getInitialFenceState(CIRCLE, null);
  expect(state.lastInside).toBe(false);
  expect(evaluateFence({ ...CIRCLE, ...state }, parseFix(fix))).toMatchObject({ hasExited: false, hasEntered: false });
});
