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
} as const;
