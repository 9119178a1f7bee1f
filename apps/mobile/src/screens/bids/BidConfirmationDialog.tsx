import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { calculateBidValue } from "./bidPercent";
import { type NextAssembly, type Quota, useSubmitBidMutation } from "../../api";
import { Amount } from "../../components/Amount";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { DetailRow } from "../../components/DetailRow";
import type { DialogProps } from "../../components/Dialog";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIdempotencyKey } from "../../hooks/useIdempotencyKey";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useFormatters } from "../../i18n/formatters";

interface BidConfirmationDialogProps extends Omit<DialogProps, "title"> {
  quota: Quota;
  assembly: NextAssembly;
  percent: string;
}

export function BidConfirmationDialog({
  quota,
  assembly,
  percent,
  ...dialogProps
}: BidConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const { showSuccess } = useSnackbar();
  const getIdempotencyKey = useIdempotencyKey();
  const [submitBid] = useSubmitBidMutation();

  const submission = useAsyncAction(async () => {
    const request = { quotaId: quota.id, assemblyId: assembly.id, percent };
    await submitBid({ ...request, idempotencyKey: getIdempotencyKey(request) }).unwrap();
    dialogProps.onDismiss();
    showSuccess(t("bids.confirmation.success"));
  }, "inline");

  return (
    <ConfirmDialog
      title={t("bids.confirmation.title")}
      message={t("bids.confirmation.message", { date: formatDate(assembly.bidCutoff, "dayMonthAtTime") })}
      confirmLabel={t("bids.confirmation.submit", { percent: formatPercent(percent) })}
      dismissLabel={t("bids.confirmation.edit")}
      action={submission}
      {...dialogProps}
    >
      <Divider bold />
      <DetailRow
        label={t("bids.details.quota")}
        value={t("common.quotaLabel", { group: quota.groupCode, number: quota.number })}
      />
      <DetailRow label={t("bids.details.assembly")} value={formatDate(assembly.date, "dateAtTime")} />
      <DetailRow label={t("bids.details.percent")} value={formatPercent(percent)} />
      <Divider bold />
      <DetailRow
        label={t("bids.details.value")}
        value={<Amount variant="heading" color="primary" cents={calculateBidValue(quota.plan.creditValue, percent)} />}
        isEmphasized
      />
    </ConfirmDialog>
  );
}
