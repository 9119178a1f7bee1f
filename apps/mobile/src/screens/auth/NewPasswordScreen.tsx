import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AuthLayout } from "./AuthLayout";
import { Button } from "../../components/Button";
import { NewPasswordFields } from "../../components/form/NewPasswordFields";
import { Notice } from "../../components/Notice";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { Text } from "../../components/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { usePasswordForm } from "../../hooks/usePasswordForm";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useUser } from "../../hooks/useUser";
import { getFirstName } from "../../lib/names";
import { useAppDispatch } from "../../store/hooks";
import { passwordStepFinished } from "../../store/sessionSlice";
import { endSession } from "../../store/sessionThunks";
import { spacing } from "../../theme";

/** The last step of a first access or a password reset. */
export function NewPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const { showSuccess } = useSnackbar();
  const signOut = useAsyncAction(() => dispatch(endSession("signedOut")));
  const { form, submission } = usePasswordForm({
    requiresCurrentPassword: false,
    onSaved() {
      showSuccess(t("auth.newPassword.saved"));
      dispatch(passwordStepFinished());
    },
  });

  return (
    <AuthLayout headline={t("common.greeting", { name: getFirstName(user.name) })}>
      <Text variant="title" role="heading">
        {t(user.hasPassword ? "auth.newPassword.resetTitle" : "auth.newPassword.firstTitle")}
      </Text>
      <Text color="textSecondary">
        {t(user.hasPassword ? "auth.newPassword.otherDevices" : "auth.newPassword.firstMessage")}
      </Text>
      <NewPasswordFields form={form} onSubmit={submission.run} />
      {submission.error?.code === "current_password_required" ? (
        <Notice
          tone="warning"
          icon="timer-off-outline"
          text={t("auth.newPassword.expired")}
          action={{ label: t("auth.newPassword.restart"), onPress: signOut.run }}
        />
      ) : (
        <ErrorNotice error={submission.error} />
      )}
      <Button
        label={t("auth.newPassword.save")}
        isLoading={submission.isRunning}
        onPress={submission.run}
        style={styles.submit}
      />
      <Button label={t("common.notNow")} variant="text" size="small" onPress={() => dispatch(passwordStepFinished())} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
