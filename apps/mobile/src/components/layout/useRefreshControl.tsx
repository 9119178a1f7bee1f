import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps, StyleSheet } from "react-native";

import { useColors } from "../../theme";

export type Refresh = () => Promise<unknown>;

/** The spinner shows only for the user's own pull, not for background refetches. */
export function useRefreshControl(onRefresh?: Refresh): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (onRefresh === undefined) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.outline}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS, the brand header's overscroll area would cover the spinner.
  control: { zIndex: 1 },
});
