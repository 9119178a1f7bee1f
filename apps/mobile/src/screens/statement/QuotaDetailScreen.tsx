import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BidHistoryLink } from "./BidHistoryLink";
import { QuotaActions } from "./QuotaActions";
import { QuotaNotices } from "./QuotaNotices";
import { QuotaSections } from "./QuotaSections";
import type { Quota } from "../../api";
import { IconButton } from "../../components/IconButton";
import { BrandHeader } from "../../components/layout/BrandHeader";
import { Screen } from "../../components/layout/Screen";
import { TopBar } from "../../components/layout/TopBar";
import { StatementSkeleton } from "../../components/statement/StatementSkeleton";
import { QueryContent } from "../../components/states/QueryContent";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePdfAction } from "../../hooks/usePdfAction";
import { useQuota } from "../../hooks/useQuota";
import type { ScreenProps } from "../../navigation/types";

function ShareStatementButton({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const share = usePdfAction("sharePdf", `/quotas/${quota.id}/pdf`, `extrato-cota-${quota.number}.pdf`);
  return (
    <IconButton
      icon="share-variant-outline"
      label={t("statement.share")}
      color="onHeader"
      disabled={!isOnline}
      isLoading={share.isRunning}
      onPress={share.run}
    />
  );
}

export function QuotaDetailScreen({ route }: ScreenProps<"QuotaDetail">): ReactNode {
  const { t } = useTranslation();
  const { quotaId, clientId } = route.params;
  const query = useQuota(quotaId, clientId);
  const quota = query.currentData?.quota;
  const isOwnQuota = clientId === undefined;
  const hasActions = isOwnQuota && (quota?.status === "active" || quota?.status === "contemplated");

  return (
    <Screen tone="brand">
      <TopBar
        tone="brand"
        title={quota ? t("common.quotaLabel", { group: quota.groupCode, number: quota.number }) : t("statement.title")}
        trailing={quota && <ShareStatementButton quota={quota} />}
      />
      <QueryContent query={query} skeleton={<StatementSkeleton />} errorHeader={<BrandHeader />}>
        {(data) => (
          <QuotaSections {...data} onRefresh={query.refetch}>
            <StaleDataNotice query={query} offlineReason={hasActions ? t("statement.offlineReason") : undefined} />
            {hasActions && <QuotaActions quota={data.quota} />}
            <QuotaNotices quota={data.quota} />
            {isOwnQuota && !hasActions && <BidHistoryLink quotaId={quotaId} />}
          </QuotaSections>
        )}
      </QueryContent>
    </Screen>
  );
}
