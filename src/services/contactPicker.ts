export type ContactSelection = { status: "selected"; phoneNumbers: string[] } | { status: "cancelled" | "denied" };

export type PickContact = () => Promise<ContactSelection>;
