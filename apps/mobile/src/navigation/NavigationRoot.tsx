import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";

import { useColors } from "../theme";

/** Holds one navigation history. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactNode {
  const { background } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);

  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
