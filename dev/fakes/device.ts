import { TOKENS_STORAGE_KEY } from "@cotalume/mobile/src/api/client";
import type { User } from "@cotalume/mobile/src/api/generated";
import type { DeviceServices } from "@cotalume/mobile/src/device/services";
import { INSTALLATION_MARKER_KEY } from "@cotalume/mobile/src/store/createStore";
import { SESSION_USER_ID_KEY } from "@cotalume/mobile/src/store/sessionThunks";

import { FakeApi } from "./api";
import { FakeBiometrics } from "./biometrics";
import { FakeConnectivity } from "./connectivity";
import { nodeCrypto } from "./crypto";
import { setDefaultResponses } from "./fixtures";
import { buildTokens } from "./fixtures/users";
import { FakeLiveUpdates } from "./liveUpdates";
import { FakeNotifications } from "./notifications";
import { FakeStorage } from "./storage";

/** A phone and its server, in memory. */
export class FakeDevice implements DeviceServices {
  readonly biometrics = new FakeBiometrics();
  readonly clipboard = { copyText: jest.fn().mockResolvedValue(undefined) };
  readonly connectivity = new FakeConnectivity();
  readonly crypto = nodeCrypto;
  readonly deviceInfo = { name: "Test phone", appVersion: "1.0.0", languageTag: "pt-BR" };
  readonly haptics = { playSuccess: jest.fn() };
  readonly links = { openUrl: jest.fn().mockResolvedValue(undefined) };
  readonly liveUpdates = new FakeLiveUpdates();
  readonly notifications = new FakeNotifications();
  readonly pdfFiles = { sharePdf: jest.fn(), savePdf: jest.fn(), deleteAll: jest.fn() };
  readonly splashScreen = { hide: jest.fn() };
  secureStorage = new FakeStorage();
  storage = new FakeStorage();

  readonly api = new FakeApi(this.connectivity);
  readonly server = { baseUrl: "https://api.example.com", adapter: this.api.handleRequest };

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
    this.secureStorage = new FakeStorage(this.secureStorage.values);
    this.storage = new FakeStorage(this.storage.values);
  }
}
