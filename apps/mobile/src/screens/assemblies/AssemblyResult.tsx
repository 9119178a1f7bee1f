import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Assembly, Quota } from "../../api";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";
import { spacing } from "../../theme";

function useResultText({ status, awards }: Assembly): string {
  const { t } = useTranslation();
  const { formatNumberRanges, formatPercent } = useFormatters();

  if (awards.length === 0) {
    return t(status === "held" ? "assemblies.result.noAwards" : "assemblies.result.pending");
  }
  const drawnNumbers = awards.filter(({ bidPercent }) => bidPercent === null).map(({ quotaNumber }) => quotaNumber);
  const drawText = t("assemblies.result.draw", {
    count: drawnNumbers.length,
    numbers: formatNumberRanges(drawnNumbers),
  });
  const bidTexts = awards.flatMap(({ quotaNumber, bidPercent }) =>
    bidPercent === null
      ? []
      : [t("assemblies.result.bid", { number: quotaNumber, percent: formatPercent(bidPercent) })],
  );
  return (drawnNumbers.length > 0 ? [drawText, ...bidTexts] : bidTexts).join(" ");
}

export function AssemblyResult({ assembly, quotas }: { assembly: Assembly; quotas: Quota[] }): ReactNode {
  const { t } = useTranslation();
  const resultText = useResultText(assembly);
  const awardedQuotas = quotas.filter(({ number }) => assembly.awards.some((award) => award.quotaNumber === number));

  return (
    <View style={styles.result}>
      <Text color="textSecondary">{resultText}</Text>
      {awardedQuotas.map(({ id, number }) => (
        <Notice
          key={id}
          tone="warning"
          icon="star-four-points-outline"
          text={t("assemblies.result.ownQuota", { number })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md, marginTop: spacing.md },
});
