import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { mergePages, type Page } from "../api/pagination";
import type { QueryResult } from "../api/queryResult";
import { spacing, useColors } from "../theme";
import { CardList, type CardListProps } from "./CardList";
import { QueryContent } from "./states/QueryContent";
import { ListSkeleton } from "./states/Skeleton";

interface PagedListProps<Item> extends Pick<CardListProps<Item>, "renderRow" | "emptyContent"> {
  query: QueryResult<{ pages: Page<Item>[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
  };
}

/** A `<CardList>` over an infinite query, with its loading and error states. */
export function PagedList<Item extends { id: string }>({ query, ...listProps }: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const spinner = <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} style={styles.spinner} />;

  return (
    <QueryContent query={query} skeleton={<ListSkeleton />}>
      {({ pages }) => (
        <CardList
          items={mergePages(pages)}
          footer={query.isFetchingNextPage ? spinner : undefined}
          onRefresh={query.refetch}
          onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.lg },
});
