import { configureStore, type Store } from "@reduxjs/toolkit";
import { type Persistor, persistStore } from "redux-persist";

import { api } from "../api";
import { createKeyLoader } from "./encryptedStorage";
import type { ThunkDependencies } from "./hooks";
import { LOCK_CHOICES_KEY } from "./lockChoices";
import { createRootReducer } from "./rootReducer";
import { SaleRepository } from "./saleRepository";
import { endSession, restoreSession, SESSION_USER_ID_KEY } from "./sessionThunks";
import { ApiClient, TOKENS_STORAGE_KEY } from "../api/client";
import type { DeviceServices } from "../device/services";

export const INSTALLATION_MARKER_KEY = "installed";
const CACHE_KEY_NAME = "cache.key";

/** Deletes the session without reading it. The cache becomes undecryptable; unsent sales have keys of their own. */
export async function discardStoredSession({ secureStorage }: DeviceServices): Promise<void> {
  // The tokens go first, so that a failure never leaves them without their lock.
  for (const key of [TOKENS_STORAGE_KEY, SESSION_USER_ID_KEY, CACHE_KEY_NAME, LOCK_CHOICES_KEY]) {
    await secureStorage.removeItem(key);
  }
}

/** The iOS keychain survives an uninstall, so a new installation could find the previous one's session. */
async function clearPreviousInstallation(services: DeviceServices): Promise<void> {
  if ((await services.storage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await discardStoredSession(services);
    await services.storage.setItem(INSTALLATION_MARKER_KEY, "true");
  }
}

/** Resolves once the stored state and session are loaded. Rejects if the phone's storage fails. */
export async function createAppStore(services: DeviceServices): Promise<Store> {
  await clearPreviousInstallation(services);
  // Loaded before rehydration, which would take a keystore failure for a damaged cache and overwrite it.
  const cacheKey = await createKeyLoader(services, CACHE_KEY_NAME)();

  const dependencies: ThunkDependencies = {
    services,
    client: new ApiClient(services.server, services.secureStorage, () => void store.dispatch(endSession("revoked"))),
    saleRepository: new SaleRepository(services),
    flushState: () => persistor.flush(),
  };

  const store = configureStore({
    reducer: createRootReducer(services, cacheKey),
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default batching waits for an animation frame, which never comes in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });

  const persistor = await rehydrateStore(store);
  await store.dispatch(restoreSession());
  return store;
}

function rehydrateStore(store: Store): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
