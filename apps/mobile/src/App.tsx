import { type ReactNode, useEffect } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { api } from "./api";
import { AppearanceProvider } from "./components/AppearanceProvider";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { SnackbarHost } from "./components/SnackbarHost";
import { type DeviceServices, ServicesContext } from "./device/services";
import { useStartup } from "./hooks/useStartup";
import { RootNavigator } from "./navigation/RootNavigator";
import { StartupErrorScreen } from "./screens/auth/StartupErrorScreen";
import { useAppDispatch, useAppSelector } from "./store/hooks";
import { selectIsLockedAtStart } from "./store/lockSlice";
import { selectSettings } from "./store/settingsSlice";
import { discardStoredSession } from "./store/storedSession";
import { watchDeviceState } from "./sync/deviceState";

function AppContent(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const isLockedAtStart = useAppSelector(selectIsLockedAtStart);
  // Watching connectivity sends requests to the API, so it waits for the first unlock.
  useEffect(() => (isLockedAtStart ? undefined : dispatch(watchDeviceState())), [dispatch, isLockedAtStart]);

  return (
    <AppearanceProvider settings={settings}>
      {/* Cached data that a screen cannot render would fail again, so a restart discards it. */}
      <ErrorBoundary onRestart={() => dispatch(api.util.resetApiState())}>
        <SnackbarHost>
          <RootNavigator />
        </SnackbarHost>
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
