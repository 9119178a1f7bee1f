import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AssemblyCalendar } from "./AssemblyCalendar";
import { listAssemblyDays } from "./assemblyDays";
import { MonthAssemblies } from "./MonthAssemblies";
import { useScrollIntoView } from "./useScrollIntoView";
import { type Assembly, useListAssemblyPagesInfiniteQuery } from "../../api";
import { mergePages } from "../../api/pagination";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabTitle } from "../../components/layout/TopBar";
import { EmptyState } from "../../components/states/EmptyState";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { Spinner } from "../../components/states/Spinner";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { getMonthStart, getToday } from "../../lib/dates";
import type { MemberTabParamList } from "../../navigation/types";

interface Selection {
  monthStart: string;
  day?: string;
}

export function AssembliesScreen({
  navigation,
  route,
}: BottomTabScreenProps<MemberTabParamList, "Assemblies">): ReactNode {
  const { t } = useTranslation();
  const query = useListAssemblyPagesInfiniteQuery();
  const { error, hasNextPage, isFetching, fetchNextPage } = query;
  const [selection, setSelection] = useState<Selection>({ monthStart: getMonthStart(getToday()) });

  const assemblies = mergePages(query.currentData?.pages ?? []);
  const requestedAssembly = assemblies.find(({ id }) => id === route.params?.assemblyId);
  const monthStart = requestedAssembly ? getMonthStart(requestedAssembly.date) : selection.monthStart;
  // Pages run from the latest assembly backwards.
  const isMonthLoaded = !hasNextPage || assemblies.some(({ date }) => getMonthStart(date) < monthStart);
  const daySelection = selection.day === undefined ? undefined : selection;
  const { scrollProps, onTargetLayout } = useScrollIntoView(requestedAssembly ? route.params : daySelection);

  useEffect(() => {
    if (!isMonthLoaded && !isFetching && error === undefined) {
      void fetchNextPage();
    }
  }, [isMonthLoaded, isFetching, error, fetchNextPage]);

  function changeSelection(newSelection: Selection): void {
    navigation.setParams({ assemblyId: undefined });
    setSelection(newSelection);
  }

  function selectDay(day: string): void {
    changeSelection({ monthStart: getMonthStart(day), day });
  }

  function isSelected(assembly: Assembly): boolean {
    return requestedAssembly
      ? assembly.id === requestedAssembly.id
      : listAssemblyDays(assembly).some((day) => day === selection.day);
  }

  const emptyState = (
    <EmptyState
      icon="calendar-month-outline"
      title={t("assemblies.empty.title")}
      message={t("assemblies.empty.message")}
      action={{ label: t("statement.viewQuotas"), onPress: () => navigation.navigate("Statement") }}
    />
  );
  const unloadedMonth = error ? <ErrorNotice error={error} /> : <Spinner />;
  const calendar = (
    <>
      <AssemblyCalendar
        assemblies={assemblies}
        monthStart={monthStart}
        onChangeMonth={(newMonthStart) => changeSelection({ monthStart: newMonthStart })}
        onSelectDay={selectDay}
      />
      {isMonthLoaded ? (
        <MonthAssemblies
          assemblies={assemblies}
          monthStart={monthStart}
          isSelected={isSelected}
          onSelectionLayout={onTargetLayout}
          onSelectDay={selectDay}
        />
      ) : (
        unloadedMonth
      )}
    </>
  );

  return (
    <Screen>
      <TabTitle title={t("assemblies.tab")} />
      <QueryContent query={query} skeleton={<Skeleton heights={[340, 140, 110]} />}>
        {() => (
          <ScrollContent onRefresh={query.refetch} {...scrollProps}>
            <StaleDataNotice query={query} offlineReason={t("bids.offlineReason")} />
            {assemblies.length === 0 ? emptyState : calendar}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
