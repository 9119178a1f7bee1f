import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { AccountPosition } from "../../api";
import { useFormatters } from "../../i18n/formatters";
import { HeaderFacts, HeaderFigure } from "../layout/BrandHeader";

/** The account position across quotas, inside a `<BrandHeader>`. */
export function PositionFigures({ position }: { position: AccountPosition }): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();

  if (position.quotaCount === 0) {
    return null;
  }
  return (
    <>
      <HeaderFigure
        label={t("statement.position.balance", { count: position.quotaCount })}
        cents={position.outstandingBalance}
      />
      <HeaderFacts
        facts={[
          { label: t("statement.position.creditValue"), value: formatCurrency(position.creditValue) },
          { label: t("statement.paidAmount"), value: formatCurrency(position.paidAmount) },
        ]}
      />
    </>
  );
}
