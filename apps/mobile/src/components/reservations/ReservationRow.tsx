import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReservationBadge } from "./ReservationBadge";
import { useQuotaLabels } from "./useQuotaLabels";
import type { Reservation } from "../../api";
import { useFormatters } from "../../i18n/formatters";
import { ListRow } from "../ListRow";

export function ReservationRow({ reservation }: { reservation: Reservation }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { formatGroupSummary, formatQuotas } = useQuotaLabels();
  const unsoldQuotas = reservation.quotas.filter((quota) => quota.status === "reserved");
  const quotas = unsoldQuotas.length > 0 ? unsoldQuotas : reservation.quotas;
  const dateLine = t("reservations.detail.createdAt", { time: formatDate(reservation.createdAt) });

  return (
    <ListRow
      title={formatGroupSummary(reservation.group.code, quotas)}
      subtitle={reservation.status === "active" ? formatQuotas(quotas) : `${formatQuotas(quotas)}\n${dateLine}`}
      badge={<ReservationBadge reservation={reservation} />}
      onPress={() => navigation.navigate("ReservationDetail", { reservationId: reservation.id })}
    />
  );
}
