import appConfig from "@cotalume/mobile/app.json";
import { createSocketLiveUpdates } from "@cotalume/mobile/src/device/liveUpdates";
import type { DeviceServices } from "@cotalume/mobile/src/device/services";

import { browserBiometrics } from "./biometrics";
import { browserConnectivity } from "./connectivity";
import { browserCrypto } from "./crypto";
import { browserDatePicker } from "./datePicker";
import { browserDocumentPicker } from "./documentPicker";
import { browserFileStorage } from "./fileStorage";
import { browserNotifications } from "./notifications";
import { browserPdfFiles } from "./pdfFiles";
import { createBrowserStorage } from "./storage";
import { browserTemporaryFiles } from "./temporaryFiles";
import { browserUploads } from "./uploads";

// The end-to-end tests run their own API and name its port in the page's address.
const apiPort = new URLSearchParams(location.search).get("apiPort") ?? process.env.EXPO_PUBLIC_API_PORT;
const baseUrl = `http://${location.hostname}:${apiPort}`;

export const browserServices: DeviceServices = {
  appearance: { setTheme: () => undefined },
  biometrics: browserBiometrics,
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  connectivity: browserConnectivity,
  crypto: browserCrypto,
  datePicker: browserDatePicker,
  deviceInfo: { name: "Navegador", appVersion: appConfig.expo.version, languageTag: navigator.language },
  documentPicker: browserDocumentPicker,
  fileStorage: browserFileStorage,
  haptics: { playSuccess: () => undefined },
  links: { openUrl: async (url) => void window.open(url) },
  liveUpdates: createSocketLiveUpdates(baseUrl),
  notifications: browserNotifications,
  pdfFiles: browserPdfFiles,
  secureStorage: createBrowserStorage("secure:"),
  server: { baseUrl },
  splashScreen: { hide: () => undefined },
  storage: createBrowserStorage("storage:"),
  temporaryFiles: browserTemporaryFiles,
  uploads: browserUploads,
};
