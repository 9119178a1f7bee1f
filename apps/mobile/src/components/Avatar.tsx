import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, type Tone, useColors } from "../theme";
import { Text } from "./Text";

interface AvatarProps {
  label: string;
  tone?: Tone | "header";
  /** Screen readers skip initials, because the name follows them. */
  isDecorative?: boolean;
}

export function Avatar({ label, tone = "primary", isDecorative = true }: AvatarProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden={isDecorative} style={[styles.avatar, { backgroundColor: colors[`${tone}Container`] }]}>
      <Text variant="bodyStrong" color={tone === "header" ? "onHeader" : tone} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 40, height: 40, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
