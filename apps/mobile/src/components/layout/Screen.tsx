import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "../../theme";

interface ScreenProps {
  /** "brand" continues the header colour under the status bar. */
  tone?: "plain" | "brand";
  children: ReactNode;
}

/** On iOS, the native stack's screen decides the style and ignores `<StatusBar>`, which dialogs and Android follow. */
function ScreenStatusBar({ style }: { style: "light" | "dark" }): ReactNode {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    // A tab's screen has a parent, which is the stack's screen.
    (navigation.getParent<typeof navigation | undefined>() ?? navigation).setOptions({ statusBarStyle: style });
  }, [navigation, style]);

  return <StatusBar style={style} />;
}

/** The root of every screen. Its children are usually a bar, scrolling content and an optional `<ActionBar>`. */
export function Screen({ tone = "plain", children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDark = useTheme().dark;

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <ScreenStatusBar style={tone === "brand" || isDark ? "light" : "dark"} />}
      <View style={{ height: insets.top, backgroundColor: tone === "brand" ? colors.header : colors.background }} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
