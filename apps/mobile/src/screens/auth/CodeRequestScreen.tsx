import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { AuthLayout } from "./AuthLayout";
import { IDENTIFIER_INPUT_PROPS } from "./identifierInput";
import { useRequestCodeMutation } from "../../api";
import { Button } from "../../components/Button";
import { FormTextField } from "../../components/form/FormTextField";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { Text } from "../../components/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { identifierSchema } from "../../lib/validation";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme";

const codeRequestSchema = z.object({ identifier: identifierSchema });

export function CodeRequestScreen({ navigation, route }: ScreenProps<"CodeRequest">): ReactNode {
  const { t } = useTranslation();
  const { purpose } = route.params;
  const [requestCode] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { identifier: route.params.identifier },
  });

  function openCodeEntry({ identifier }: { identifier: string }): void {
    navigation.navigate("CodeEntry", { identifier, purpose });
  }

  const submission = useAsyncAction(
    handleSubmit(async (values) => {
      await requestCode(values).unwrap();
      openCodeEntry(values);
    }),
    "inline",
  );

  return (
    <AuthLayout headline={t(`auth.codeRequest.${purpose}.title`)} onBack={() => navigation.goBack()}>
      <Text color="textSecondary">{t(`auth.codeRequest.${purpose}.message`)}</Text>
      <FormTextField
        control={control}
        name="identifier"
        label={t("auth.identifier")}
        hint={t("auth.codeRequest.sharedEmailHint")}
        onSubmitEditing={submission.run}
        {...IDENTIFIER_INPUT_PROPS}
      />
      <ErrorNotice error={submission.error} />
      <Button
        label={t("auth.codeRequest.send")}
        isLoading={submission.isRunning}
        onPress={submission.run}
        style={styles.submit}
      />
      <Button
        label={t("auth.codeRequest.hasCode")}
        variant="text"
        size="small"
        onPress={() => void handleSubmit(openCodeEntry)()}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
