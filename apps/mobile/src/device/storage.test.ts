import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { nativeSecureStorage, nativeStorage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("stores a secret for this device only, without binding it to the enrolled fingerprints", async () => {
  await nativeSecureStorage.setItem("cache.key", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("cache.key", "secret", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

test("does not report a keystore failure as a missing secret", async () => {
  getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));

  await expect(nativeSecureStorage.getItem("cache.key")).rejects.toThrow("Could not decrypt the value");
});

test("deletes a secret", async () => {
  await nativeSecureStorage.removeItem("cache.key");

  expect(deleteItemAsync).toHaveBeenCalledWith("cache.key", expect.anything());
});

test("lists the keys of the unencrypted storage", async () => {
  await nativeStorage.setItem("installed", "true");

  expect(await nativeStorage.getAllKeys()).toEqual(["installed"]);
});
