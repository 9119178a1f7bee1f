import type { ReactNode } from "react";
import type { FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { Text } from "../Text";

/** The message of `error` is a key under `validation`. */
export function useFieldErrorText(error?: FieldError): string | undefined {
  const { t } = useTranslation();
  return error && t(`validation.${error.message}`, { defaultValue: t("validation.required") });
}

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: FieldError; hint?: string }): ReactNode {
  const text = useFieldErrorText(error) ?? hint;

  return (
    text !== undefined && (
      <Text
        variant="caption"
        color={error ? "error" : "textSecondary"}
        accessibilityLiveRegion="polite"
        style={styles.message}
      >
        {text}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
