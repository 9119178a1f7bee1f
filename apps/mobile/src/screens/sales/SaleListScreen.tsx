import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PeriodDialog } from "./PeriodDialog";
import { SaleRow } from "./SaleRow";
import { useSaleList } from "./useSaleList";
import { Chip, ChipRow, FilterChips } from "../../components/Chip";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/layout/Screen";
import { Content } from "../../components/layout/ScrollContent";
import { TabTitle } from "../../components/layout/TopBar";
import { LocalSalesNotice } from "../../components/LocalSalesNotice";
import { PagedList } from "../../components/PagedList";
import { EmptyState } from "../../components/states/EmptyState";
import { LoadFailureNotice } from "../../components/states/LoadFailureNotice";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { useDialog } from "../../hooks/useDialog";
import { useFormatters } from "../../i18n/formatters";
import type { SellerTabParamList } from "../../navigation/types";

const FILTERS = ["all", "draft", "pending_sync", "submitted", "approved", "rejected"] as const;

interface NoSalesProps {
  filter: (typeof FILTERS)[number];
  /** Undefined when no period is set. */
  onClearPeriod?(): void;
}

function NoSales({ filter, onClearPeriod }: NoSalesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return onClearPeriod ? (
    <EmptyState
      icon="calendar-range-outline"
      title={t("sales.period.emptyTitle")}
      message={t("sales.period.emptyMessage")}
      action={{ label: t("sales.period.clear"), onPress: onClearPeriod }}
    />
  ) : (
    <EmptyState
      icon="file-sign"
      title={t(`sales.list.emptyTitles.${filter}`)}
      message={t("sales.list.emptyMessage")}
      action={{ label: t("sales.newSale"), onPress: () => navigation.navigate("SaleWizard") }}
    />
  );
}

export function SaleListScreen({ navigation, route }: BottomTabScreenProps<SellerTabParamList, "Sales">): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const stackNavigation = useNavigation();
  const periodDialog = useDialog();
  const { status, period } = route.params ?? {};
  const { query, serverQuery } = useSaleList(status, period);
  const clearPeriod = (): void => navigation.setParams({ period: undefined });

  return (
    <Screen>
      <TabTitle
        title={t("sales.tab")}
        trailing={
          <>
            <IconButton icon="calendar-range-outline" label={t("sales.period.title")} onPress={periodDialog.open} />
            <IconButton icon="plus" label={t("sales.newSale")} onPress={() => stackNavigation.navigate("SaleWizard")} />
          </>
        }
      />
      <Content>
        <FilterChips
          options={FILTERS.map((value) => ({ value, label: t(`sales.list.filters.${value}`) }))}
          value={status ?? "all"}
          onChange={(filter) => navigation.setParams({ status: filter === "all" ? undefined : filter })}
        />
        {period && (
          <ChipRow>
            <Chip
              label={t("formats.range", { first: formatDate(period.startDate), last: formatDate(period.endDate) })}
              trailingIcon="menu-down"
              isSelected
              onPress={periodDialog.open}
            />
          </ChipRow>
        )}
        <LocalSalesNotice />
        {serverQuery && <StaleDataNotice query={serverQuery} />}
        {serverQuery && query.currentData && <LoadFailureNotice query={serverQuery} />}
      </Content>
      <PagedList
        query={query}
        renderRow={(sale) => <SaleRow sale={sale} />}
        emptyContent={<NoSales filter={status ?? "all"} onClearPeriod={period && clearPeriod} />}
      />
      <PeriodDialog
        period={period}
        onChange={(newPeriod) => navigation.setParams({ period: newPeriod })}
        {...periodDialog.props}
      />
    </Screen>
  );
}
