import { useMemo } from "react";

import { announceText } from "./useAnnouncement";
import { useServices } from "../device/services";
import { useAppDispatch } from "../store/hooks";
import { type SnackbarMessage, snackbarShown } from "../store/snackbarSlice";

interface Snackbar {
  showSuccess(text: string): void;
  showError(text: string): void;
}

export function useSnackbar(): Snackbar {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  return useMemo((): Snackbar => {
    function showMessage(message: SnackbarMessage): void {
      dispatch(snackbarShown(message));
      announceText(message.text);
    }

    return {
      showSuccess(text) {
        haptics.playSuccess();
        showMessage({ text, kind: "success" });
      },
      showError: (text) => showMessage({ text, kind: "error" }),
    };
  }, [dispatch, haptics]);
}
