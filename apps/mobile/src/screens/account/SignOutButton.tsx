import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Notice } from "../../components/Notice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectLocalSales } from "../../store/localSalesSlice";
import { endSession } from "../../store/sessionThunks";

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const unsentCount = useAppSelector((state) => selectLocalSales(state).length);
  const signOut = useAsyncAction(() => dispatch(endSession("signedOut")), "inline");

  return (
    <>
      <Button label={t("account.signOut.action")} icon="logout" variant="tonal" onPress={dialog.open} />
      <ConfirmDialog
        title={t("account.signOut.title")}
        message={t("account.signOut.message")}
        confirmLabel={t("account.signOut.confirm")}
        action={signOut}
        {...dialog.props}
      >
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            title={t("sales.signOut.unsent", { count: unsentCount })}
            text={t("sales.signOut.kept")}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
