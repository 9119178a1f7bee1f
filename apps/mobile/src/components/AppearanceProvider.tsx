import { type ReactNode, useEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { PaperProvider, ThemeProvider } from "react-native-paper";

import { useServices } from "../device/services";
import { createI18n } from "../i18n";
import { PAPER_ICON_SETTINGS } from "./Icon";
import { resolveLanguage } from "../lib/language";
import type { Settings } from "../store/settingsSlice";
import { buildPaperTheme } from "../theme/paperTheme";

function useSystemReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

interface AppearanceProviderProps {
  settings: Pick<Settings, "theme" | "language">;
  children: ReactNode;
}

/** Applies the theme and the language of the settings, or the device's, and the device's reduced motion setting. */
export function AppearanceProvider({ settings, children }: AppearanceProviderProps): ReactNode {
  const { appearance, deviceInfo } = useServices();
  const systemTheme = useColorScheme();
  useEffect(() => appearance.setTheme(settings.theme), [appearance, settings.theme]);

  const isDark = (settings.theme === "system" ? systemTheme : settings.theme) === "dark";
  const isMotionReduced = useSystemReducedMotion();
  const paperTheme = useMemo(() => buildPaperTheme({ isDark, isMotionReduced }), [isDark, isMotionReduced]);

  const language = settings.language === "system" ? resolveLanguage(deviceInfo.languageTag) : settings.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider settings={PAPER_ICON_SETTINGS} theme={paperTheme}>
        {/* PaperProvider resets the animation scale of a custom theme to 1. */}
        <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
      </PaperProvider>
    </I18nextProvider>
  );
}
