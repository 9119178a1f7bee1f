import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { sumItems } from "./lineItems";
import { SlipForm, SlipTotal, type SlipTypeFormProps } from "./SlipForm";
import { useSlipDraft } from "./useSlipDraft";
import { Card } from "../../components/Card";
import { Chip, ChipRow } from "../../components/Chip";
import { DetailRow } from "../../components/DetailRow";
import { Notice } from "../../components/Notice";
import { Stepper } from "../../components/Stepper";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";

const SUGGESTED_COUNTS = [6, 12, 24];

interface CountPickerProps {
  count: number;
  maxCount: number;
  onChange(count: number): void;
}

function CountPicker({ count, maxCount, onChange }: CountPickerProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = [...SUGGESTED_COUNTS.filter((suggestion) => suggestion < maxCount), maxCount];
  return (
    <>
      <Text color="textSecondary" align="center">
        {t("slips.anticipation.question", { max: maxCount })}
      </Text>
      <Stepper value={count} max={maxCount} onChange={onChange} />
      <ChipRow align="center">
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion === maxCount ? t("slips.anticipation.all") : String(suggestion)}
            isSelected={suggestion === count}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </ChipRow>
    </>
  );
}

export function AnticipationSlipForm({ quota, fullQuote }: SlipTypeFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumberRanges } = useFormatters();
  const [chosenCount, setChosenCount] = useState(1);

  const items = fullQuote.items.slice(-chosenCount);
  const totalCents = sumItems(items, "total");
  const draft = useSlipDraft(quota.id, { type: "anticipation", installmentCount: items.length }, totalCents);

  function describeNewEndDate(): string {
    const quote = draft.preview?.quote;
    if (quote?.items.length !== items.length) {
      return "…";
    }
    return quote.newEndDate === null ? t("slips.anticipation.paysOff") : formatDate(quote.newEndDate);
  }

  const summary = (
    <Card>
      <SlipTotal label={t("slips.anticipation.total")} quota={quota} cents={totalCents} />
      <Divider bold />
      <CountPicker count={items.length} maxCount={fullQuote.items.length} onChange={setChosenCount} />
    </Card>
  );

  return (
    <SlipForm draft={draft} summary={summary}>
      <Card>
        <DetailRow
          label={t("slips.installments", { count: items.length })}
          value={formatNumberRanges(items.map((item) => item.seq))}
        />
        <DetailRow label={t("slips.anticipation.currentEndDate")} value={formatDate(fullQuote.endDate)} />
        <DetailRow isEmphasized label={t("slips.anticipation.newEndDate")} value={describeNewEndDate()} />
      </Card>
      <Notice text={t("slips.anticipation.noDiscount")} />
    </SlipForm>
  );
}
