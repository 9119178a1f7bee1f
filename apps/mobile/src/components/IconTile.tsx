import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, type Tone, useColors } from "../theme";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: "regular" | "large";
}

export function IconTile({ icon, tone = "primary", size = "regular" }: IconTileProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={size === "large" ? 26 : 22} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  regular: { width: 40, height: 40, borderRadius: radius.field },
  large: { width: 56, height: 56, borderRadius: radius.card },
});
