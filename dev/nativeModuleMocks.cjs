/* global jest */
// Each library's own mock of its native module. jest-expo mocks Expo's modules.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// The native modules below have no published mock.
const { NativeModules, UIManager } = require("react-native");
UIManager.hasViewManagerConfig = () => true;
for (const name of ["RNMapsAirModule", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[name] = {};
}
NativeModules.RNCDatePicker = { open: jest.fn(), dismiss: jest.fn(async () => true) };
Object.assign(globalThis.expo.modules, {
  ExpoContactsNext: { Contact: class {} },
  ExpoNotificationChannelManager: { getNotificationChannelAsync: jest.fn(), setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
});

// Hermes implements only this part of Intl.
const HERMES_INTL_NAMES = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_NAMES.includes(name)) delete Intl[name];
}
