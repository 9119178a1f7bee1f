import { useMemo } from "react";

import { useServices } from "../device/services";
import { useAppDispatch } from "../store/hooks";
import { snackbarShown } from "../store/snackbarSlice";

interface Snackbar {
  showSuccess(text: string): void;
  showError(text: string): void;
}

export function useSnackbar(): Snackbar {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  return useMemo(
    () => ({
      showSuccess(text) {
        haptics.playSuccess();
        dispatch(snackbarShown({ text, kind: "success" }));
      },
      showError(text) {
        dispatch(snackbarShown({ text, kind: "error" }));
      },
    }),
    [dispatch, haptics],
  );
}
