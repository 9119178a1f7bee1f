import type { Store } from "@reduxjs/toolkit";
import { useFonts } from "expo-font";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { api } from "./api";
import { AppearanceProvider } from "./components/AppearanceProvider";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { SnackbarHost } from "./components/SnackbarHost";
import { type DeviceServices, ServicesContext } from "./device/services";
import { RootNavigator } from "./navigation/RootNavigator";
import { StartupErrorScreen } from "./screens/auth/StartupErrorScreen";
import { createAppStore, discardStoredSession } from "./store/createStore";
import { useAppDispatch, useAppSelector } from "./store/hooks";
import { selectSettings } from "./store/settingsSlice";
import { FONT_FILES } from "./theme/typography";

interface Startup {
  /** "loading", with the splash screen still showing, until the stored state and the fonts are loaded. */
  result: Store | "loading" | "failed";
  retry(prerequisite?: Promise<void>): void;
}

function useStartup(services: DeviceServices): Startup {
  const [result, setResult] = useState<Startup["result"]>("loading");
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = result !== "loading" && (areFontsLoaded || fontError !== null);

  const loadStore = useCallback(
    (prerequisite = Promise.resolve()) => {
      prerequisite.then(() => createAppStore(services)).then(setResult, () => setResult("failed"));
    },
    [services],
  );
  useEffect(() => loadStore(), [loadStore]);

  useEffect(() => {
    if (isReady) {
      services.splashScreen.hide();
    }
  }, [isReady, services]);

  return {
    result: isReady ? result : "loading",
    retry(prerequisite) {
      setResult("loading");
      loadStore(prerequisite);
    },
  };
}

function AppContent(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <AppearanceProvider settings={settings}>
      {/* Cached data that a screen cannot render would fail again, so a restart discards it. */}
      <ErrorBoundary onRestart={() => dispatch(api.util.resetApiState())}>
        <RootNavigator />
        <SnackbarHost />
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

export function App({ services }: { services: DeviceServices }): ReactNode {
  const { result, retry } = useStartup(services);
  if (result === "loading") {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {result === "failed" ? (
            <AppearanceProvider settings={{ theme: "system", language: "system" }}>
              <StartupErrorScreen
                onRetry={() => retry()}
                onDiscardSession={() => retry(discardStoredSession(services))}
              />
            </AppearanceProvider>
          ) : (
            <StoreProvider store={result}>
              <AppContent />
            </StoreProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
