import * as SecureStore from "expo-secure-store";
import { tokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test("every operation uses the secure store, restricted to this phone", async () => {
  const expectedOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  await tokenStorage.setItem("key", "token");
  await tokenStorage.getItem("key");
  await tokenStorage.removeItem("key");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "token", expectedOptions);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith("key", expectedOptions);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("key", expectedOptions);
});
