import { createContext, use } from "react";

import type { Appearance } from "./appearance";
import type { Biometrics } from "./biometrics";
import type { Clipboard } from "./clipboard";
import type { Connectivity } from "./connectivity";
import type { CryptoService } from "./crypto";
import type { DatePicker } from "./datePicker";
import type { DeviceInfo } from "./deviceInfo";
import type { DocumentPicker } from "./documentPicker";
import type { FileStorage } from "./fileStorage";
import type { Haptics } from "./haptics";
import type { Links } from "./links";
import type { LiveUpdates } from "./liveUpdates";
import type { Notifications } from "./notifications";
import type { PdfFiles } from "./pdfFiles";
import type { ServerConnection } from "./server";
import type { SplashScreen } from "./splashScreen";
import type { KeyValueStorage, SecureStorage } from "./storage";
import type { TemporaryFiles } from "./temporaryFiles";
import type { Uploads } from "./uploads";

/** Everything that the app needs from the phone. Each entry point passes its own implementation to `<App>`. */
export interface DeviceServices {
  appearance: Appearance;
  biometrics: Biometrics;
  clipboard: Clipboard;
  connectivity: Connectivity;
  crypto: CryptoService;
  datePicker: DatePicker;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  links: Links;
  liveUpdates: LiveUpdates;
  notifications: Notifications;
  pdfFiles: PdfFiles;
  secureStorage: SecureStorage;
  server: ServerConnection;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  temporaryFiles: TemporaryFiles;
  uploads: Uploads;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error("useServices was called outside ServicesContext");
  }
  return services;
}
