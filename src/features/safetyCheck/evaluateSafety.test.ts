import { HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import { expect, test } from "vitest";
import { evaluateSafety } from "./evaluateSafety";
import { getResultDefinition } from "./safetyResults";

function listNonPassingResults({ device, check, alertPrefs, ...overrides }) {
  return evaluateSafety({
    device: { updateIntervalSec: 60, batteryPct: 80, lowBatteryPct: 20, voicePlan: true, ...device },
    check: {
      batteryHoursRemaining: 12,
      sosContactsState: "confirmed",
      memberCount: 2,
      reachableMemberCount: 2,
      hasPushToken: true,
      ...check,
    },
    alertPrefs: { sos: true, fall: true, fenceExit: true, reportTimeout: true, ...alertPrefs },
    fences: [{ lastInside: true, alertsOn: true }],
    lastSeenAgeMs: 29 * MINUTE_MS,
    hasPushProblem: false,
    ...overrides,
  }).filter((result) => getResultDefinition(result).status !== "passed");
}

test.each([
  [{}, []],
  [{ lastSeenAgeMs: null }, ["neverReported"]],
  [{ lastSeenAgeMs: 30 * MINUTE_MS }, ["reportTimedOut"]],
  [{ lastSeenAgeMs: 2 * HOUR_MS, device: { updateIntervalSec: 3600 } }, []],
  [{ check: { batteryHoursRemaining: 11.9 } }, ["batteryInsufficient"]],
  [{ check: { batteryHoursRemaining: 0 } }, ["batteryInsufficient"]],
  [{ check: { batteryHoursRemaining: null }, device: { batteryPct: null } }, ["batteryUnknown"]],
  [{ check: { batteryHoursRemaining: null }, device: { batteryPct: 19 } }, ["batteryLow"]],
  [{ fences: [] }, ["noFence"]],
  [{ fences: [{ lastInside: false, alertsOn: true }] }, ["outsideFences"]],
  [
    {
      fences: [
        { lastInside: false, alertsOn: true },
        { lastInside: true, alertsOn: false },
      ],
    },
    ["fenceMuted"],
  ],
  [{ device: { voicePlan: false } }, ["noVoicePlan"]],
  [{ check: { sosContactsState: "none" } }, ["noContacts"]],
  [{ check: { sosContactsState: "pending" } }, ["contactsPending"]],
  [{ check: { sosContactsState: "failed" } }, ["contactsFailed"]],
  [{ hasPushProblem: true }, ["pushDisabled"]],
  [{ check: { hasPushToken: false } }, ["pushDisabled"]],
  [{ alertPrefs: { sos: false } }, ["alertsMuted"]],
  [{ alertPrefs: { fenceExit: false } }, ["alertsMuted"]],
  [{ alertPrefs: { fenceEnter: false } }, []],
  [{ check: { reachableMemberCount: 1 } }, ["someMembersReachable"]],
  [{ check: { reachableMemberCount: 0 } }, ["noMemberReachable"]],
])("inputs %j give the nonPassing results %j", (overrides, expectedResults) => {
  expect(listNonPassingResults(overrides)).toEqual(expectedResults);
});
