import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useDialog } from "../../hooks/useDialog";
import { radius, spacing, useColors } from "../../theme";
import { Icon } from "../Icon";
import { OptionDialog } from "../OptionDialog";
import type { Option } from "../options";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FieldMessage } from "./FieldMessage";
import type { FormTextFieldProps } from "./FormTextField";

interface FormSelectFieldProps<Values extends FieldValues> extends Pick<
  FormTextFieldProps<Values>,
  "control" | "name" | "label" | "style"
> {
  options: Option<string>[];
}

/** Looks like a `<FormTextField>` and opens a list of options. */
export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  style,
}: FormSelectFieldProps<Values>): ReactNode {
  const colors = useColors();
  const dialog = useDialog();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <View style={style}>
      <Touchable onPress={dialog.open} style={[styles.field, { borderColor: error ? colors.error : colors.outline }]}>
        {selectedLabel !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            style={[styles.floatingLabel, { backgroundColor: colors.surface }]}
          >
            {label}
          </Text>
        )}
        <Text variant="input" color={selectedLabel === undefined ? "textSecondary" : "text"} style={styles.value}>
          {selectedLabel ?? label}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <FieldMessage error={error} />
      <OptionDialog title={label} options={options} value={value} onChange={onChange} {...dialog.props} />
    </View>
  );
}

// The measures are those of Paper's outlined TextInput.
const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 50,
    marginTop: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  floatingLabel: { position: "absolute", top: -9, left: spacing.md, paddingHorizontal: spacing.xs },
  value: { flex: 1 },
});
