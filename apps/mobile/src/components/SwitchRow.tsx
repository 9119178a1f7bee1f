import type { ReactNode } from "react";
import { Switch } from "react-native-paper";

import { spacing, useColors } from "../theme";
import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "leading" | "disabled"> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, disabled, ...props }: SwitchRowProps): ReactNode {
  const colors = useColors();
  // Paper takes only the colours of the "on" state from the theme.
  const offColors = {
    thumbColor: colors.outline,
    trackColor: { false: colors.neutralContainer, true: colors.primary },
  };

  return (
    <ListRow
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={spacing.md}
          {...(!value && offColors)}
        />
      }
      {...props}
    />
  );
}
