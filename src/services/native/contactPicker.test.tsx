import { Contact, requestPermissionsAsync } from "expo-contacts";
import { pickContact } from "./contactPicker";

jest.mock("expo-contacts", () => ({ Contact: { presentPicker: jest.fn() }, requestPermissionsAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test("returns the phone numbers of the picked contact", async () => {
  Contact.presentPicker.mockResolvedValue({ getPhones: async () => [{ number: "07700 900123" }, { label: "work" }] });
  expect(await pickContact()).toEqual({ status: "selected", phoneNumbers: ["07700 900123"] });
});

test("reports a cancelled picker", async () => {
  Contact.presentPicker.mockResolvedValue(null);
  expect(await pickContact()).toEqual({ status: "cancelled" });
});

test("does not open the picker without the permission", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickContact()).toEqual({ status: "denied" });
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

test("an unreadable contact counts as denied only under limited access", async () => {
  Contact.presentPicker.mockResolvedValue({ getPhones: () => Promise.reject(new Error("Contact not found")) });
  await expect(pickContact()).rejects.toThrow("Contact not found");
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: "limited" });
  expect(await pickContact()).toEqual({ status: "denied" });
});
