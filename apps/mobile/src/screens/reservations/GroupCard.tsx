import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { GroupAvailability } from "../../api";
import { Amount } from "../../components/Amount";
import { ChoiceCard } from "../../components/ChoiceCard";
import { Text } from "../../components/Text";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { useFormatters } from "../../i18n/formatters";

interface GroupCardProps {
  availability: GroupAvailability;
  isSelected: boolean;
  onPress(): void;
}

export function GroupCard({ availability: { group, availableCount }, ...props }: GroupCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const { creditValue, installment, termMonths } = group.plan;

  const title = t("statement.card.creditValue", { amount: formatCurrency(creditValue) });
  const quotas = t("reservations.new.availableCount", { count: availableCount });
  const summary = t("reservations.summary", { group: group.code, quotas });
  const term = t("common.months", { count: termMonths });

  if (isNarrow) {
    return (
      <ChoiceCard title={title} subtitle={`${formatCurrency(installment.amount)} × ${term}\n${summary}`} {...props} />
    );
  }
  return (
    <ChoiceCard
      title={title}
      subtitle={summary}
      trailing={
        <>
          <Amount cents={installment.amount} />
          <Text variant="caption" color="textSecondary">
            {term}
          </Text>
        </>
      }
      {...props}
    />
  );
}
