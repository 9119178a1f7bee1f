import { useTranslation } from "react-i18next";

import { useSnackbar } from "./useSnackbar";
import { useServices } from "../device/services";

/** Returns the function that opens a web, `tel:` or `mailto:` address in another app. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showError } = useSnackbar();

  return (url) => {
    links.openUrl(url).catch(() => showError(t("common.openUrlFailed")));
  };
}
