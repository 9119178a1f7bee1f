import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { Notice } from "../Notice";

/** Renders nothing while online. `text` says what being offline means on this screen. */
export function OfflineNotice({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Notice tone="neutral" icon="cloud-off-outline" title={`${t("common.offlineTitle")}.`} text={text} />
  );
}
