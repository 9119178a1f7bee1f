import type { ReactNode } from "react";
import { View } from "react-native";

import { Dialog, type DialogProps } from "./Dialog";
import type { ChoiceProps } from "./options";
import { SelectionRow } from "./SelectionRow";

export function OptionDialog<Value extends string | number>({
  options,
  value,
  onChange,
  ...dialogProps
}: DialogProps & ChoiceProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    dialogProps.onDismiss();
    onChange(selectedValue);
  }

  return (
    <Dialog {...dialogProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <SelectionRow
            key={option.value}
            role="radio"
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Dialog>
  );
}
