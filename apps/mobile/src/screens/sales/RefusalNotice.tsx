import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import { useRefusalMessage } from "../../hooks/useRefusalMessage";
import type { SaleRefusal } from "../../store/localSale";

export function RefusalNotice({ refusal }: { refusal: SaleRefusal }): ReactNode {
  const { t } = useTranslation();
  const getRefusalMessage = useRefusalMessage();
  const text = `${getRefusalMessage(refusal)} ${t("sales.refusal.dataKept")}`;
  return <Notice tone="warning" icon="alert-outline" title={t("sales.refusal.title")} text={text} />;
}
