import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type Quota, useSendClientSlipMutation } from "../../api";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";

export function SendSlipButton({ quota, clientEmail }: { quota: Quota; clientEmail: string }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const isOnline = useIsOnline();
  const dialog = useDialog();
  const [sendClientSlip] = useSendClientSlipMutation();
  const isOverdue = quota.overdueCount > 0;

  const delivery = useAsyncAction(async () => {
    const { recipient, slips } = await sendClientSlip(quota.id).unwrap();
    dialog.close();
    showSuccess(t("portfolio.sendSlip.done", { count: slips.length, recipient }));
  }, "inline");

  return (
    <>
      <Button
        label={t("portfolio.sendSlip.action")}
        variant={isOverdue ? "primary" : "tonal"}
        size="small"
        disabled={!isOnline}
        onPress={dialog.open}
      />
      <ConfirmDialog
        title={t("portfolio.sendSlip.title")}
        message={`${t(`portfolio.sendSlip.${isOverdue ? "coversOverdue" : "coversNext"}`)} ${t("portfolio.sendSlip.reusesSlip")}`}
        confirmLabel={t("portfolio.sendSlip.confirm")}
        action={delivery}
        {...dialog.props}
      >
        <ListRow
          leading={<IconTile icon="email-outline" />}
          title={clientEmail}
          subtitle={t("common.quotaLabel", { group: quota.groupCode, number: quota.number })}
        />
      </ConfirmDialog>
    </>
  );
}
