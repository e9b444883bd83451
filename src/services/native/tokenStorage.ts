import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "../tokenStorage";

// Readable when iOS starts the app while the phone is locked, and never restored to another phone.
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Every session writes to AsyncStorage, which only an uninstallation empties. A read error must not end a session. */
function isNewInstallation(): Promise<boolean> {
  return AsyncStorage.getAllKeys().then(
    (keys) => keys.length === 0,
    () => false,
  );
}

export const tokenStorage: TokenStorage = {
  // The iOS keychain outlives the app, and would sign in whoever installs it next as the previous user.
  getItem: async (key) => ((await isNewInstallation()) ? null : SecureStore.getItemAsync(key, OPTIONS)),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
