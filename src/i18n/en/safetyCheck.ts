export const safetyCheck = {
  title: "Safety check",
  question: "Will I hear if something happens tonight?",
  ringValue: "{{passed}}/{{total}}",
  ringLabel: "fine",
  failureCount_zero: "No problems found",
  failureCount_one: "{{count}} thing to fix",
  failureCount_other: "{{count}} things to fix",
  groups: { failed: "To fix", inconclusive: "Good to know", passed: "Fine" },
  offline: { title: "The check needs a connection", message: "While this phone is offline, alerts may not reach it." },
  askRole: { owner: "Only the owner can change this.", manager: "Ask the owner or a manager to change this." },
  results: {
    reporting: { title: "The tracker is reporting", description: "Last heard {{lastSeenAge}}" },
    neverReported: {
      title: "The tracker has never reported",
      description: "Switch it on, and check that its SIM has mobile data.",
    },
    reportTimedOut: {
      title: "The tracker is silent",
      description: "Last heard {{lastSeenAge}}. Check that it is on, charged and has a signal.",
    },
    batterySufficient: {
      title: "The battery should last about {{batteryDuration}}",
      description: "At its recent rate of use",
    },
    batteryInsufficient: {
      title: "The battery may not last the night",
      description: "About {{batteryDuration}} left. Charge the tracker now.",
    },
    batteryLow: { title: "The battery is low", description: "Charge the tracker now." },
    batteryUnknown: {
      title: "Battery life is not known yet",
      description: "There is too little data to say how long it will last.",
    },
    insideFence: { title: "Inside a fence", description: "Leaving it raises an alert" },
    noFence: { title: "No fence", description: "Draw one around home to hear if the tracker leaves." },
    fenceMuted: { title: "The fence's alerts are off", description: "Switch them on to hear if the tracker leaves." },
    outsideFences: { title: "Not inside a fence", description: "Draw one around where the tracker is staying." },
    voicePlan: { title: "Has a voice plan", description: "You can call the tracker, and it can call for help" },
    noVoicePlan: {
      title: "No voice plan",
      description: "Add calls to the tracker's SIM, then switch the voice plan on here.",
    },
    contactsConfirmed: { title: "SOS contacts are confirmed", description: "The tracker has their numbers" },
    noContacts: { title: "No SOS contacts", description: "Add the numbers that the tracker should call." },
    contactsPending: {
      title: "SOS contacts are not confirmed yet",
      description: "Keep the tracker switched on until it confirms them.",
    },
    contactsFailed: {
      title: "SOS contacts did not reach the tracker",
      description: "Check that it is on, then send them again.",
    },
    pushEnabled: { title: "This phone can receive an SOS", description: "Keep it charged, with the sound on" },
    pushDisabled: { title: "This phone cannot receive an SOS", description: "{{pushCause}} {{pushAdvice}}" },
    alertsMuted: {
      title: "Urgent alerts are switched off",
      description: "Switch on SOS, Falls, Leaving a fence and Silent tracker in Settings.",
    },
    allMembersReachable: {
      title: "{{memberRatio}} can receive an SOS",
      description: "It repeats until someone acknowledges it",
    },
    someMembersReachable: {
      title: "{{memberRatio}} can receive an SOS",
      description: "Each member needs to be signed in, with notifications and SOS alerts on.",
    },
    noMemberReachable: {
      title: "Nobody can receive an SOS",
      description: "Set up this phone, or invite someone who can respond.",
    },
  },
  pushAdvice: {
    serverUnavailable: "Ask them to switch notifications on.",
    undetermined: "Tap to allow them.",
    denied: "Tap to switch them on.",
    unregistered: "Tap to try again.",
  },
  memberRatio_one: "{{reachable}} of {{count}} member",
  memberRatio_other: "{{reachable}} of {{count}} members",
  testAlert: {
    action: "Send a test alert",
    hint: "It sounds like an SOS, and goes to this phone only.",
    received: "The test alert arrived. If you did not hear it, check this phone's volume and Do Not Disturb.",
    timedOut:
      "The test alert did not arrive while the app was open. Check your connection and notification settings, then try again.",
  },
} as const;
