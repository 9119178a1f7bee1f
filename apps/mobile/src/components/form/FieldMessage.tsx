import type { ReactNode } from "react";
import type { FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { Text } from "../Text";

/** The line under a field: its error, whose message is a key under `validation`, or else its hint. */
export function FieldMessage({ error, hint }: { error?: FieldError; hint?: string }): ReactNode {
  const { t } = useTranslation();
  const text = error ? t(`validation.${error.message}`, { defaultValue: t("validation.required") }) : hint;

  return (
    text !== undefined && (
      <Text variant="caption" color={error ? "error" : "textSecondary"} aria-live="polite" style={styles.message}>
        {text}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
