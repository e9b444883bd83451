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
for (const name of [
  "RNMapsAirModule",
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
]) {
  NativeModules[name] = {};
}
Object.assign(globalThis.expo.modules, {
  ExpoContactsNext: { Contact: class {} },
  ExpoNotificationChannelManager: { getNotificationChannelAsync: jest.fn(), setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
});
