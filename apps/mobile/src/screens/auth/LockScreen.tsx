import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";

import { AuthLayout } from "./AuthLayout";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/states/EmptyState";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { useUnlock } from "../../hooks/useUnlock";
import type { ScreenProps } from "../../navigation/types";

/** Android's back button would otherwise reach the navigator that is hidden under the lock. */
function exitOnBackPress(): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

export function LockScreen({ navigation }: ScreenProps<"Lock">): ReactNode {
  const { t } = useTranslation();
  const { unlock, failure } = useUnlock();

  const showInitialPrompt = useEffectEvent(unlock.run);
  useEffect(() => showInitialPrompt(), []);
  useFocusEffect(exitOnBackPress);

  const needsPassword = failure === "noScreenLock";
  const nextStep = t(needsPassword ? "lock.passwordMessage" : "lock.message");
  return (
    <AuthLayout>
      <EmptyState
        icon="lock-outline"
        tone={failure === null || failure === "cancelled" ? "primary" : "warning"}
        title={t("lock.title")}
        message={failure === null ? nextStep : `${t(`lock.failures.${failure}`)} ${nextStep}`}
      />
      <ErrorNotice error={unlock.error} />
      <Button
        label={t("lock.unlock")}
        icon="fingerprint"
        variant={needsPassword ? "tonal" : "primary"}
        isLoading={unlock.isRunning}
        onPress={unlock.run}
      />
      <Button
        label={t("lock.usePassword")}
        variant={needsPassword ? "primary" : "tonal"}
        onPress={() => navigation.navigate("SignIn")}
      />
    </AuthLayout>
  );
}
