import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";
import { useColors } from "../../theme";

const SIZE = 92;
const STROKE_WIDTH = 8;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function PaidRing({ percentPaid }: { percentPaid: string }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const colors = useColors();
  const arcLength = (CIRCUMFERENCE * Number(percentPaid)) / 100;

  return (
    <View accessible>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.headerContainer} />
        {arcLength > 0 && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <Text variant="bodyStrong" color="onHeader" allowFontScaling={false}>
          {formatPercent(percentPaid)}
        </Text>
        <Text variant="caption" color="onHeaderSecondary" allowFontScaling={false}>
          {t("statement.paidSuffix")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: "center", justifyContent: "center" },
});
