import { configureStore, type Store } from "@reduxjs/toolkit";
import { type Persistor, persistStore } from "redux-persist";

import { api } from "../api";
import { createKeyLoader } from "./encryptedStorage";
import type { ThunkDependencies } from "./hooks";
import { createRootReducer } from "./rootReducer";
import { SaleRepository } from "./saleRepository";
import { endSession, restoreSession } from "./sessionThunks";
import { CACHE_KEY_NAME, clearPreviousInstallation } from "./storedSession";
import { ApiClient } from "../api/client";
import type { DeviceServices } from "../device/services";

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
