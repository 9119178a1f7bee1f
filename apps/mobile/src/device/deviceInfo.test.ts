import { Platform } from "react-native";

import { getNativeDeviceInfo } from "./deviceInfo";

jest.mock("expo-application", () => ({ nativeApplicationVersion: "1.2.0" }));
jest.mock("expo-device", () => ({}));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "pt-BR" }, { languageTag: "en-US" }] }));

test("reads the model, the version and the preferred language", () => {
  jest.requireMock("expo-device").modelName = "Moto G";

  expect(getNativeDeviceInfo()).toEqual({ name: "Moto G", appVersion: "1.2.0", languageTag: "pt-BR" });
});

test.each([null, "", " "])("uses the platform's name for modelName=%j", (modelName) => {
  jest.requireMock("expo-device").modelName = modelName;

  expect(getNativeDeviceInfo().name).toBe(Platform.OS);
});
