import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { BalanceHistory } from "./BalanceHistory";
import { InstallmentRow } from "./InstallmentRow";
import { PlanSummary } from "./PlanSummary";
import { QuotaHeader } from "./QuotaHeader";
import { type Installment, type Quota, useListInstallmentsQuery } from "../../api";
import { CardList } from "../../components/CardList";
import { FilterChips } from "../../components/Chip";
import { Content } from "../../components/layout/ScrollContent";
import type { Refresh } from "../../components/layout/useRefreshControl";
import { SegmentedControl } from "../../components/SegmentedControl";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { ListSkeleton } from "../../components/states/Skeleton";

const SECTIONS = ["installments", "history", "plan"] as const;
const FILTERS = ["unpaid", "paid", "all"] as const;

type Section = (typeof SECTIONS)[number];
type Filter = (typeof FILTERS)[number];

function groupInstallments(installments: Installment[] = []): Record<Filter, Installment[]> {
  return {
    unpaid: installments.filter(({ paidAt }) => paidAt === null),
    paid: installments.filter(({ paidAt }) => paidAt !== null).reverse(),
    all: installments,
  };
}

function NoInstallments({ filter }: { filter: Filter }): ReactNode {
  const { t } = useTranslation();
  const key = filter === "unpaid" ? "statement.installments.noneUnpaid" : "statement.installments.nonePaid";
  return <EmptyState icon="receipt-text-outline" title={t(`${key}.title`)} message={t(`${key}.message`)} />;
}

interface QuotaSectionsProps {
  quota: Quota;
  today: string;
  onRefresh: Refresh;
  /** Shown between the header and the sections. */
  children: ReactNode;
}

/** The whole screen scrolls as the installment list, so that a long plan stays virtualized. */
export function QuotaSections({ quota, today, onRefresh, children }: QuotaSectionsProps): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>("installments");
  const [chosenFilter, setChosenFilter] = useState<Filter | null>(null);
  const query = useListInstallmentsQuery(quota.id);
  const installmentsByFilter = useMemo(() => groupInstallments(query.currentData), [query.currentData]);
  const filter = chosenFilter ?? (installmentsByFilter.unpaid.length > 0 ? "unpaid" : "paid");

  const sectionOptions = SECTIONS.map((value) => ({ value, label: t(`statement.sections.${value}`) }));
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`statement.installments.filters.${value}`, { total: installmentsByFilter[value].length }),
  }));
  const contentWithoutRows = {
    installments: (
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {() => <NoInstallments filter={filter} />}
      </QueryContent>
    ),
    history: <BalanceHistory quota={quota} />,
    plan: <PlanSummary quota={quota} />,
  };

  return (
    <CardList
      header={
        <>
          <QuotaHeader quota={quota} />
          <Content>
            {children}
            <SegmentedControl options={sectionOptions} value={section} onChange={setSection} />
            {section === "installments" && query.currentData && (
              <FilterChips options={filterOptions} value={filter} onChange={setChosenFilter} />
            )}
          </Content>
        </>
      }
      items={section === "installments" ? installmentsByFilter[filter] : []}
      renderRow={(installment) => <InstallmentRow installment={installment} quota={quota} today={today} />}
      emptyContent={contentWithoutRows[section]}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
    />
  );
}
