import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AuthLayout } from "./AuthLayout";
import { CODE_LENGTH, CodeInput } from "./CodeInput";
import { useCodeVerification } from "./useCodeVerification";
import { useCountdown } from "./useCountdown";
import { useRequestCodeMutation } from "../../api";
import type { ApiError } from "../../api/errors";
import { Button } from "../../components/Button";
import { ContactDialog } from "../../components/ContactDialog";
import { Notice } from "../../components/Notice";
import { EmptyState } from "../../components/states/EmptyState";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { Text } from "../../components/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useSnackbar } from "../../hooks/useSnackbar";
import type { ScreenProps, StackParamList } from "../../navigation/types";

const RESEND_DELAY_SECONDS = 60;
const UNUSABLE_CODE_ICONS = { code_expired: "timer-off-outline", code_attempts_exceeded: "lock-outline" } as const;

interface CodeFormProps {
  request: StackParamList["CodeEntry"];
  onResent(): void;
}

function ResendButton({ request, onResent, isPrimary }: CodeFormProps & { isPrimary: boolean }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [requestCode] = useRequestCodeMutation();
  const seconds = useCountdown(RESEND_DELAY_SECONDS);
  const resend = useAsyncAction(async () => {
    await requestCode({ identifier: request.identifier }).unwrap();
    showSuccess(t("auth.code.resent"));
    onResent();
  }, "inline");

  return (
    <>
      <ErrorNotice error={resend.error} />
      <Button
        label={seconds > 0 ? t("auth.code.resendIn", { seconds }) : t("auth.code.resend")}
        variant={isPrimary ? "primary" : "text"}
        size={isPrimary ? "regular" : "small"}
        disabled={seconds > 0}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </>
  );
}

function VerificationError({ error }: { error: ApiError | null }): ReactNode {
  const { t } = useTranslation();
  if (error?.code !== "wrong_code") {
    return <ErrorNotice error={error} />;
  }
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title={t("errors.wrong_code")}
      text={t("auth.code.remainingAttempts", { count: Number(error.details.remainingAttemptCount) })}
    />
  );
}

function DeliveryHelp(): ReactNode {
  const { t } = useTranslation();
  const contactDialog = useDialog();
  return (
    <>
      <Notice
        icon="email-search-outline"
        title={t("auth.code.notReceived")}
        text={t("auth.code.deliveryHelp")}
        action={{ label: t("common.contact.title"), onPress: contactDialog.open }}
      />
      <ContactDialog {...contactDialog.props} />
    </>
  );
}

function CodeForm({ request, onResent }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { code, changeCode, run, isRunning, error } = useCodeVerification(request);
  const errorCode = error?.code;
  const isUnusable = errorCode === "code_expired" || errorCode === "code_attempts_exceeded";
  const { identifier } = request;

  return (
    <>
      {isUnusable ? (
        <EmptyState
          icon={UNUSABLE_CODE_ICONS[errorCode]}
          tone="warning"
          title={t(`auth.code.unusable.${errorCode}`)}
          message={t(`errors.${errorCode}`)}
        />
      ) : (
        <>
          <Text color="textSecondary">
            {t(identifier.includes("@") ? "auth.code.sentToEmail" : "auth.code.sentToCpf", { identifier })}
          </Text>
          <CodeInput value={code} onChange={changeCode} hasError={errorCode === "wrong_code" && code === ""} />
          <VerificationError error={error} />
          <Button
            label={t("auth.code.confirm")}
            disabled={code.length < CODE_LENGTH}
            isLoading={isRunning}
            onPress={run}
          />
        </>
      )}
      <ResendButton request={request} onResent={onResent} isPrimary={isUnusable} />
      {!isUnusable && <DeliveryHelp />}
    </>
  );
}

export function CodeEntryScreen({ navigation, route }: ScreenProps<"CodeEntry">): ReactNode {
  const { t } = useTranslation();
  const [resendCount, setResendCount] = useState(0);

  return (
    <AuthLayout headline={t("auth.code.title")} onBack={() => navigation.goBack()}>
      <CodeForm key={resendCount} request={route.params} onResent={() => setResendCount(resendCount + 1)} />
    </AuthLayout>
  );
}
