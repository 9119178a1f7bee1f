import AsyncStorage from "@react-native-async-storage/async-storage";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** The keychain or keystore. Keys match `[\w.-]+`, and values stay under 2 KB. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage. Android allows about 2 MB per value and 6 MB in total. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

// Secrets stay readable while the screen is locked, and are not restored from a backup onto another device.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export const nativeStorage: KeyValueStorage = AsyncStorage;
