import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { BANK_NAMES } from "./bankNames";
import { usePreferencesCache } from "./usePreferencesCache";
import { type PaymentPreferences, useRequestDirectDebitMutation } from "../../api";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormTextField } from "../../components/form/FormTextField";
import { UnsavedChangesGuard } from "../../components/form/UnsavedChangesGuard";
import { ActionBar } from "../../components/layout/ActionBar";
import { FormContent } from "../../components/layout/ScrollContent";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";
import { formatAccount, formatAccountDigit, formatBankCode, formatBranch } from "../../lib/masks";
import { spacing } from "../../theme";

const bankAccountSchema = z.object({
  bankCode: z.string().min(1, "required").length(3, "bankCode"),
  branch: z.string().min(1, "required"),
  account: z.string().min(1, "required"),
  accountDigit: z.string().length(1, "accountDigit"),
});

export function DebitForm({ preferences, header }: { preferences: PaymentPreferences; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showSuccess } = useSnackbar();
  const { storePreferences } = usePreferencesCache();
  const [requestDirectDebit] = useRequestDirectDebitMutation();

  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(bankAccountSchema),
    defaultValues: preferences.bankAccount ?? { bankCode: "", branch: "", account: "", accountDigit: "" },
  });
  const bankCode = useWatch({ control, name: "bankCode" });
  const submission = useAsyncAction(
    handleSubmit(async (bankAccount) => {
      storePreferences(await requestDirectDebit({ quotaId: preferences.quotaId, bankAccount }).unwrap());
      showSuccess(t("preferences.debit.requested"));
    }),
    "inline",
  );

  return (
    <>
      <FormContent>
        {header}
        <Card>
          <FormTextField
            control={control}
            name="bankCode"
            label={t("preferences.debit.bankCode")}
            hint={BANK_NAMES[bankCode] ?? t("preferences.debit.bankCodeHint")}
            format={formatBankCode}
            keyboardType="number-pad"
            autoComplete="off"
            onNext={() => setFocus("branch")}
          />
          <FormTextField
            control={control}
            name="branch"
            label={t("preferences.debit.branch")}
            hint={t("preferences.debit.branchHint")}
            format={formatBranch}
            keyboardType="number-pad"
            autoComplete="off"
            onNext={() => setFocus("account")}
          />
          <View style={styles.row}>
            <FormTextField
              control={control}
              name="account"
              label={t("preferences.debit.account")}
              format={formatAccount}
              keyboardType="number-pad"
              autoComplete="off"
              onNext={() => setFocus("accountDigit")}
              style={styles.account}
            />
            <FormTextField
              control={control}
              name="accountDigit"
              label={t("preferences.debit.accountDigit")}
              format={formatAccountDigit}
              keyboardType="numbers-and-punctuation"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              selectTextOnFocus
              style={styles.accountDigit}
            />
          </View>
        </Card>
      </FormContent>
      <ActionBar>
        <ErrorNotice error={submission.error} />
        <Button
          label={t(
            preferences.debitStatus === "refused" ? "preferences.debit.requestAgain" : "preferences.debit.request",
          )}
          disabled={!isOnline}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      </ActionBar>
      <UnsavedChangesGuard hasChanges={formState.isDirty} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  account: { flex: 3 },
  accountDigit: { flex: 2 },
});
