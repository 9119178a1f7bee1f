import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { Button } from "./Button";
import { Dialog, type DialogProps } from "./Dialog";
import { ErrorNotice } from "./states/ErrorNotice";
import { Text } from "./Text";

interface ConfirmDialogProps extends DialogProps {
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** A failure of the confirmed action. The dialog covers the snackbar, so it shows the failure itself. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  isDestructive,
  isLoading,
  error,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <ErrorNotice error={error} />
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={dismissLabel ?? t("common.cancel")} variant="text" onPress={dialogProps.onDismiss} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
