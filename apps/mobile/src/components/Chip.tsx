import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";

import { MIN_TOUCH_SIZE, radius, spacing, useColors, useIsMotionReduced } from "../theme";
import { Icon, type IconName } from "./Icon";
import type { ChoiceProps } from "./options";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps extends Pick<ViewProps, "role" | "aria-checked" | "onLayout"> {
  label: string;
  isSelected: boolean;
  onPress(): void;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, trailingIcon, ...props }: ChipProps): ReactNode {
  const colors = useColors();
  const textColor = isSelected ? "primary" : "text";
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <Touchable style={styles.touchTarget} {...props}>
      <View style={[styles.chip, chipColors]}>
        <Text variant="bodyStrong" color={textColor}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={textColor} />}
      </View>
    </Touchable>
  );
}

/** A few chips, which wrap. */
export function ChipRow({ align, children }: { align?: "center"; children: ReactNode }): ReactNode {
  return <View style={[styles.row, { justifyContent: align }]}>{children}</View>;
}

/** A row of chips that scrolls to the edges of the screen and keeps the selected one in view. */
export function FilterChips<Value extends string>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useIsMotionReduced();
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = value === null ? undefined : layouts[value];

  useEffect(() => {
    if (selectedLayout) {
      const x = Math.max(0, selectedLayout.x + (selectedLayout.width - windowWidth) / 2);
      scrollView.current?.scrollTo({ x, animated: !isMotionReduced });
    }
  }, [selectedLayout, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts((previous) => ({ ...previous, [option.value]: layout }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 38,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginVertical: -spacing.xs },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
