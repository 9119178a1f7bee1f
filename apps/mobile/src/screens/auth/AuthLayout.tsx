import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../../components/IconButton";
import { KEYBOARD_CLEARANCE } from "../../components/layout/ScrollContent";
import { Logo } from "../../components/Logo";
import { Text } from "../../components/Text";
import { radius, spacing, useColors } from "../../theme";

const COMPACT_WINDOW_HEIGHT = 700;

interface AuthLayoutProps {
  headline?: string;
  /** Replaces the logo with a back button, and leaves more room for the keyboard. */
  onBack?(): void;
  children: ReactNode;
}

/** The logo and a headline on the brand colour, above a sheet with the screen's content. */
export function AuthLayout({ headline, onBack, children }: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View style={[styles.screen, { backgroundColor: colors.header, paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.hero, (isCompact || onBack) && styles.compactHero]}>
          {onBack ? (
            <IconButton
              icon="arrow-left"
              label={t("common.back")}
              color="onHeader"
              containerColor="headerContainer"
              onPress={onBack}
            />
          ) : (
            <Logo />
          )}
          {headline !== undefined && (
            <Text variant={isCompact ? "title" : "display"} color="onHeader">
              {headline}
            </Text>
          )}
        </View>
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: spacing.md + insets.bottom }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl + spacing.md },
  compactHero: { paddingVertical: spacing.xl },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
  },
});
