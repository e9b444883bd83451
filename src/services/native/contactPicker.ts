import { Contact, requestPermissionsAsync } from "expo-contacts";
import type { PickContact } from "../contactPicker";

export const pickContact: PickContact = async () => {
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) return { status: "denied" };
  const contact = await Contact.presentPicker();
  if (!contact) return { status: "cancelled" };
  try {
    const phones = await contact.getPhones();
    return { status: "selected", phoneNumbers: phones.flatMap(({ number }) => number || []) };
  } catch (error) {
    // With limited access on iOS, the picker also lists contacts that the app may not read.
    if (accessPrivileges === "limited") return { status: "denied" };
    throw error;
  }
};
