import { setupListeners } from "@reduxjs/toolkit/query";
import { AppState } from "react-native";

import { connectivityChanged, selectIsOnline } from "../store/connectivitySlice";
import type { AppThunk } from "../store/hooks";

/** Refetches on reconnecting and on returning to the foreground. Returns the function that stops watching. */
export function watchDeviceState(): AppThunk<() => void> {
  return (dispatch, getState, { services }) =>
    setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appStateSubscription = AppState.addEventListener("change", (state) => {
        dispatch(state === "active" ? onFocus() : onFocusLost());
      });
      const unsubscribeFromConnectivity = services.connectivity.subscribe((isOnline) => {
        if (isOnline !== selectIsOnline(getState())) {
          dispatch(connectivityChanged(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        }
      });

      return () => {
        appStateSubscription.remove();
        unsubscribeFromConnectivity();
      };
    });
}
