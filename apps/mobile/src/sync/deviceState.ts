import { setupListeners } from "@reduxjs/toolkit/query";
import { AppState } from "react-native";

import { connectivityChanged, selectIsOnline } from "../store/connectivitySlice";
import type { AppThunk } from "../store/hooks";
import { appBackgrounded, appForegrounded } from "../store/lockSlice";

/**
 * Passes connectivity and foreground changes to the cache, the lock and the pending revocations.
 * Returns the function that stops watching.
 */
export function watchDeviceState(): AppThunk<() => void> {
  return (dispatch, getState, { client, services }) =>
    setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appStateSubscription = AppState.addEventListener("change", (state) => {
        if (state === "background") {
          dispatch(appBackgrounded(Date.now()));
        } else if (state === "active") {
          dispatch(appForegrounded(Date.now()));
        }
        dispatch(state === "active" ? onFocus() : onFocusLost());
      });
      const unsubscribeFromConnectivity = services.connectivity.subscribe((isOnline) => {
        if (isOnline !== selectIsOnline(getState())) {
          dispatch(connectivityChanged(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        }
        if (isOnline) {
          void client.retryRevocations();
        }
      });

      return () => {
        appStateSubscription.remove();
        unsubscribeFromConnectivity();
      };
    });
}
