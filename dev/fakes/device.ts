import { TOKENS_STORAGE_KEY } from "@cotalume/mobile/src/api/client";
import type { User } from "@cotalume/mobile/src/api/generated";
import type { DeviceServices } from "@cotalume/mobile/src/device/services";
import { INSTALLATION_MARKER_KEY, SESSION_USER_ID_KEY } from "@cotalume/mobile/src/store/storedSession";

import { FakeApi } from "./api";
import { FakeBiometrics } from "./biometrics";
import { FakeConnectivity } from "./connectivity";
import { nodeCrypto } from "./crypto";
import { fakeDatePicker } from "./datePicker";
import { FakeFileStorage, FakeTemporaryFiles } from "./files";
import { setDefaultResponses } from "./fixtures";
import { photoBytes } from "./fixtures/sales";
import { buildTokens } from "./fixtures/users";
import { FakeLiveUpdates } from "./liveUpdates";
import { FakeNotifications } from "./notifications";
import { FakeStorage } from "./storage";
import { createFakeUploads } from "./uploads";

/** A phone and its server, in memory. */
export class FakeDevice implements DeviceServices {
  readonly appearance = { setTheme: jest.fn() };
  readonly biometrics = new FakeBiometrics();
  readonly clipboard = { copyText: jest.fn().mockResolvedValue(undefined) };
  readonly connectivity = new FakeConnectivity();
  readonly crypto = nodeCrypto;
  readonly datePicker = fakeDatePicker;
  readonly deviceInfo = { name: "Test phone", appVersion: "1.0.0", languageTag: "pt-BR" };
  readonly documentPicker = {
    pickDocument: jest.fn().mockResolvedValue({ status: "picked", bytes: photoBytes }),
    recoverPendingPhoto: jest.fn().mockResolvedValue({ status: "cancelled" }),
    openCameraSettings: jest.fn().mockResolvedValue(undefined),
  };
  readonly haptics = { playSuccess: jest.fn() };
  readonly links = { openUrl: jest.fn().mockResolvedValue(undefined) };
  readonly liveUpdates = new FakeLiveUpdates();
  readonly notifications = new FakeNotifications();
  readonly pdfFiles = { sharePdf: jest.fn(), savePdf: jest.fn(), deleteAll: jest.fn() };
  readonly splashScreen = { hide: jest.fn() };
  readonly temporaryFiles = new FakeTemporaryFiles();
  fileStorage = new FakeFileStorage();
  secureStorage = new FakeStorage();
  storage = new FakeStorage();

  readonly api = new FakeApi(this.connectivity);
  readonly server = { baseUrl: "https://api.example.com", adapter: this.api.handleRequest };
  readonly uploads = createFakeUploads(this.api, this.temporaryFiles);

  /** With `signedInUser`, the phone holds that user's tokens. */
  constructor(signedInUser?: User) {
    setDefaultResponses(this.api);
    if (signedInUser) {
      this.api.setResponse("getUser", signedInUser);
      this.storage.values.set(INSTALLATION_MARKER_KEY, "true");
      this.secureStorage.values.set(SESSION_USER_ID_KEY, signedInUser.id);
      this.secureStorage.values.set(TOKENS_STORAGE_KEY, JSON.stringify(buildTokens(signedInUser)));
    }
  }

  /** Keeps what is stored so far. As in a killed process, the running app's later writes are lost. */
  detachStorage(): void {
    this.fileStorage = new FakeFileStorage(this.fileStorage.files);
    this.secureStorage = new FakeStorage(this.secureStorage.values);
    this.storage = new FakeStorage(this.storage.values);
  }
}
