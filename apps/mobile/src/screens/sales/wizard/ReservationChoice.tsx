import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExpiryNotice } from "./ExpiryNotice";
import type { QuotaReference, Reservation } from "../../../api";
import { ChoiceCard } from "../../../components/ChoiceCard";
import { QuotaGrid } from "../../../components/reservations/QuotaGrid";
import { ReservationBadge } from "../../../components/reservations/ReservationBadge";
import { useQuotaLabels } from "../../../components/reservations/useQuotaLabels";
import { Text } from "../../../components/Text";
import { useFormatters } from "../../../i18n/formatters";

interface ReservationChoiceProps {
  reservation: Reservation;
  sellableQuotas: QuotaReference[];
  /** Undefined while another reservation, or none, is chosen. */
  selectedQuotas?: QuotaReference[];
  onChange(selectedQuotas: QuotaReference[]): void;
}

export function ReservationChoice({
  reservation,
  sellableQuotas,
  selectedQuotas,
  onChange,
}: ReservationChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();
  const { formatGroupSummary, formatNumbers } = useQuotaLabels();
  const { code, plan } = reservation.group;
  const reservedQuotas = reservation.quotas.filter((quota) => quota.status === "reserved");
  const usedQuotas = reservedQuotas.filter((quota) => !sellableQuotas.includes(quota));

  return (
    <ChoiceCard
      title={formatGroupSummary(code, sellableQuotas)}
      subtitle={t("statement.card.creditValue", { amount: formatCurrency(plan.creditValue) })}
      badge={<ReservationBadge reservation={reservation} />}
      isSelected={selectedQuotas !== undefined}
      onPress={() => onChange(selectedQuotas ?? sellableQuotas)}
    >
      <QuotaGrid
        quotas={reservedQuotas}
        selectedQuotas={selectedQuotas ?? []}
        canSelect={(quota) => sellableQuotas.includes(quota)}
        onChange={onChange}
      />
      {usedQuotas.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t("sales.reservation.inOtherSale", { count: usedQuotas.length, numbers: formatNumbers(usedQuotas) })}
        </Text>
      )}
      <ExpiryNotice expiresAt={reservation.expiresAt} />
    </ChoiceCard>
  );
}
