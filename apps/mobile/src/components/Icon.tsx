import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { ProviderProps } from "react-native-paper";

import { type ColorName, useColors } from "../theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Decorative: screen readers skip it. */
export function renderIcon(name: IconName, size: number, color?: string): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = "textSecondary" }: IconProps): ReactNode {
  return renderIcon(name, size, useColors()[color]);
}

export const PAPER_ICON_SETTINGS: ProviderProps["settings"] = {
  // Paper types the name as a string; the app's wrappers accept only an IconName.
  icon: ({ name, size, color }) => renderIcon(name as IconName, size, color),
};
