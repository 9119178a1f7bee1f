import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AssemblyCard } from "./AssemblyCard";
import { listMonthAssemblies } from "./assemblyDays";
import { type Assembly, useGetStatementQuery } from "../../api";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { useFormatters } from "../../i18n/formatters";
import { getCalendarDay } from "../../lib/dates";

interface MonthAssembliesProps {
  assemblies: Assembly[];
  monthStart: string;
  isSelected(assembly: Assembly): boolean;
  onSelectDay(day: string): void;
}

/** Selected assemblies come first, so that they are right under the calendar. */
export function MonthAssemblies({ assemblies, monthStart, isSelected, onSelectDay }: MonthAssembliesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { quotas = [], nextAssembly = null } = useGetStatementQuery().data ?? {};
  const monthAssemblies = listMonthAssemblies(assemblies, monthStart);

  if (monthAssemblies.length === 0) {
    const nextStep = nextAssembly
      ? {
          subtitle: t("assemblies.month.viewNext", { date: formatDate(nextAssembly.date, "long") }),
          onPress: () => onSelectDay(getCalendarDay(nextAssembly.date)),
        }
      : { subtitle: t("assemblies.month.emptyMessage") };
    return (
      <DividedCard>
        <ListRow
          leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
          title={t("assemblies.month.emptyTitle")}
          {...nextStep}
        />
      </DividedCard>
    );
  }

  const otherAssemblies = monthAssemblies.filter((assembly) => !isSelected(assembly));
  return (
    <>
      <SectionHeader title={t("assemblies.month.title")} caption={t("assemblies.timeZone")} />
      {[...monthAssemblies.filter(isSelected), ...otherAssemblies].map((assembly) => (
        <AssemblyCard
          key={assembly.id}
          assembly={assembly}
          quotas={quotas.filter(({ groupId }) => groupId === assembly.groupId)}
          isSelected={isSelected(assembly)}
        />
      ))}
    </>
  );
}
