import { storageKeys } from "@/lib/storage";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { tokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => "token"),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => AsyncStorage.setItem(storageKeys.serverTimeOffset, "0"));

test("every operation uses the secure store, restricted to this phone", async () => {
  const expectedOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  await tokenStorage.setItem("key", "token");
  await tokenStorage.getItem("key");
  await tokenStorage.removeItem("key");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "token", expectedOptions);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith("key", expectedOptions);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("key", expectedOptions);
});

test("the token of an earlier installation is ignored", async () => {
  expect(await tokenStorage.getItem("key")).toBe("token");
  await AsyncStorage.clear();
  expect(await tokenStorage.getItem("key")).toBeNull();
});

test("an unreadable AsyncStorage does not hide the token", async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("Database is corrupt"));
  expect(await tokenStorage.getItem("key")).toBe("token");
});
