import type { ContactSelection, PickContact } from "@/services/contactPicker";

function promptForContact(): ContactSelection {
  if (!confirm("Allow Hereabouts to access your contacts?")) return { status: "denied" };
  const text = prompt("The contact's phone numbers, separated by commas", "+1 415 555 0142, +1 415 555 0187");
  if (text === null) return { status: "cancelled" };
  return { status: "selected", phoneNumbers: text.split(",").flatMap((number) => number.trim() || []) };
}

/** Browser dialogs stand in for the permission request and the contact list. */
export const pickContact: PickContact = () => Promise.resolve(promptForContact());
