import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useFormatters } from "../../i18n/formatters";

export function DueDateCard({ dueDate }: { dueDate: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <DividedCard>
      <ListRow
        leading={<IconTile icon="calendar-check-outline" />}
        title={t("slips.dueOn", { date: formatDate(dueDate, "long") })}
        subtitle={t("slips.generate.fixedAmount")}
      />
    </DividedCard>
  );
}
