import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { Text } from "../../components/Text";
import { extractDigits } from "../../lib/masks";
import { radius, spacing, useColors } from "../../theme";

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange(code: string): void;
  hasError: boolean;
}

/** A pasted or autofilled code replaces the digits typed before it. */
function parseCode(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const isPasted = digits.length - previousCode.length >= CODE_LENGTH;
  return isPasted ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
}

/** One text input lies over the cells, so that autofill, paste and screen readers see a single field. */
export function CodeInput({ value, onChange, hasError }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? value.length : -1;

  function changeText(text: string): void {
    const code = parseCode(text, value);
    if (code !== value) {
      onChange(code);
    }
  }

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { borderColor: colors.outline },
              index === activeIndex && { borderColor: colors.primary, borderWidth: 2 },
              hasError && { borderColor: colors.error },
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("auth.code.label")}
        value={value}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        keyboardType="number-pad"
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: spacing.sm },
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: {
    flex: 1,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.field,
  },
  // iOS sends no touch to a view whose opacity is 0.01 or less, which would disable the paste menu.
  input: { opacity: 0.02 },
});
