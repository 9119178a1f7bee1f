import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { spacing, useColors } from "../theme";
import { Text } from "./Text";

/** The mark and the name, for the header colour. */
export function Logo(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.logo}>
      <Svg width={40} height={40} viewBox="0 0 48 48">
        <Path
          d="M36.7 36.7A18 18 0 1 1 36.7 11.3"
          fill="none"
          stroke={colors.onHeader}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Circle cx={41} cy={24} r={5} fill={colors.accent} />
      </Svg>
      <Text variant="title" color="onHeader">
        Cotalume
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
