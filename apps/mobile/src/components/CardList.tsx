import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { radius, spacing, useColors } from "../theme";
import { useBottomInset } from "./layout/useBottomInset";
import { type Refresh, useRefreshControl } from "./layout/useRefreshControl";

export interface CardListProps<Item> {
  items: readonly Item[];
  renderRow(item: Item): ReactNode;
  /** Spans the screen's width. */
  header?: ReactElement;
  footer?: ReactElement;
  emptyContent?: ReactElement;
  onRefresh?: Refresh;
  onEndReached?(): void;
}

/** A virtualized list whose rows look like one `<DividedCard>`. It is the screen's scrolling content. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  footer,
  emptyContent,
  onRefresh,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
            { backgroundColor: colors.surface },
          ]}
        >
          {index > 0 && <Divider bold />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyContent}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      // By default the list follows a visible row, which would scroll it when a filter adds rows above that one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: items.length === 0 ? 1 : 0, paddingBottom: spacing.lg + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, paddingHorizontal: spacing.lg },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
