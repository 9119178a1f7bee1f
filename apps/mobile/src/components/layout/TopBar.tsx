import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { spacing, useColors } from "../../theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

interface TabTitleProps {
  title: string;
  trailing?: ReactNode;
}

interface TopBarProps extends TabTitleProps {
  tone?: "plain" | "brand";
  navigationIcon?: "back" | "close";
  /** The default goes back. */
  onNavigate?(): void;
}

/** The bar of a stack screen. */
export function TopBar({
  title,
  trailing,
  tone = "plain",
  navigationIcon = "back",
  onNavigate,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isNarrow = useIsNarrowWindow();
  const color = tone === "brand" ? "onHeader" : "text";

  return (
    <View style={[styles.bar, tone === "brand" && { backgroundColor: colors.header }]}>
      <IconButton
        icon={navigationIcon === "back" ? "arrow-left" : "close"}
        label={t(`common.${navigationIcon}`)}
        color={color}
        onPress={onNavigate ?? (() => navigation.goBack())}
      />
      <Text
        variant={isNarrow ? "heading" : "barTitle"}
        color={color}
        role="heading"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** The bar of a tab's screen. */
export function TabTitle({ title, trailing }: TabTitleProps): ReactNode {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // zIndex keeps the bar above the overscroll area of a brand header that follows it.
  bar: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  tabBar: { paddingLeft: spacing.lg },
  title: { flex: 1 },
});
