import type { Store } from "@reduxjs/toolkit";
import { useFonts } from "expo-font";
import { useCallback, useEffect, useState } from "react";

import type { DeviceServices } from "../device/services";
import { createAppStore } from "../store/createStore";
import { FONT_FILES } from "../theme/typography";

interface Startup {
  /** "loading", with the splash screen still showing, until the stored state and the fonts are loaded. */
  result: Store | "loading" | "failed";
  retry(prerequisite?: Promise<void>): void;
}

/** Creates the store, and hides the splash screen when the first screen can be shown. */
export function useStartup(services: DeviceServices): Startup {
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
