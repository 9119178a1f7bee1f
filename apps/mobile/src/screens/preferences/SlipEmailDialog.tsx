import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { usePreferencesCache } from "./usePreferencesCache";
import { type PaymentPreferences, useEnableDigitalSlipMutation } from "../../api";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { EMAIL_INPUT_PROPS } from "../../components/form/ContactFields";
import { FormTextField } from "../../components/form/FormTextField";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useUser } from "../../hooks/useUser";
import { emailSchema } from "../../lib/validation";

const digitalSlipSchema = z.object({ slipEmail: emailSchema });

interface SlipEmailDialogProps {
  preferences: PaymentPreferences;
  onDismiss(): void;
}

/** Opts in to digital slips or changes their address. It is mounted only while open, so it starts from the saved one. */
export function SlipEmailDialog({ preferences, onDismiss }: SlipEmailDialogProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { showSuccess } = useSnackbar();
  const { storePreferences } = usePreferencesCache();
  const [enableDigitalSlip] = useEnableDigitalSlipMutation();
  const { quotaId, digitalSlip, slipEmail, debitStatus } = preferences;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(digitalSlipSchema),
    defaultValues: { slipEmail: slipEmail ?? user.email },
  });
  const submission = useAsyncAction(
    handleSubmit(async (digitalSlipRequest) => {
      storePreferences(await enableDigitalSlip({ quotaId, digitalSlipRequest }).unwrap());
      onDismiss();
      showSuccess(t(digitalSlip ? "preferences.digitalSlip.emailSaved" : "preferences.digitalSlip.enabled"));
    }),
    "inline",
  );

  return (
    <ConfirmDialog
      isVisible
      title={t("preferences.digitalSlip.title")}
      message={t(
        debitStatus === "active" ? "preferences.digitalSlip.messageWithDebit" : "preferences.digitalSlip.message",
      )}
      confirmLabel={t(digitalSlip ? "preferences.digitalSlip.saveEmail" : "preferences.digitalSlip.enable")}
      action={submission}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="slipEmail"
        label={t("preferences.digitalSlip.email")}
        autoComplete="email"
        onSubmitEditing={submission.run}
        {...EMAIL_INPUT_PROPS}
      />
    </ConfirmDialog>
  );
}
