import { nativeAppearance } from "./appearance";
import { nativeBiometrics } from "./biometrics";
import { nativeClipboard } from "./clipboard";
import { createNativeConnectivity } from "./connectivity";
import { nativeCrypto } from "./crypto";
import { nativeDatePicker } from "./datePicker";
import { getNativeDeviceInfo } from "./deviceInfo";
import { nativeDocumentPicker } from "./documentPicker";
import { nativeFileStorage } from "./fileStorage";
import { nativeHaptics } from "./haptics";
import { nativeLinks } from "./links";
import { createSocketLiveUpdates } from "./liveUpdates";
import { createNativeNotifications } from "./notifications";
import { nativePdfFiles } from "./pdfFiles";
import { getApiBaseUrl } from "./server";
import type { DeviceServices } from "./services";
import { nativeSplashScreen } from "./splashScreen";
import { nativeSecureStorage, nativeStorage } from "./storage";
import { nativeTemporaryFiles } from "./temporaryFiles";
import { nativeUploads } from "./uploads";

export function createNativeServices(): DeviceServices {
  const baseUrl = getApiBaseUrl();
  return {
    appearance: nativeAppearance,
    biometrics: nativeBiometrics,
    clipboard: nativeClipboard,
    connectivity: createNativeConnectivity(baseUrl),
    crypto: nativeCrypto,
    datePicker: nativeDatePicker,
    deviceInfo: getNativeDeviceInfo(),
    documentPicker: nativeDocumentPicker,
    fileStorage: nativeFileStorage,
    haptics: nativeHaptics,
    links: nativeLinks,
    liveUpdates: createSocketLiveUpdates(baseUrl),
    notifications: createNativeNotifications(),
    pdfFiles: nativePdfFiles,
    secureStorage: nativeSecureStorage,
    server: { baseUrl },
    splashScreen: nativeSplashScreen,
    storage: nativeStorage,
    temporaryFiles: nativeTemporaryFiles,
    uploads: nativeUploads,
  };
}
