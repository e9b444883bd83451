import { queryClient } from "@/api/queryClient";
import { storageKeys } from "@/lib/storage";
import { createFix } from "@hereabouts/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { AppRegistry, Linking } from "react-native";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { version: "1.0.0", scheme: "hereabouts", extra: { apiUrl: "http://127.0.0.1:0" } } },
}));
jest.mock("expo-secure-store", () => ({ getItemAsync: jest.fn(async () => null), deleteItemAsync: jest.fn() }));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  getLastNotificationResponse: () => null,
}));

const ID = "5e7d2c14-3b8a-4f6d-8c21-9a4b6e0f3d02";
const FIX = createFix(ID, new Date(), { lat: 48.85, lng: 2.29, accuracyM: 12, speedKmh: null, source: "gps" });
const DEVICE = {
  ...{ id: ID, ownerId: ID, imei: "350000001234562", name: "Rosa", simNumber: "+14155550123", role: "owner" },
  ...{ voicePlan: true, updateIntervalSec: 60, lowBatteryPct: 20, sosContacts: [], photoUrl: null, status: "online" },
  ...{ lastFixId: FIX.id, lastFix: FIX, lastSeenAt: FIX.ts, batteryPct: 76, firmware: "1.2" },
};
const ALERT = {
  ...{ ...FIX, id: ID, deviceName: "Rosa", type: "sos", receivedAt: FIX.ts, positionTs: FIX.ts, state: "open" },
  ...{ fenceId: null, fenceName: null, batteryPct: null, lastSeenAt: null, ackBy: null, ackByEmail: null, ackAt: null },
};

let App;

beforeAll(() => {
  // The phone has no network, so the app shows its saved data.
  global.fetch = jest.fn().mockRejectedValue(new TypeError("Network request failed"));
  global.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(console, "error");
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../index");
  App = registerComponent.mock.calls.findLast(([name]) => name === "main")[1]();
});
// On a slow machine, the timer of a list fires between two act() calls.
afterEach(() =>
  expect(console.error.mock.calls.filter(([message]) => !/not wrapped in act/.test(message))).toEqual([]),
);
afterAll(() => queryClient.clear());

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name }, { timeout: 20_000 });
  await act(async () => fireEvent.press(control));
}

test("without a stored token, the phone entry point renders Sign in", async () => {
  render(<App />);
  await pressControl("button", "Sign in");
  expect(await screen.findByText("Enter an email address")).toBeOnTheScreen();
});

test("with a stored token, it renders the saved device on the Google map and on every tab", async () => {
  SecureStore.getItemAsync.mockImplementation(async (key) => (key === "sessionToken" ? "token" : null));
  await AsyncStorage.setItem(storageKeys.devices, JSON.stringify([DEVICE]));
  await AsyncStorage.setItem(storageKeys.alerts, JSON.stringify([ALERT]));
  render(<App />);

  await pressControl("radio", /Rosa/);
  await pressControl("button", "Call");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550123");

  await pressControl("tab", "Devices");
  await pressControl("button", /Rosa/);
  for (const title of ["Safety check", "Fences", "Health", "History", "Sharing"]) {
    await pressControl("button", new RegExp(title));
    expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
    await pressControl("button", "Back");
  }
  await pressControl("button", "Back");

  await pressControl("tab", "Settings");
  expect(await screen.findByText("Sign out")).toBeOnTheScreen();
  await pressControl("tab", /Alerts/);
  await pressControl("button", /SOS/);
  expect(await screen.findByRole("button", { name: "Call device" })).toBeEnabled();
}, 180_000);
