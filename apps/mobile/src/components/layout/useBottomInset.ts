import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The space that content must leave for the home bar. A tab bar already leaves it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(TabBarLayoutContext) ? 0 : insets.bottom;
}
