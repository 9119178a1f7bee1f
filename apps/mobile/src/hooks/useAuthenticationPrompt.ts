import { useTranslation } from "react-i18next";

import type { AuthenticationResult } from "../device/biometrics";
import { useServices } from "../device/services";

/** Returns the function that asks for the phone owner's biometrics or passcode. */
export function useAuthenticationPrompt(): () => Promise<AuthenticationResult> {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  return () => biometrics.authenticate({ promptMessage: t("lock.prompt"), cancelLabel: t("common.cancel") });
}
