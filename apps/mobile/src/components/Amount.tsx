import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "../i18n/formatters";
import { typography } from "../theme";
import { Text, type TextProps } from "./Text";

// The mean width of an amount's characters in Inter Bold, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.58;

interface AmountProps extends Pick<TextProps, "variant" | "color" | "align"> {
  cents: number;
}

export function Amount({ cents, variant = "bodyStrong", ...props }: AmountProps): ReactNode {
  const { formatCurrency } = useFormatters();
  return (
    <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit style={styles.amount} {...props}>
      {formatCurrency(cents)}
    </Text>
  );
}

/** A screen's main figure. A long amount gets a smaller size, so that it keeps to one line. */
export function HeadlineAmount({ cents, ...props }: Omit<AmountProps, "variant">): ReactNode {
  const text = useFormatters().formatCurrency(cents);
  const [width, setWidth] = useState(0);
  const fittingSize = width > 0 ? width / (text.length * CHARACTER_WIDTH_RATIO) : Infinity;
  const fontSize = Math.min(typography.display.fontSize, fittingSize);

  return (
    <View style={styles.headline} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text variant="display" numberOfLines={1} allowFontScaling={false} style={{ fontSize }} {...props}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ["tabular-nums"], flexShrink: 0 },
  headline: { alignSelf: "stretch" },
});
