import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { useFormatters } from "../../i18n/formatters";
import { Notice } from "../Notice";
import { OfflineNotice } from "./OfflineNotice";
import type { QueryResult } from "../../api/queryResult";

interface StaleDataNoticeProps {
  query: QueryResult<unknown>;
  /** Why the screen's actions are disabled offline. */
  offlineReason?: string;
}

/** Says when cached data was last updated, while the phone is offline or the last refetch has failed. */
export function StaleDataNotice({ query, offlineReason = "" }: StaleDataNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentInstant } = useFormatters();
  const isOnline = useIsOnline();

  if (query.fulfilledTimeStamp === undefined) {
    return null;
  }
  const lastUpdated = `${t("common.lastUpdated", { time: formatRecentInstant(query.fulfilledTimeStamp) })}.`;
  if (isOnline && query.error !== undefined && !query.isFetching) {
    const action = { label: t("common.retry"), onPress: () => void query.refetch() };
    return (
      <Notice tone="warning" icon="sync-alert" title={t("common.refreshFailed")} text={lastUpdated} action={action} />
    );
  }
  return <OfflineNotice text={`${lastUpdated} ${offlineReason}`.trim()} />;
}
