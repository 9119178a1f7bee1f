import type { ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { FieldMessage, useFieldErrorText } from "./FieldMessage";
import { radius, useColors } from "../../theme";

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextInputProps,
  "label" | "style" | "ref"
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** A mask from `lib/masks`, applied as the user types or pastes. */
  format?(text: string): string;
  /** Moves the focus to the next field on the return key. The last field uses `onSubmitEditing` instead. */
  onNext?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Belongs on a surface, such as a `<Card>`. Only this field renders again as the user types. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  format = (text) => text,
  onNext,
  style,
  ...inputProps
}: FormTextFieldProps<Values>): ReactNode {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorText = useFieldErrorText(error);

  return (
    <View style={style}>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        accessibilityHint={errorText ?? hint}
        value={format(value)}
        onChangeText={(text) => onChange(format(text))}
        onBlur={onBlur}
        error={error !== undefined}
        returnKeyType={onNext ? "next" : "done"}
        submitBehavior={onNext ? "submit" : "blurAndSubmit"}
        onSubmitEditing={onNext}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
});
