import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "./EmptyState";
import { isTransientError, toApiError } from "../../api/errors";
import type { QueryResult } from "../../api/queryResult";
import { useErrorMessage } from "../../hooks/useErrorMessage";

function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = toApiError(error).code === "network_error";

  return (
    <ScrollView contentContainerStyle={styles.errorState}>
      <EmptyState
        icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
        tone={isOffline ? "neutral" : "warning"}
        title={t(isOffline ? "common.offlineTitle" : "common.loadFailed")}
        message={getErrorMessage(error)}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </ScrollView>
  );
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  /** Shown above the error state, for a screen whose header is part of its content. */
  errorHeader?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading or error state. Cached data outlives a transient error, but not a refusal. */
export function QueryContent<Data>({ query, skeleton, errorHeader, children }: QueryContentProps<Data>): ReactNode {
  const { currentData, error, isFetching } = query;
  if (currentData !== undefined && (error === undefined || isTransientError(error))) {
    return children(currentData);
  }
  if (error === undefined || isFetching) {
    return skeleton;
  }
  return (
    <>
      {errorHeader}
      <ErrorState error={error} onRetry={() => void query.refetch()} />
    </>
  );
}

const styles = StyleSheet.create({
  errorState: { flexGrow: 1 },
});
