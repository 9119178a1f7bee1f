import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DividedCard } from "./Card";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import type { NextAssembly } from "../api";
import { useIsNarrowWindow } from "../hooks/useIsNarrowWindow";
import { useFormatters } from "../i18n/formatters";

export function NextAssemblyCard({ assembly, onPress }: { assembly: NextAssembly; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const { groupCode, date, bidCutoff } = assembly;

  return (
    <DividedCard>
      <ListRow
        leading={!isNarrow && <IconTile icon="gavel" tone="warning" />}
        title={t("assemblies.next", { date: formatDate(date, "long"), time: formatDate(date, "time") })}
        subtitle={t("assemblies.nextCutoff", { group: groupCode, date: formatDate(bidCutoff, "dayMonthAtTime") })}
        onPress={onPress}
      />
    </DividedCard>
  );
}
