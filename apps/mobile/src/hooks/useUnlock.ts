import { useState } from "react";

import { type AsyncAction, useAsyncAction } from "./useAsyncAction";
import { useAuthenticationPrompt } from "./useAuthenticationPrompt";
import type { AuthenticationResult } from "../device/biometrics";
import { useAppDispatch } from "../store/hooks";
import { unlockSession } from "../store/sessionThunks";

type AuthenticationFailure = Exclude<AuthenticationResult, "success">;

/** Unlocks the app, once the phone's owner has authenticated. */
export function useUnlock(): { unlock: AsyncAction; failure: AuthenticationFailure | null } {
  const dispatch = useAppDispatch();
  const requestAuthentication = useAuthenticationPrompt();
  const [failure, setFailure] = useState<AuthenticationFailure | null>(null);

  const unlock = useAsyncAction(async () => {
    setFailure(null);
    const result = await requestAuthentication();
    if (result === "success") {
      await dispatch(unlockSession());
    } else {
      setFailure(result);
    }
  }, "inline");

  return { unlock, failure };
}
