import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { AssemblyCard } from "./AssemblyCard";
import { listMonthAssemblies } from "./assemblyDays";
import { type Assembly, useGetStatementQuery } from "../../api";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { useFormatters } from "../../i18n/formatters";
import { getCalendarDay } from "../../lib/dates";
import { spacing } from "../../theme";

interface MonthAssembliesProps {
  assemblies: Assembly[];
  monthStart: string;
  isSelected(assembly: Assembly): boolean;
  onSelectDay(day: string): void;
  onSelectionLayout(event: LayoutChangeEvent): void;
}

/** Selected assemblies come first, so that they are right under the calendar. */
export function MonthAssemblies({
  assemblies,
  monthStart,
  isSelected,
  onSelectDay,
  onSelectionLayout,
}: MonthAssembliesProps): ReactNode {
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

  function renderCard(assembly: Assembly): ReactNode {
    const groupQuotas = quotas.filter(({ groupId }) => groupId === assembly.groupId);
    return (
      <AssemblyCard key={assembly.id} assembly={assembly} quotas={groupQuotas} isSelected={isSelected(assembly)} />
    );
  }

  const selectedAssemblies = monthAssemblies.filter(isSelected);
  return (
    <>
      <SectionHeader
        title={t("assemblies.month.title", { month: formatDate(monthStart, "month") })}
        caption={t("assemblies.timeZone")}
      />
      {selectedAssemblies.length > 0 && (
        <View onLayout={onSelectionLayout} style={styles.selection}>
          {selectedAssemblies.map(renderCard)}
        </View>
      )}
      {monthAssemblies.filter((assembly) => !isSelected(assembly)).map(renderCard)}
    </>
  );
}

const styles = StyleSheet.create({
  selection: { gap: spacing.md },
});
