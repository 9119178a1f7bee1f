import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { QueryResult } from "../../api/queryResult";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Notice } from "../Notice";

/** The error state of a query without data, on a screen that has other content to show. */
export function LoadFailureNotice({ query }: { query: QueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.currentData !== undefined || query.error === undefined || query.isFetching) {
    return null;
  }
  const action = { label: t("common.retry"), onPress: () => void query.refetch() };
  return <Notice tone="warning" icon="sync-alert" text={getErrorMessage(query.error)} action={action} />;
}
