import { useTranslation } from "react-i18next";

import type { QuotaReference } from "../../api";
import { useFormatters } from "../../i18n/formatters";

interface QuotaLabels {
  /** "204, 205 e 206". */
  formatNumbers(quotas: QuotaReference[]): string;
  /** "Cotas 204, 205 e 206". */
  formatQuotas(quotas: QuotaReference[]): string;
  /** "Grupo 1042 · 3 cotas". */
  formatGroupSummary(groupCode: string, quotas: QuotaReference[]): string;
}

export function useQuotaLabels(): QuotaLabels {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const formatNumbers = (quotas: QuotaReference[]): string => formatList(quotas.map((quota) => String(quota.number)));

  return {
    formatNumbers,
    formatQuotas: (quotas) => t("reservations.quotaNumbers", { count: quotas.length, numbers: formatNumbers(quotas) }),
    formatGroupSummary: (group, quotas) =>
      t("reservations.summary", { group, quotas: t("common.quotaCount", { count: quotas.length }) }),
  };
}
