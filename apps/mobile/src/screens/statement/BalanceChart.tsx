import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from "react-native";
import { Circle, Line, Polygon, Polyline, Svg } from "react-native-svg";

import { CHART_HEIGHT, closeArea, createChartScale, findNearestPoint, formatCoordinates } from "./chartGeometry";
import type { BalanceHistory, BalancePoint } from "../../api";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";
import { spacing, useColors } from "../../theme";

interface BalanceChartProps {
  history: BalanceHistory;
  selectedPoint?: BalancePoint;
  onSelect(point: BalancePoint): void;
}

function AxisLabels({ labels, style }: { labels: string[]; style: ViewStyle }): ReactNode {
  return (
    <View style={style}>
      {labels.map((label, index) => (
        <Text key={index} variant="caption" color="textSecondary" allowFontScaling={false}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export function BalanceChart({ history, selectedPoint, onSelect }: BalanceChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatCompactCurrency, formatDate } = useFormatters();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { actual, projected } = history;
  const points = [...actual, ...projected];
  const endPoints = [...points.slice(0, 1), ...points.slice(-1)];
  const scale = createChartScale(points, width);

  function selectTouchedPoint(event: GestureResponderEvent): void {
    onSelect(findNearestPoint(points, event.nativeEvent.locationX, scale));
  }

  return (
    <View accessible role="img" aria-label={t("statement.history.chartLabel")} style={styles.chart}>
      <AxisLabels labels={scale.gridAmounts.map(formatCompactCurrency)} style={styles.amountAxis} />
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedPoint}
        onResponderMove={selectTouchedPoint}
        style={styles.plot}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          {scale.gridAmounts
            .map((amount) => scale.getY({ amount }))
            .map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
            ))}
          <Polygon points={formatCoordinates(closeArea(projected), scale)} fill={colors.primary} opacity={0.06} />
          <Polygon points={formatCoordinates(closeArea(actual), scale)} fill={colors.primary} opacity={0.2} />
          <Polyline
            points={formatCoordinates(projected, scale)}
            fill="none"
            stroke={colors.outline}
            strokeWidth={2}
            strokeDasharray={[5, 5]}
          />
          <Polyline
            points={formatCoordinates(actual, scale)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {selectedPoint && (
            <Circle
              cx={scale.getX(selectedPoint)}
              cy={scale.getY(selectedPoint)}
              r={6}
              fill={colors.accent}
              stroke={colors.primary}
              strokeWidth={3}
            />
          )}
        </Svg>
        <AxisLabels labels={endPoints.map(({ date }) => formatDate(date, "monthYear"))} style={styles.dateAxis} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm },
  // locationX is relative to the touched view, so the shapes must not receive touches.
  plot: { flex: 1, pointerEvents: "box-only" },
  // A label is twice as high as the chart's padding, so each one is centred on its grid line.
  amountAxis: { height: CHART_HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  dateAxis: { flexDirection: "row", justifyContent: "space-between" },
});
