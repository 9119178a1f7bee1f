import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PaymentCard } from "./PaymentCard";
import { SlipBreakdown } from "./SlipBreakdown";
import { SlipStatusNotice } from "./SlipStatusNotice";
import { useOfflineExpiry } from "./useOfflineExpiry";
import { type Slip, useGetSlipQuery } from "../../api";
import { HeadlineAmount } from "../../components/Amount";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { ActionBar } from "../../components/layout/ActionBar";
import { Headline } from "../../components/layout/Headline";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { Notice } from "../../components/Notice";
import { SLIP_APPEARANCES, useSlipDateText } from "../../components/slips/slipStatus";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { StatusBadge } from "../../components/StatusBadge";
import { useFormatters } from "../../i18n/formatters";
import { formatCnpj } from "../../lib/masks";
import type { ScreenProps } from "../../navigation/types";

function SlipHeadline({ slip }: { slip: Slip }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dateText = useSlipDateText(slip);
  return (
    <Headline
      badge={<StatusBadge label={t(`slips.status.${slip.status}`)} {...SLIP_APPEARANCES[slip.status]} />}
      caption={
        slip.status === "issued" ? t("slips.detail.due", { date: formatDate(slip.dueDate, "weekday") }) : dateText
      }
    >
      <HeadlineAmount cents={slip.amount} align="center" />
    </Headline>
  );
}

function SlipPayment({ slip }: { slip: Slip }): ReactNode {
  const { barcode, typeableLine, pdfUrl } = slip;
  if (slip.status !== "issued" || barcode === null || typeableLine === null || pdfUrl === null) {
    return <SlipStatusNotice slip={slip} />;
  }
  return <PaymentCard barcode={barcode} typeableLine={typeableLine} pdfUrl={pdfUrl} providerRef={slip.providerRef} />;
}

function SlipFacts({ slip }: { slip: Slip }): ReactNode {
  const { t } = useTranslation();
  const { formatNumberRanges } = useFormatters();
  return (
    <Card>
      <DetailRow
        label={t("slips.detail.quota")}
        value={t("common.quotaLabel", { group: slip.groupCode, number: slip.quotaNumber })}
      />
      <DetailRow
        label={t("slips.installments", { count: slip.items.length })}
        value={formatNumberRanges(slip.items.map((item) => item.seq))}
      />
      <DetailRow label={t("slips.detail.beneficiary")} value={slip.beneficiary.name} />
      <DetailRow label="CNPJ" value={formatCnpj(slip.beneficiary.cnpj)} />
      <DetailRow label={t("slips.detail.providerRef")} value={slip.providerRef} />
    </Card>
  );
}

export function SlipDetailScreen({ navigation, route }: ScreenProps<"SlipDetail">): ReactNode {
  const { t } = useTranslation();
  const query = useGetSlipQuery(route.params.slipId);
  const applyOfflineExpiry = useOfflineExpiry();

  return (
    <Screen>
      <TopBar navigationIcon="close" title={t(`slips.detail.titles.${query.currentData?.type ?? "unknown"}`)} />
      <QueryContent query={query} skeleton={<Skeleton heights={[96, 300, 160]} />}>
        {(cachedSlip) => {
          const slip = applyOfflineExpiry(cachedSlip);
          const isPayable = slip.status === "issued";
          return (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <StaleDataNotice
                  query={query}
                  offlineReason={isPayable ? t("slips.detail.offlineReason") : undefined}
                />
                <SlipHeadline slip={slip} />
                <SlipPayment slip={slip} />
                <SlipFacts slip={slip} />
                {isPayable && <Notice icon="shield-check-outline" text={t("slips.detail.checkBeneficiary")} />}
                {slip.breakdown.overdueCount > 0 && (
                  <Card>
                    <SlipBreakdown breakdown={slip.breakdown} items={slip.items} />
                  </Card>
                )}
              </ScrollContent>
              {!isPayable && (
                <ActionBar>
                  <Button
                    label={t("slips.detail.viewQuota")}
                    onPress={() => navigation.popTo("QuotaDetail", { quotaId: slip.quotaId })}
                  />
                </ActionBar>
              )}
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
