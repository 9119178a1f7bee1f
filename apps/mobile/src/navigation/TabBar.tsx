import type { BottomTabBarProps, BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "../components/Icon";
import { useSnackbarAnchor } from "../components/SnackbarHost";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { radius, spacing, useColors } from "../theme";

export function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => <Icon name={icon} size={size} color={focused ? "primary" : "textSecondary"} />,
  };
}

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const anchorSnackbar = useSnackbarAnchor();
  const barStyle = { backgroundColor: colors.surface, borderTopColor: colors.divider, paddingBottom: insets.bottom };

  return (
    <View role="tablist" onLayout={anchorSnackbar} style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const focused = index === state.index;
        const color = focused ? "primary" : "textSecondary";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: focused ? colors.primaryContainer : colors.surface }]}>
              {options?.tabBarIcon?.({ focused, color: colors[color], size: 22 })}
            </View>
            <Text variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {options?.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
  indicator: { width: 60, height: 30, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
