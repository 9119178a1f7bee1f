import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BANK_NAMES } from "./bankNames";
import { usePreferencesCache } from "./usePreferencesCache";
import { type BankAccount, useCancelDirectDebitMutation } from "../../api";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { DetailRow } from "../../components/DetailRow";
import { ActionBar } from "../../components/layout/ActionBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Notice } from "../../components/Notice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";

interface DebitAccountProps {
  quotaId: string;
  bankAccount: BankAccount;
  header: ReactNode;
}

/** The account of a requested or active direct debit, which the member can cancel. */
export function DebitAccount({ quotaId, bankAccount, header }: DebitAccountProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dialog = useDialog();
  const { showSuccess } = useSnackbar();
  const { storePreferences } = usePreferencesCache();
  const [cancelDirectDebit] = useCancelDirectDebitMutation();
  const { bankCode, branch, account, accountDigit } = bankAccount;
  const bankName = BANK_NAMES[bankCode];

  const cancellation = useAsyncAction(async () => {
    storePreferences(await cancelDirectDebit(quotaId).unwrap());
    showSuccess(t("preferences.debit.cancelled"));
  }, "inline");

  return (
    <>
      <ScrollContent>
        {header}
        <Card>
          <DetailRow label={t("preferences.debit.bank")} value={bankName ? `${bankCode} · ${bankName}` : bankCode} />
          <DetailRow label={t("preferences.debit.branch")} value={branch} />
          <DetailRow label={t("preferences.debit.account")} value={`${account}-${accountDigit}`} />
        </Card>
        <Notice icon="barcode" text={t("preferences.debit.slipsAvailable")} />
      </ScrollContent>
      <ActionBar>
        <Button label={t("preferences.debit.cancel")} variant="tonal" disabled={!isOnline} onPress={dialog.open} />
      </ActionBar>
      <ConfirmDialog
        title={t("preferences.debit.cancelTitle")}
        message={t("preferences.debit.cancelMessage")}
        confirmLabel={t("preferences.debit.cancelConfirm")}
        dismissLabel={t("preferences.debit.keep")}
        isDestructive
        action={cancellation}
        {...dialog.props}
      />
    </>
  );
}
