import { useTranslation } from "react-i18next";

import { useErrorMessage } from "./useErrorMessage";
import type { SaleRefusal } from "../store/localSale";

/** Returns the function that says why a queued sale became a draft again. */
export function useRefusalMessage(): (refusal: SaleRefusal) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return ({ code }) =>
    code === "document_unreadable"
      ? t("sales.refusal.unreadableDocument")
      : getErrorMessage({ code, status: null, details: {} });
}
