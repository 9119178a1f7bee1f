import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ClientQuota, ClientSummary } from "../../api";
import { Avatar } from "../../components/Avatar";
import { ListRow } from "../../components/ListRow";
import { QuotaStatusBadge } from "../../components/statement/QuotaStatusBadge";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { useFormatters } from "../../i18n/formatters";
import { getInitials } from "../../lib/names";

const STATUS_PRIORITY: ClientQuota["status"][] = ["contemplated", "active", "paid_off"];

function getLeadingStatus(quotas: ClientQuota[]): ClientQuota["status"] {
  return STATUS_PRIORITY.find((status) => quotas.some((quota) => quota.status === status)) ?? "cancelled";
}

export const ClientRow = memo(function ClientRow({ client }: { client: ClientSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();

  const [firstQuota] = client.quotas;
  const holdings =
    firstQuota && client.quotas.length === 1
      ? t("common.quotaLabel", { group: firstQuota.groupCode, number: firstQuota.number })
      : t("common.quotaCount", { count: client.quotas.length });
  const overdueLine = t("portfolio.overdueAmount", { amount: formatCurrency(client.overdueTotal) });

  return (
    <ListRow
      leading={!isNarrow && <Avatar label={getInitials(client.name)} tone={client.isOverdue ? "error" : "primary"} />}
      title={client.name}
      subtitle={client.isOverdue ? `${holdings}\n${overdueLine}` : holdings}
      trailing={<QuotaStatusBadge status={client.isOverdue ? "overdue" : getLeadingStatus(client.quotas)} />}
      onPress={() => navigation.navigate("ClientStatement", { clientId: client.id })}
    />
  );
});
