import { useTranslation } from "react-i18next";

import { type AsyncAction, useAsyncAction } from "./useAsyncAction";
import { useAuthenticationPrompt } from "./useAuthenticationPrompt";
import { useSnackbar } from "./useSnackbar";
import { useUser } from "./useUser";
import { useServices } from "../device/services";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { writeLockChoice } from "../store/lockChoices";
import { lockChosen, selectLock } from "../store/lockSlice";

/** Switches biometric unlock on or off, once the phone's owner has authenticated. */
export function useLockToggle(): AsyncAction & { isEnabled: boolean } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const { secureStorage } = useServices();
  const { showError, showSuccess } = useSnackbar();
  const requestAuthentication = useAuthenticationPrompt();
  const { isEnabled } = useAppSelector(selectLock);

  const toggle = useAsyncAction(async () => {
    const result = await requestAuthentication();
    // Without a screen lock nobody can authenticate, and the lock could never be switched off.
    if (result !== "success" && !(isEnabled && result === "noScreenLock")) {
      showError(t(`lock.failures.${result}`));
      return;
    }
    await writeLockChoice(secureStorage, user.id, !isEnabled);
    dispatch(lockChosen(!isEnabled));
    showSuccess(t(isEnabled ? "lock.disabled" : "lock.enabled"));
  });

  return { ...toggle, isEnabled };
}
