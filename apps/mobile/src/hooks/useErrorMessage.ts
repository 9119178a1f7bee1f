import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { toApiError } from "../api/errors";

/** Returns the function that turns any failure into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      const { code, details } = toApiError(error);
      if (typeof details.retryAfterSeconds === "number") {
        return t("common.retryAfter", { count: Math.ceil(details.retryAfterSeconds / 60) });
      }
      // A newer server can send a code that this version of the app does not know.
      return t([`errors.${code}`, "errors.unexpected_error"]);
    },
    [t],
  );
}
