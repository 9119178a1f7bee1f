import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { AuthLayout } from "./AuthLayout";
import { IDENTIFIER_INPUT_PROPS } from "./identifierInput";
import { useSignInMutation } from "../../api";
import { Button } from "../../components/Button";
import { ContactDialog } from "../../components/ContactDialog";
import { FormPasswordField } from "../../components/form/FormPasswordField";
import { FormTextField } from "../../components/form/FormTextField";
import { Notice } from "../../components/Notice";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useServices } from "../../device/services";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { identifierSchema } from "../../lib/validation";
import type { ScreenProps, StackParamList } from "../../navigation/types";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectIsLocked } from "../../store/lockSlice";
import { selectSessionEndReason } from "../../store/sessionSlice";
import { startSession } from "../../store/sessionThunks";
import { MIN_TOUCH_SIZE, spacing } from "../../theme";

const credentialsSchema = z.object({ identifier: identifierSchema, password: z.string().min(1, "required") });

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceInfo } = useServices();
  const wasRevoked = useAppSelector(selectSessionEndReason) === "revoked";
  const isLocked = useAppSelector(selectIsLocked);
  const contactDialog = useDialog();
  const [signIn] = useSignInMutation();

  const { control, getValues, handleSubmit, setFocus } = useForm({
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

  function openCodeRequest(purpose: StackParamList["CodeRequest"]["purpose"]): void {
    navigation.navigate("CodeRequest", { identifier: getValues("identifier"), purpose });
  }

  return (
    <AuthLayout headline={t("auth.tagline")} onBack={isLocked ? () => navigation.goBack() : undefined}>
      <Text variant="title" role="heading">
        {t("auth.signIn")}
      </Text>
      {wasRevoked && submission.error === null && <Notice icon="lock-outline" text={t("errors.invalid_session")} />}
      <FormTextField
        control={control}
        name="identifier"
        label={t("auth.identifier")}
        onNext={() => setFocus("password")}
        {...IDENTIFIER_INPUT_PROPS}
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
      <Button
        label={t("auth.signInByCode")}
        icon="email-fast-outline"
        variant="tonal"
        onPress={() => openCodeRequest("signIn")}
      />
      <Touchable onPress={() => openCodeRequest("setPassword")} style={styles.link}>
        <Text variant="bodyStrong" color="primary" align="center">
          {t("auth.firstAccess")}
        </Text>
      </Touchable>
      <View style={styles.footer}>
        <Touchable onPress={contactDialog.open} style={styles.link}>
          <Text variant="caption" color="textSecondary" align="center">
            {t("auth.privacyAndHelp")}
          </Text>
        </Touchable>
      </View>
      <ContactDialog {...contactDialog.props} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  footer: { flexGrow: 1, justifyContent: "flex-end" },
});
