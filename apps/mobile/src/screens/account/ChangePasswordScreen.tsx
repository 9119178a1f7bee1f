import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormPasswordField } from "../../components/form/FormPasswordField";
import { NewPasswordFields } from "../../components/form/NewPasswordFields";
import { UnsavedChangesGuard } from "../../components/form/UnsavedChangesGuard";
import { ActionBar } from "../../components/layout/ActionBar";
import { Screen } from "../../components/layout/Screen";
import { FormContent, ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { Notice } from "../../components/Notice";
import { EmptyState } from "../../components/states/EmptyState";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { OfflineNotice } from "../../components/states/OfflineNotice";
import { useServices } from "../../device/services";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePasswordForm } from "../../hooks/usePasswordForm";
import { useUser } from "../../hooks/useUser";
import type { ScreenProps } from "../../navigation/types";

function PasswordForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const { hasPassword } = useUser();
  const isOnline = useIsOnline();
  const { form, submission } = usePasswordForm({ requiresCurrentPassword: hasPassword, onSaved });

  return (
    <>
      <FormContent>
        <OfflineNotice text={t("account.password.offlineReason")} />
        <Card>
          {hasPassword && (
            <FormPasswordField
              control={form.control}
              name="currentPassword"
              label={t("account.password.current")}
              hint={t("account.password.currentHint")}
              onNext={() => form.setFocus("newPassword")}
            />
          )}
          <NewPasswordFields form={form} onSubmit={submission.run} />
        </Card>
        <Notice icon="cellphone-remove" text={t("auth.newPassword.otherDevices")} />
      </FormContent>
      <ActionBar>
        <ErrorNotice error={submission.error} />
        <Button
          label={t("auth.newPassword.save")}
          disabled={!isOnline}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      </ActionBar>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </>
  );
}

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isSaved, setIsSaved] = useState(false);

  function showConfirmation(): void {
    haptics.playSuccess();
    setIsSaved(true);
  }

  return (
    <Screen>
      <TopBar title={t("auth.password")} />
      {isSaved ? (
        <ScrollContent>
          <EmptyState
            icon="lock-check-outline"
            title={t("auth.newPassword.saved")}
            message={t("account.password.savedMessage")}
            action={{ label: t("account.backToAccount"), onPress: () => navigation.goBack() }}
          />
        </ScrollContent>
      ) : (
        <PasswordForm onSaved={showConfirmation} />
      )}
    </Screen>
  );
}
