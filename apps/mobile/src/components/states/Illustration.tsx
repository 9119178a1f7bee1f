import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Rect, Svg } from "react-native-svg";

import { type Tone, useColors } from "../../theme";
import { Icon, type IconName } from "../Icon";

const SIZE = 140;

/** Two cards with `icon` on the front one. */
export function Illustration({ icon, tone = "primary" }: { icon: IconName; tone?: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 140 140">
        <Circle cx={70} cy={70} r={68} fill={colors[`${tone}Container`]} />
        <Rect
          width={100}
          height={64}
          rx={12}
          fill={colors[tone]}
          opacity={0.25}
          transform="rotate(-9 70 70) translate(16 32)"
        />
        <Rect transform="translate(20 38)" width={100} height={66} rx={14} fill={colors.surface} />
        <Circle cx={118} cy={41} r={13} fill={colors.accent} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={36} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: "center", justifyContent: "center" },
});
