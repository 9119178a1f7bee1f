import { nativeApplicationVersion } from "expo-application";
import { modelName } from "expo-device";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";

export interface DeviceInfo {
  name: string;
  appVersion: string;
  languageTag: string;
}

export function getNativeDeviceInfo(): DeviceInfo {
  return {
    // The server refuses a sign-in whose device name is empty.
    name: modelName?.trim() || Platform.OS,
    appVersion: nativeApplicationVersion ?? "",
    languageTag: getLocales()[0].languageTag,
  };
}
