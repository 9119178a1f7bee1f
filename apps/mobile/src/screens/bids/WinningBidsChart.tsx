import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import type { WinningPercent } from "../../api";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";
import { spacing, useColors } from "../../theme";

const MAX_BAR_HEIGHT = 96;
const LABEL_HEIGHT = 20;
const LINE_WIDTH = 2;

interface WinningBidsChartProps {
  winningPercents: WinningPercent[];
  /** The member's bid, drawn as a line. */
  ownPercent: string | null;
}

function Bars({ winningPercents, ownPercent }: WinningBidsChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatList, formatPercent } = useFormatters();
  const colors = useColors();

  const highestPercent = Math.max(Number(ownPercent), ...winningPercents.map(({ percent }) => Number(percent)));
  const getHeight = (percent: string): number => (Number(percent) / highestPercent) * MAX_BAR_HEIGHT;
  const formatWithoutTrailingZeros = (percent: string): string => formatPercent(percent).replace(/([.,]00|0)%$/, "%");
  const values = winningPercents.map(({ date, percent }) => `${formatDate(date, "month")} ${formatPercent(percent)}`);

  return (
    <View accessible role="img" aria-label={t("bids.chart.label", { values: formatList(values) })}>
      <View style={styles.plot}>
        {ownPercent !== null && (
          <View style={[styles.line, { bottom: getHeight(ownPercent) - LINE_WIDTH / 2 }]}>
            <Svg width="100%" height={LINE_WIDTH}>
              <Line
                x1={0}
                x2="100%"
                y1="50%"
                y2="50%"
                stroke={colors.primary}
                strokeWidth={LINE_WIDTH}
                strokeDasharray={[6, 4]}
              />
            </Svg>
          </View>
        )}
        {winningPercents.map(({ date, percent }) => (
          <View key={date} style={styles.column}>
            <Text
              variant="captionStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
              style={{ backgroundColor: colors.surface }}
            >
              {formatWithoutTrailingZeros(percent)}
            </Text>
            <View style={[styles.bar, { height: getHeight(percent), backgroundColor: colors.primary }]} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {winningPercents.map(({ date }) => (
          <View key={date} style={styles.column}>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {formatDate(date, "shortMonth")}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function WinningBidsChart({ winningPercents, ownPercent }: WinningBidsChartProps): ReactNode {
  const { t } = useTranslation();

  if (winningPercents.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <SectionHeader title={t("bids.chart.title")} />
        <ListRow
          leading={<IconTile icon="chart-box-outline" tone="neutral" />}
          title={t("bids.chart.emptyTitle")}
          subtitle={t("bids.chart.emptyMessage")}
        />
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeader title={t("bids.chart.title")} />
      <Bars winningPercents={winningPercents} ownPercent={ownPercent} />
      <Text variant="caption" color="textSecondary">
        {t(ownPercent === null ? "bids.chart.lowestWinner" : "bids.chart.ownBid")} {t("bids.chart.disclaimer")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { gap: 0, paddingBottom: spacing.xs },
  plot: { flexDirection: "row", justifyContent: "center", height: MAX_BAR_HEIGHT + LABEL_HEIGHT },
  axis: { flexDirection: "row", justifyContent: "center", marginTop: spacing.xs },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: spacing.xs, maxWidth: 80 },
  // Translucent, so that the line shows through the bars while the labels cover it.
  bar: { alignSelf: "stretch", marginHorizontal: spacing.xs, borderRadius: spacing.sm, opacity: 0.18 },
  line: { position: "absolute", left: 0, right: 0 },
});
