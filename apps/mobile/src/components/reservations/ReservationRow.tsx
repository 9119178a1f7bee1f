import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ReservationBadge } from "./ReservationBadge";
import { useQuotaLabels } from "./useQuotaLabels";
import type { Reservation } from "../../api";
import { ListRow } from "../ListRow";

export function ReservationRow({ reservation }: { reservation: Reservation }): ReactNode {
  const navigation = useNavigation();
  const { formatGroupSummary, formatQuotas } = useQuotaLabels();
  const unsoldQuotas = reservation.quotas.filter((quota) => quota.status === "reserved");
  const quotas = unsoldQuotas.length > 0 ? unsoldQuotas : reservation.quotas;

  return (
    <ListRow
      title={formatGroupSummary(reservation.group.code, quotas)}
      subtitle={formatQuotas(quotas)}
      badge={<ReservationBadge reservation={reservation} />}
      onPress={() => navigation.navigate("ReservationDetail", { reservationId: reservation.id })}
    />
  );
}
