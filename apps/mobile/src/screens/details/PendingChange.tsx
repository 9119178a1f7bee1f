import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChangedFields } from "./ChangedFields";
import { useDetailsCache } from "./useDetailsCache";
import { type MemberDetails, type ProfileChange, useCancelProfileChangeMutation } from "../../api";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { ActionBar } from "../../components/layout/ActionBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { StatusHeadline } from "../../components/StatusHeadline";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useFormatters } from "../../i18n/formatters";

function CancelChangeButton(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dialog = useDialog();
  const { showSuccess } = useSnackbar();
  const { storeDetails } = useDetailsCache();
  const [cancelChange] = useCancelProfileChangeMutation();
  const cancellation = useAsyncAction(async () => {
    storeDetails(await cancelChange().unwrap());
    showSuccess(t("details.pending.cancelled"));
  }, "inline");

  return (
    <>
      <Button label={t("details.pending.cancel")} variant="text" disabled={!isOnline} onPress={dialog.open} />
      <ConfirmDialog
        title={t("details.pending.cancelTitle")}
        message={t("details.pending.cancelMessage")}
        confirmLabel={t("details.pending.cancelConfirm")}
        dismissLabel={t("details.pending.keep")}
        isDestructive
        action={cancellation}
        {...dialog.props}
      />
    </>
  );
}

interface PendingChangeProps {
  details: MemberDetails;
  change: ProfileChange;
  notice: ReactNode;
  onEdit(): void;
}

export function PendingChange({ details, change, notice, onEdit }: PendingChangeProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentInstant } = useFormatters();

  return (
    <>
      <ScrollContent>
        {notice}
        <StatusHeadline
          icon="clock-outline"
          tone="warning"
          label={t("details.pending.status")}
          title={t("details.pending.title")}
          message={t("details.pending.message", { time: formatRecentInstant(change.createdAt) })}
        />
        <SectionHeader title={t("details.pending.changes")} />
        <ChangedFields registered={details} requested={change.payload} />
        {change.payload.email !== details.email && (
          <Notice text={t("details.pending.emailNotice", { email: details.email })} />
        )}
        <CancelChangeButton />
      </ScrollContent>
      <ActionBar>
        <Button label={t("details.pending.edit")} icon="pencil-outline" variant="tonal" onPress={onEdit} />
      </ActionBar>
    </>
  );
}
