import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { type BidValues, calculateBidValue, parsePercent } from "./bidPercent";
import type { BidTerms, Quota } from "../../api";
import { Amount } from "../../components/Amount";
import { Card } from "../../components/Card";
import { Chip, ChipRow } from "../../components/Chip";
import { Text } from "../../components/Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFormatters } from "../../i18n/formatters";
import { radius, spacing, typography, useColors } from "../../theme";

const QUICK_PERCENTS = [10, 25, 50];
const MAX_TEXT_LENGTH = "100,00".length;

interface PercentCardProps {
  control: Control<BidValues>;
  quota: Quota;
  terms: BidTerms;
}

export function PercentCard({ control, quota, terms }: PercentCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency, formatPercent } = useFormatters();
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: "percent" });

  const percent = parsePercent(value);
  const formatInput = (inputPercent: string): string => formatPercent(inputPercent).replace("%", "");
  const limits = { min: formatPercent(terms.minPercent), max: formatPercent(terms.maxPercent) };
  const rangeText = t("bids.form.range", limits);
  const errorText = error && t(`bids.validation.${error.message}`, { ...limits, defaultValue: rangeText });
  useAnnouncement(errorText);
  const quickChoices = [
    ...QUICK_PERCENTS.filter((choice) => choice < Number(terms.maxPercent)).map((choice) => ({
      label: `${choice}%`,
      percent: choice.toFixed(2),
    })),
    { label: t("bids.form.maximum"), percent: terms.maxPercent },
  ];

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="bodyStrong" align="center">
          {t("common.quotaLabel", { group: quota.groupCode, number: quota.number })}
        </Text>
        <Text color="textSecondary" align="center">
          {t("bids.form.creditValue", { amount: formatCurrency(quota.plan.creditValue) })}
        </Text>
      </View>
      <View style={[styles.field, { borderColor: error ? colors.error : colors.outline }]}>
        <TextInput
          ref={ref}
          aria-label={t("bids.form.label")}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          inputMode="decimal"
          maxLength={MAX_TEXT_LENGTH}
          placeholder={formatInput("0")}
          placeholderTextColor={colors.outline}
          cursorColor={colors.primary}
          allowFontScaling={false}
          selectTextOnFocus
          style={[styles.input, { color: error ? colors.error : colors.text }]}
        />
        <Text variant="display" color="textSecondary" allowFontScaling={false} aria-hidden>
          %
        </Text>
      </View>
      <Text
        variant={error ? "captionStrong" : "caption"}
        color={error ? "error" : "textSecondary"}
        align="center"
        accessibilityLiveRegion="polite"
      >
        {errorText ?? rangeText}
      </Text>
      <Amount
        variant="barTitle"
        color={percent === null || error ? "textSecondary" : "primary"}
        cents={percent === null ? 0 : calculateBidValue(quota.plan.creditValue, percent)}
      />
      <ChipRow align="center">
        {quickChoices.map((choice) => (
          <Chip
            key={choice.percent}
            role="radio"
            aria-checked={choice.percent === percent}
            label={choice.label}
            isSelected={choice.percent === percent}
            onPress={() => onChange(formatInput(choice.percent))}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm },
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.xs,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  input: {
    width: 184,
    height: 68,
    padding: 0,
    fontFamily: typography.display.fontFamily,
    fontSize: 48,
    textAlign: "center",
    includeFontPadding: false,
  },
});
