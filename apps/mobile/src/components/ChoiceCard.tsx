import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useColors } from "../theme";
import { Card } from "./Card";
import type { ListRowProps } from "./ListRow";
import { SelectionRow } from "./SelectionRow";

const BORDER_WIDTH = 2;

interface ChoiceCardProps extends Pick<ListRowProps, "title" | "subtitle" | "badge" | "trailing" | "onPress"> {
  role?: "radio" | "checkbox";
  isSelected: boolean;
  /** Shown under the row while the card is selected. */
  children?: ReactNode;
}

/** A radio button or a checkbox in the shape of a card. */
export function ChoiceCard({ role = "radio", isSelected, children, ...rowProps }: ChoiceCardProps): ReactNode {
  const colors = useColors();
  return (
    <Card style={[styles.card, { borderColor: isSelected ? colors.primary : colors.surface }]}>
      <SelectionRow role={role} isSelected={isSelected} {...rowProps} />
      {isSelected && children && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingVertical: BORDER_WIDTH,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
  },
  content: { gap: spacing.md, paddingBottom: spacing.md },
});
