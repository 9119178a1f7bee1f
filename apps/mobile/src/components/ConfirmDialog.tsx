import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { Button } from "./Button";
import { Dialog, type DialogProps } from "./Dialog";
import { ErrorNotice } from "./states/ErrorNotice";
import { Text } from "./Text";
import type { AsyncAction } from "../hooks/useAsyncAction";

interface ConfirmDialogProps extends DialogProps {
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  /** The dialog covers the snackbar, so it shows the action's failure itself. */
  action: Pick<AsyncAction, "run"> & Partial<AsyncAction>;
  isDestructive?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  dismissLabel,
  action,
  isDestructive,
  onDismiss,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const [dismissedError, setDismissedError] = useState<unknown>(null);

  /** A request in flight cannot be withdrawn, so the dialog stays open to show its outcome. */
  function dismissDialog(): void {
    if (!action.isRunning) {
      setDismissedError(action.error);
      onDismiss();
    }
  }

  return (
    <Dialog onDismiss={dismissDialog} {...dialogProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {action.error !== dismissedError && <ErrorNotice error={action.error} />}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={action.isRunning}
          onPress={action.run}
        />
        <Button
          label={dismissLabel ?? t("common.cancel")}
          variant="text"
          disabled={action.isRunning}
          onPress={dismissDialog}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
