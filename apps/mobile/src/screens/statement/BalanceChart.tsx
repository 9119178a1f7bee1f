import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { Circle, Line, Polygon, Polyline, Svg } from "react-native-svg";

import {
  CHART_HEIGHT,
  CHART_PADDING,
  closeArea,
  createChartScale,
  findNearestPoint,
  formatCoordinates,
} from "./chartGeometry";
import type { BalanceHistory, BalancePoint } from "../../api";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";
import { useColors } from "../../theme";

const GRID_LINE_POSITIONS = [CHART_PADDING, CHART_HEIGHT / 2, CHART_HEIGHT - CHART_PADDING];

interface BalanceChartProps {
  history: BalanceHistory;
  selectedPoint?: BalancePoint;
  onSelect(point: BalancePoint): void;
}

export function BalanceChart({ history, selectedPoint, onSelect }: BalanceChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { actual, projected } = history;
  const points = [...actual, ...projected];
  const scale = createChartScale(points, width);

  function selectTouchedPoint(event: GestureResponderEvent): void {
    onSelect(findNearestPoint(points, event.nativeEvent.locationX, scale));
  }

  return (
    <View accessible role="img" aria-label={t("statement.history.chartLabel")}>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedPoint}
        onResponderMove={selectTouchedPoint}
        style={styles.plot}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          {GRID_LINE_POSITIONS.map((y) => (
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
      </View>
      <View style={styles.axis}>
        {[...points.slice(0, 1), ...points.slice(-1)].map((point, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {formatDate(point.date, "monthYear")}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // locationX is relative to the touched view, so the shapes must not receive touches.
  plot: { pointerEvents: "box-only" },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
