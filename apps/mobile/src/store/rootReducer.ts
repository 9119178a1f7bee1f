import { combineReducers } from "@reduxjs/toolkit";
import { createTransform, persistReducer, type Storage } from "redux-persist";

import { api } from "../api";
import { connectivitySlice } from "./connectivitySlice";
import { createEncryptedStorage } from "./encryptedStorage";
import { localSalesSlice } from "./localSalesSlice";
import { lockSlice } from "./lockSlice";
import { selectPersistedEntries } from "./offlineCache";
import { outboxSlice } from "./outboxSlice";
import { remindersSlice } from "./remindersSlice";
import { sessionSlice } from "./sessionSlice";
import { settingsSlice } from "./settingsSlice";
import { snackbarSlice } from "./snackbarSlice";
import type { DeviceServices } from "../device/services";

// A sync updates many queries in a burst, and each write encrypts the whole cache.
const CACHE_WRITE_INTERVAL_MS = 100;

function createCacheStorage(services: DeviceServices, cacheKey: string): Storage {
  const storage = createEncryptedStorage(services, async () => cacheKey);
  // An undecryptable value reads as missing, so its data is fetched again and overwrites it.
  return { ...storage, getItem: (key) => storage.getItem(key).catch(() => null) };
}

/** To change a stored shape, raise that slice's `version` and give it a `migrate` function. */
export function createRootReducer(services: DeviceServices, cacheKey: string) {
  // With a timeout, redux-persist would overwrite the stored state of a slow phone with the initial state.
  const options = { storage: createCacheStorage(services, cacheKey), timeout: 0 };

  return combineReducers({
    api: persistReducer<ReturnType<typeof api.reducer>>(
      {
        ...options,
        key: api.reducerPath,
        version: 1,
        whitelist: ["queries", "provided", "mutations"],
        transforms: [
          createTransform(selectPersistedEntries, null, { whitelist: ["queries"] }),
          // RTK Query expects this key, but a mutation's result can hold tokens.
          createTransform(() => ({}), null, { whitelist: ["mutations"] }),
        ],
        throttle: CACHE_WRITE_INTERVAL_MS,
      },
      api.reducer,
    ),
    lock: persistReducer({ ...options, key: "lock", version: 1, whitelist: ["unsyncedChoice"] }, lockSlice.reducer),
    session: persistReducer({ ...options, key: "session", version: 1, blacklist: ["endReason"] }, sessionSlice.reducer),
    settings: persistReducer({ ...options, key: "settings", version: 1 }, settingsSlice.reducer),
    reminders: persistReducer(
      { ...options, key: "reminders", version: 1, whitelist: ["records"] },
      remindersSlice.reducer,
    ),
    connectivity: connectivitySlice.reducer,
    localSales: localSalesSlice.reducer,
    outbox: outboxSlice.reducer,
    snackbar: snackbarSlice.reducer,
  });
}
