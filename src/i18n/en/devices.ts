export const devices = {
  status: { online: "Online", stale: "Stale", offline: "Offline" },
  roles: { owner: "Owner", manager: "Manager", viewer: "Viewer" },
  waitingForFirstPosition: "Waiting for first position",
  voicePlanNeeded: "Voice plan needed",
  unavailable: {
    title: "This device is no longer available",
    message: "It was removed, or it is no longer shared with you.",
    action: "Go to Devices",
  },
  locate: {
    action: "Locate now",
    pending: "Waiting for the tracker to answer…",
    applied: "The tracker is looking for its position. It may not find one indoors.",
    located: "A new position has arrived",
    failed: "The tracker did not send its position. Try again.",
  },
} as const;
