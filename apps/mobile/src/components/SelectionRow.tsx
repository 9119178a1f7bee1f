import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

const ICONS = {
  checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
  radio: { selected: "radiobox-marked", unselected: "radiobox-blank" },
} as const;

interface SelectionRowProps extends Omit<ListRowProps, "leading"> {
  role: keyof typeof ICONS;
  isSelected: boolean;
}

export function SelectionRow({ role, isSelected, trailing = null, ...props }: SelectionRowProps): ReactNode {
  const icon = isSelected ? (
    <Icon name={ICONS[role].selected} size={24} color="primary" />
  ) : (
    <Icon name={ICONS[role].unselected} size={24} color="outline" />
  );
  return <ListRow role={role} aria-checked={isSelected} leading={icon} trailing={trailing} {...props} />;
}
