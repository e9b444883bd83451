export const settings = {
  notifications: {
    label: "Notify me about",
    note: "Every alert still appears in the Alerts tab.",
    emergencyMuted: "You will not hear about this emergency unless the app is open.",
    types: {
      sos: { title: "SOS", description: "The SOS button is pressed" },
      fall: { title: "Falls", description: "A tracker detects a fall" },
      fenceExit: { title: "Leaving a fence", description: "Someone leaves a fenced area" },
      fenceEnter: { title: "Arrivals", description: "At fences with arrival alerts on" },
      reportTimeout: { title: "Silent tracker", description: "A tracker stops reporting" },
      lowBattery: { title: "Low battery", description: "A tracker needs charging" },
    },
  },
  appearance: { label: "Appearance", system: "Same as phone", light: "Light", dark: "Dark" },
  account: "Account",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "This phone will get no alerts, not even an SOS, until you sign in again.",
  },
  privacy: {
    title: "Privacy",
    headline: "Only the people you choose",
    summary:
      "A position is shown to the device's owner and to the people they invite. There is no advertising or analytics.",
    groups: { stored: "What is stored", retention: "For how long", access: "Who sees it" },
    topics: {
      account: {
        title: "Your account",
        description:
          "Your email address, your password in a form that cannot be read back, your alert choices, and an address for notifying this phone.",
      },
      devices: {
        title: "Each device",
        description:
          "Its ID, name, photo, phone numbers and fences, and the positions, battery levels, health readings and alerts that it reports.",
      },
      phone: {
        title: "Not your own position",
        description:
          "Your phone's location only draws your dot on the map. Of your contacts, only a number that you pick is saved.",
      },
      history: {
        title: "90 days of history",
        description: "Older positions, health readings and alerts are erased every night.",
      },
      savedData: {
        title: "A copy on this phone",
        description:
          "Devices, fences, recent alerts and the last 24 hours are kept for use offline, until you sign out.",
      },
      deletion: {
        title: "Until you delete it",
        description:
          "Removing a device or deleting your account ends all access at once. The data is erased within 30 days.",
      },
      members: {
        title: "Members of a device",
        description:
          "They see its position, history, health and alerts, and each other's email addresses. The owner can end their access at any time.",
      },
      provider: {
        title: "Your provider",
        description: "Whoever runs your Hereabouts service stores this data on their server.",
      },
      platforms: {
        title: "Apple and Google",
        description:
          "Notifications pass through them with the device's name and the kind of alert, never a position. Google Maps learns which area you view.",
      },
    },
  },
  about: {
    title: "About",
    version: "Version {{version}}",
    summary: "See where someone you care about is, and hear at once when they need you.",
    limitsLabel: "Good to know",
    limits: {
      emergency: {
        title: "Not an emergency service",
        description:
          "Hereabouts alerts the people who share a device. If someone is in danger, call your local emergency number.",
      },
      coverage: {
        title: "Alerts need a signal",
        description:
          "The tracker needs charge and mobile coverage, and your phone needs internet. A muted phone may stay silent.",
      },
      accuracy: {
        title: "Readings are estimates",
        description:
          "Positions are less exact indoors. A tracker can miss a fall, and its health readings are not medical advice.",
      },
    },
  },
  deletion: {
    action: "Delete my account and data",
    title: "Delete account",
    offline: { title: "Deleting needs a connection", message: "You can continue as soon as you are back online." },
    warning: "This cannot be undone",
    account: {
      title: "Your account is erased",
      description: "You are signed out on every phone, and leave the devices shared with you.",
    },
    devices_one: "{{count}} device is removed",
    devices_other: "{{count}} devices are removed",
    devicesDescription: "Positions, health readings, fences and alerts are erased within 30 days.",
    people_zero: "Nobody else loses access",
    people_one: "{{count}} other person loses access",
    people_other: "{{count}} other people lose access",
    peopleDescription: "They get no more alerts from your devices, not even an SOS. We tell them by email.",
    keyword: "DELETE",
    fieldLabel: "Type DELETE to confirm",
    fieldHint: "In capital letters",
  },
} as const;
