import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, radius, spacing, useColors } from "../theme";
import type { ChoiceProps } from "./options";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function SegmentedControl<Value extends string>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.segmentTrack }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.segmentIndicator }]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? "text" : "textSecondary"}
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.button },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  indicator: { flexGrow: 1, justifyContent: "center", borderRadius: radius.chip },
});
