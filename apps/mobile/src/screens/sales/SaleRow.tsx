import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SaleListItem } from "./useSaleList";
import { useSaleStatus } from "./useSaleStatus";
import { Amount } from "../../components/Amount";
import { Avatar } from "../../components/Avatar";
import { ListRow } from "../../components/ListRow";
import { useQuotaLabels } from "../../components/reservations/useQuotaLabels";
import { StatusLabel } from "../../components/StatusBadge";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { useFormatters } from "../../i18n/formatters";
import { getInitials } from "../../lib/names";
import { needsNewReservation } from "../../store/localSale";

export const SaleRow = memo(function SaleRow({ sale }: { sale: SaleListItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatGroupSummary } = useQuotaLabels();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const status = useSaleStatus(sale);

  return (
    <ListRow
      leading={!isNarrow && <Avatar label={getInitials(sale.clientName) || "?"} tone={status.tone} />}
      title={sale.clientName.trim() || t("sales.unnamedClient")}
      subtitle={`${formatGroupSummary(sale.groupCode, sale.quotas)}\n${formatDate(sale.createdAt)}`}
      trailing={
        <>
          <Amount cents={sale.totalCreditValue} />
          <StatusLabel {...status} />
          {sale.emailStatus === "failed" && (
            <StatusLabel icon="email-alert-outline" tone="error" label={t("sales.list.emailFailed")} />
          )}
          {sale.refusal && (
            <StatusLabel
              icon="alert-outline"
              tone="warning"
              label={t(needsNewReservation(sale.refusal) ? "sales.reserveAgain" : "sales.list.needsCorrection")}
            />
          )}
        </>
      }
      onPress={() => navigation.navigate("SaleDetail", { saleId: sale.id })}
    />
  );
});
