import { useRef, useState } from "react";

import { useErrorMessage } from "./useErrorMessage";
import { useSnackbar } from "./useSnackbar";
import { type ApiError, toApiError } from "../api/errors";

export interface AsyncAction {
  /** Does nothing while the action is running, so a double tap runs it once. */
  run(): void;
  isRunning: boolean;
  /** The failure of the last run. */
  error: ApiError | null;
}

/** With `errorDisplay` "inline", the caller renders `error`, usually through `<ErrorNotice>`. */
export function useAsyncAction(
  action: () => Promise<unknown>,
  errorDisplay: "snackbar" | "inline" = "snackbar",
): AsyncAction {
  const getErrorMessage = useErrorMessage();
  const { showError } = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  // Two taps can arrive before the state update renders.
  const isLocked = useRef(false);

  async function runAction(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action();
    } catch (thrownError) {
      setError(toApiError(thrownError));
      if (errorDisplay === "snackbar") {
        showError(getErrorMessage(thrownError));
      }
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run: () => void runAction(), isRunning, error };
}
