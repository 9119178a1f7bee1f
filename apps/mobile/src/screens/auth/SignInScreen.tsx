import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { AuthLayout } from "./AuthLayout";
import { useSignInMutation } from "../../api";
import { Button } from "../../components/Button";
import { ContactDialog } from "../../components/ContactDialog";
import { EMAIL_INPUT_PROPS } from "../../components/form/ContactFields";
import { FormPasswordField } from "../../components/form/FormPasswordField";
import { FormTextField } from "../../components/form/FormTextField";
import { Notice } from "../../components/Notice";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { Text } from "../../components/Text";
import { useServices } from "../../device/services";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { formatIdentifier } from "../../lib/masks";
import { identifierSchema } from "../../lib/validation";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectSessionEndReason } from "../../store/sessionSlice";
import { startSession } from "../../store/sessionThunks";
import { spacing } from "../../theme";

const credentialsSchema = z.object({ identifier: identifierSchema, password: z.string().min(1, "required") });

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceInfo } = useServices();
  const wasRevoked = useAppSelector(selectSessionEndReason) === "revoked";
  const contactDialog = useDialog();
  const [signIn] = useSignInMutation();

  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { identifier: "", password: "" },
  });
  const submission = useAsyncAction(
    handleSubmit(async (credentials) => {
      const tokens = await signIn({ ...credentials, deviceName: deviceInfo.name }).unwrap();
      await dispatch(startSession(tokens));
    }),
    "inline",
  );

  return (
    <AuthLayout headline={t("auth.tagline")}>
      <Text variant="title" role="heading">
        {t("auth.signIn")}
      </Text>
      {wasRevoked && submission.error === null && <Notice icon="lock-outline" text={t("errors.invalid_session")} />}
      <FormTextField
        control={control}
        name="identifier"
        label={t("auth.identifier")}
        format={formatIdentifier}
        autoComplete="username"
        onNext={() => setFocus("password")}
        {...EMAIL_INPUT_PROPS}
      />
      <FormPasswordField
        control={control}
        name="password"
        label={t("auth.password")}
        onSubmitEditing={submission.run}
      />
      <ErrorNotice error={submission.error} />
      <Button
        label={t("auth.signIn")}
        isLoading={submission.isRunning}
        onPress={submission.run}
        style={styles.submit}
      />
      <View style={styles.footer}>
        <Button label={t("common.contact.helpAndPrivacy")} variant="text" size="small" onPress={contactDialog.open} />
      </View>
      <ContactDialog {...contactDialog.props} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
  footer: { flexGrow: 1, justifyContent: "flex-end" },
});
