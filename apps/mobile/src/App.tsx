import type { Store } from "@reduxjs/toolkit";
import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { api } from "./api";
import { AppearanceProvider } from "./components/AppearanceProvider";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { SnackbarHost } from "./components/SnackbarHost";
import { type DeviceServices, ServicesContext } from "./device/services";
import { RootNavigator } from "./navigation/RootNavigator";
import { createAppStore } from "./store/createStore";
import { FONT_FILES } from "./theme/typography";

/** Returns null, with the splash screen still showing, until the stored state and the fonts are loaded. */
function useStartup(services: DeviceServices): Store | null {
  const [store, setStore] = useState<Store | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void createAppStore(services).then(setStore);
  }, [services]);

  useEffect(() => {
    if (isReady) {
      services.splashScreen.hide();
    }
  }, [isReady, services]);

  return isReady ? store : null;
}

export function App({ services }: { services: DeviceServices }): ReactNode {
  const store = useStartup(services);
  if (store === null) {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider>
              {/* Cached data that a screen cannot render would fail again, so a restart discards it. */}
              <ErrorBoundary onRestart={() => store.dispatch(api.util.resetApiState())}>
                <RootNavigator />
                <SnackbarHost />
              </ErrorBoundary>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
