import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../ConfirmDialog";

/** Asks before the screen is left, by any button or gesture, while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t("common.unsavedChanges.title")}
      message={t("common.unsavedChanges.message")}
      confirmLabel={t("common.unsavedChanges.discard")}
      dismissLabel={t("common.unsavedChanges.keepEditing")}
      isDestructive
      action={{ run: discardChanges }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
