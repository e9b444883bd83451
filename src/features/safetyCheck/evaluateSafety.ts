import { getReportTimeoutMs, type Device, type Fence, type SafetyCheck, type User } from "@hereabouts/contract";
import type { SafetyResult } from "./safetyResults";

export interface SafetyInputs {
  device: Device;
  fences: Fence[];
  check: SafetyCheck;
  alertPrefs: User["alertPrefs"];
  /** null if the tracker has never reported. */
  lastSeenAgeMs: number | null;
  hasPushProblem: boolean;
}

/** An evening and the following night. */
const MIN_BATTERY_HOURS = 12;
const URGENT_ALERT_TYPES = ["sos", "fall", "fenceExit", "reportTimeout"] as const;
const RESULTS_BY_CONTACTS_STATE = {
  none: "noContacts",
  pending: "contactsPending",
  failed: "contactsFailed",
  confirmed: "contactsConfirmed",
} as const;

function evaluateReporting({ device, lastSeenAgeMs }: SafetyInputs): SafetyResult {
  if (lastSeenAgeMs === null) return "neverReported";
  return lastSeenAgeMs < getReportTimeoutMs(device.updateIntervalSec) ? "reporting" : "reportTimedOut";
}

function evaluateBattery({ device, check: { batteryHoursRemaining } }: SafetyInputs): SafetyResult {
  if (batteryHoursRemaining !== null)
    return batteryHoursRemaining < MIN_BATTERY_HOURS ? "batteryInsufficient" : "batterySufficient";
  return device.batteryPct !== null && device.batteryPct < device.lowBatteryPct ? "batteryLow" : "batteryUnknown";
}

function evaluateFences({ fences }: SafetyInputs): SafetyResult {
  if (fences.length === 0) return "noFence";
  if (fences.some((fence) => fence.lastInside && fence.alertsOn)) return "insideFence";
  return fences.some((fence) => fence.lastInside) ? "fenceMuted" : "outsideFences";
}

function evaluatePhone({ check, alertPrefs, hasPushProblem }: SafetyInputs): SafetyResult {
  if (hasPushProblem || !check.hasPushToken) return "pushDisabled";
  return URGENT_ALERT_TYPES.every((type) => alertPrefs[type]) ? "pushEnabled" : "alertsMuted";
}

function evaluateMembers({ check }: SafetyInputs): SafetyResult {
  if (check.reachableMemberCount === 0) return "noMemberReachable";
  return check.reachableMemberCount < check.memberCount ? "someMembersReachable" : "allMembersReachable";
}

/** Returns one result for each row of the safety check. */
export function evaluateSafety(inputs: SafetyInputs): SafetyResult[] {
  return [
    evaluatePhone(inputs),
    evaluateReporting(inputs),
    evaluateBattery(inputs),
    evaluateFences(inputs),
    inputs.device.voicePlan ? "voicePlan" : "noVoicePlan",
    RESULTS_BY_CONTACTS_STATE[inputs.check.sosContactsState],
    evaluateMembers(inputs),
  ];
}
