import { Appearance as SystemAppearance } from "react-native";

export type ThemeSetting = "system" | "light" | "dark";

export interface Appearance {
  /** Themes what the system draws inside the app: the keyboard, the pickers and the share sheet. */
  setTheme(theme: ThemeSetting): void;
}

export const nativeAppearance: Appearance = {
  setTheme: (theme) => SystemAppearance.setColorScheme(theme === "system" ? "auto" : theme),
};
