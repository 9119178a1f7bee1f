import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SaleClient } from "../../api";
import { DetailRow } from "../../components/DetailRow";
import { PlanFacts } from "../../components/reservations/PlanFacts";
import { useQuotaLabels } from "../../components/reservations/useQuotaLabels";
import { formatAddress } from "../../lib/address";
import { formatCpf, formatPhone } from "../../lib/masks";
import type { QuotaSelection } from "../../store/localSale";

/** Rows for a `<Card>`. A field that a draft still lacks shows a dash. */
export function ClientFacts({ client }: { client: SaleClient }): ReactNode {
  const { t } = useTranslation();
  const facts = [
    { label: t("sales.client.name"), value: client.name },
    { label: t("fields.cpf"), value: formatCpf(client.cpf) },
    { label: t("fields.email"), value: client.email },
    { label: t("fields.phone"), value: formatPhone(client.phone) },
    {
      label: t("fields.maritalStatus"),
      value: client.maritalStatus && t(`fields.maritalStatuses.${client.maritalStatus}`),
    },
    { label: t("fields.address"), value: formatAddress(client.address) },
  ];
  return facts.map(({ label, value }) => <DetailRow key={label} label={label} value={value || "–"} />);
}

/** Rows for a `<Card>`. */
export function QuotaFacts({ group, quotas }: Pick<QuotaSelection, "group" | "quotas">): ReactNode {
  const { t } = useTranslation();
  const { formatQuotas } = useQuotaLabels();
  return (
    <>
      <DetailRow label={t("sales.review.group", { group: group.code })} value={formatQuotas(quotas)} />
      <PlanFacts plan={group.plan} />
    </>
  );
}
