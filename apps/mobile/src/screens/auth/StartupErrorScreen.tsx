import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuthLayout } from "./AuthLayout";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/states/EmptyState";

interface StartupErrorScreenProps {
  onRetry(): void;
  onDiscardSession(): void;
}

/** Shown when the phone's storage cannot be read, so it must not depend on the store. */
export function StartupErrorScreen({ onRetry, onDiscardSession }: StartupErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AuthLayout>
      <EmptyState
        icon="shield-alert-outline"
        tone="warning"
        title={t("auth.startupError.title")}
        message={t("auth.startupError.message")}
      />
      <Button label={t("common.retry")} onPress={onRetry} />
      <Button label={t("auth.startupError.discardSession")} variant="text" onPress={onDiscardSession} />
    </AuthLayout>
  );
}
