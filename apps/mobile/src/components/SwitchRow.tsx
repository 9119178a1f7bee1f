import type { ReactNode } from "react";
import { Switch } from "react-native-paper";

import { spacing } from "../theme";
import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "leading" | "disabled"> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, disabled, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={spacing.md}
        />
      }
      {...props}
    />
  );
}
