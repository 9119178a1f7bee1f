import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useReleaseReservationMutation } from "../../api";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Notice } from "../../components/Notice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useAppSelector } from "../../store/hooks";
import { selectLocalSales } from "../../store/localSalesSlice";

export function ReleaseButton({ reservationId }: { reservationId: string }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const isOnline = useIsOnline();
  const dialog = useDialog();
  const affectedSales = useAppSelector(selectLocalSales).filter(
    (sale) => sale.selection.reservationId === reservationId,
  );
  const [releaseReservation] = useReleaseReservationMutation();

  const release = useAsyncAction(async () => {
    await releaseReservation(reservationId).unwrap();
    dialog.close();
    showSuccess(t("reservations.release.done"));
  }, "inline");

  return (
    <>
      <Button
        label={t("reservations.release.action")}
        icon="bookmark-off-outline"
        variant="tonal"
        disabled={!isOnline}
        onPress={dialog.open}
      />
      <ConfirmDialog
        title={t("reservations.release.title")}
        message={t("reservations.release.message")}
        confirmLabel={t("reservations.release.confirm")}
        isDestructive
        action={release}
        {...dialog.props}
      >
        {affectedSales.length > 0 && (
          <Notice
            tone="warning"
            icon="alert-outline"
            text={t("reservations.release.localSales", { count: affectedSales.length })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
