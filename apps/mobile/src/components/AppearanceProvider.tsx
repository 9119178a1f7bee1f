import { type ReactNode, useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { useServices } from "../device/services";
import { createI18n } from "../i18n";
import { PAPER_ICON_SETTINGS } from "./Icon";
import { resolveLanguage } from "../lib/language";
import type { Settings } from "../store/settingsSlice";
import { darkPaperTheme, lightPaperTheme } from "../theme/paperTheme";

interface AppearanceProviderProps {
  settings: Pick<Settings, "theme" | "language">;
  children: ReactNode;
}

/** Applies the theme and the language of the settings, or the device's. */
export function AppearanceProvider({ settings, children }: AppearanceProviderProps): ReactNode {
  const { appearance, deviceInfo } = useServices();
  const systemTheme = useColorScheme();
  useEffect(() => appearance.setTheme(settings.theme), [appearance, settings.theme]);

  const theme = settings.theme === "system" ? systemTheme : settings.theme;
  const language = settings.language === "system" ? resolveLanguage(deviceInfo.languageTag) : settings.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider settings={PAPER_ICON_SETTINGS} theme={theme === "dark" ? darkPaperTheme : lightPaperTheme}>
        {children}
      </PaperProvider>
    </I18nextProvider>
  );
}
