export const RESULT_STATUSES = ["failed", "inconclusive", "passed"] as const;
export type ResultStatus = (typeof RESULT_STATUSES)[number];

interface ResultDefinition {
  status: ResultStatus;
  /** Where the user can act on the result: a screen, or the remedy of usePushProblem. */
  target?: "DeviceDetails" | "EditDevice" | "Fences" | "SosContacts" | "Sharing" | "Settings" | "pushRemedy";
  minimumRole?: "manager" | "owner";
}

const DEFINITIONS_BY_RESULT = {
  reporting: { status: "passed" },
  neverReported: { status: "failed", target: "DeviceDetails" },
  reportTimedOut: { status: "failed", target: "DeviceDetails" },
  batterySufficient: { status: "passed" },
  batteryInsufficient: { status: "failed", target: "DeviceDetails" },
  batteryLow: { status: "failed", target: "DeviceDetails" },
  batteryUnknown: { status: "inconclusive" },
  insideFence: { status: "passed" },
  noFence: { status: "failed", target: "Fences", minimumRole: "manager" },
  fenceMuted: { status: "failed", target: "Fences", minimumRole: "manager" },
  outsideFences: { status: "failed", target: "Fences", minimumRole: "manager" },
  voicePlan: { status: "passed" },
  noVoicePlan: { status: "failed", target: "EditDevice", minimumRole: "owner" },
  contactsConfirmed: { status: "passed" },
  noContacts: { status: "failed", target: "SosContacts", minimumRole: "manager" },
  contactsPending: { status: "failed", target: "DeviceDetails" },
  contactsFailed: { status: "failed", target: "DeviceDetails", minimumRole: "manager" },
  pushEnabled: { status: "passed" },
  pushDisabled: { status: "failed", target: "pushRemedy" },
  alertsMuted: { status: "failed", target: "Settings" },
  allMembersReachable: { status: "passed" },
  someMembersReachable: { status: "inconclusive", target: "Sharing" },
  noMemberReachable: { status: "failed", target: "Sharing" },
} satisfies Record<string, ResultDefinition>;

export type SafetyResult = keyof typeof DEFINITIONS_BY_RESULT;

export function getResultDefinition(result: SafetyResult): ResultDefinition {
  return DEFINITIONS_BY_RESULT[result];
}

export function filterResults(results: SafetyResult[], status: ResultStatus): SafetyResult[] {
  return results.filter((result) => DEFINITIONS_BY_RESULT[result].status === status);
}
