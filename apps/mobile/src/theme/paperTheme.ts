import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { darkColors, lightColors } from "./colors";
import { typography } from "./typography";

// Each Inter weight is its own font family; another fontWeight would make Android fall back to the system font.
const fonts = configureFonts({
  config: {
    headlineSmall: { ...typography.title, fontWeight: "normal" },
    titleMedium: { ...typography.heading, fontWeight: "normal" },
    labelLarge: { ...typography.bodyStrong, fontWeight: "normal" },
    labelMedium: { ...typography.captionStrong, fontWeight: "normal" },
    bodyLarge: typography.input,
    bodyMedium: typography.body,
    bodySmall: typography.caption,
  },
});

export function buildPaperTheme({ isDark, isMotionReduced }: { isDark: boolean; isMotionReduced: boolean }): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const [colors, inverseColors] = isDark ? [darkColors, lightColors] : [lightColors, darkColors];

  return {
    ...baseTheme,
    fonts,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.warning,
      onTertiary: colors.warningContainer,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      error: colors.error,
      onError: colors.errorContainer,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.neutralContainer,
      onSurfaceDisabled: colors.outline,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: inverseColors.primary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      shadow: baseTheme.colors.shadow,
      scrim: baseTheme.colors.scrim,
      backdrop: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
