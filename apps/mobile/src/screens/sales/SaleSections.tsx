import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DocumentRow } from "./DocumentRow";
import { ClientFacts, QuotaFacts } from "./SaleFacts";
import { useSaleStatus } from "./useSaleStatus";
import type { Sale } from "../../api";
import { HeadlineAmount } from "../../components/Amount";
import { Card, DividedCard } from "../../components/Card";
import { Headline } from "../../components/layout/Headline";
import { useQuotaLabels } from "../../components/reservations/useQuotaLabels";
import { SectionHeader } from "../../components/SectionHeader";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { calculateTotalCredit, type SaleDocument, type SaleStatus } from "../../store/localSale";

/** What a sale on the phone and a sale on the server have in common. */
interface SaleContent extends Pick<Sale, "id" | "client" | "group" | "quotas"> {
  status: SaleStatus;
  documents: SaleDocument[];
}

export function SaleHeadline({ sale }: { sale: SaleContent }): ReactNode {
  const { t } = useTranslation();
  const { formatGroupSummary } = useQuotaLabels();
  const status = useSaleStatus(sale);
  return (
    <Headline badge={<StatusBadge {...status} />} caption={formatGroupSummary(sale.group.code, sale.quotas)}>
      <HeadlineAmount cents={calculateTotalCredit(sale)} align="center" />
      <Text variant="heading" align="center">
        {sale.client.name.trim() || t("sales.unnamedClient")}
      </Text>
    </Headline>
  );
}

export function SaleSections({ sale }: { sale: SaleContent }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {sale.documents.length > 0 && (
        <>
          <SectionHeader title={t("sales.documents.heading")} />
          <DividedCard>
            {sale.documents.map((document) => (
              <DocumentRow key={document.id} document={document} />
            ))}
          </DividedCard>
        </>
      )}
      <SectionHeader title={t("sales.client.heading")} />
      <Card>
        <ClientFacts client={sale.client} />
      </Card>
      <SectionHeader title={t("sales.review.quotas")} />
      <Card>
        <QuotaFacts group={sale.group} quotas={sale.quotas} />
      </Card>
    </>
  );
}
