import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { mergePages } from "../api/pagination";
import type { PagedQueryResult } from "../api/queryResult";
import { spacing } from "../theme";
import { CardList, type CardListProps } from "./CardList";
import { QueryContent } from "./states/QueryContent";
import { ListSkeleton } from "./states/Skeleton";
import { Spinner } from "./states/Spinner";

interface PagedListProps<Item> extends Pick<CardListProps<Item>, "renderRow" | "emptyContent"> {
  query: PagedQueryResult<Item>;
}

/** A `<CardList>` over an infinite query, with its loading and error states. */
export function PagedList<Item extends { id: string }>({ query, ...listProps }: PagedListProps<Item>): ReactNode {
  return (
    <QueryContent query={query} skeleton={<ListSkeleton />}>
      {({ pages }) => (
        <CardList
          items={mergePages(pages)}
          footer={query.isFetchingNextPage ? <Spinner style={styles.spinner} /> : undefined}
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
