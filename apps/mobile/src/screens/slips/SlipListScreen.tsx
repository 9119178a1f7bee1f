import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SlipRow } from "./SlipRow";
import { useOfflineExpiry } from "./useOfflineExpiry";
import { useListSlipPagesInfiniteQuery } from "../../api";
import { FilterChips } from "../../components/Chip";
import { Screen } from "../../components/layout/Screen";
import { Content } from "../../components/layout/ScrollContent";
import { TabTitle } from "../../components/layout/TopBar";
import { PagedList } from "../../components/PagedList";
import { EmptyState } from "../../components/states/EmptyState";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";

const FILTERS = ["all", "issued", "paid", "expired", "cancelled"] as const;

export function SlipListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const query = useListSlipPagesInfiniteQuery(filter === "all" ? {} : { status: filter });
  const applyOfflineExpiry = useOfflineExpiry();

  return (
    <Screen>
      <TabTitle title={t("slips.tab")} />
      <Content>
        <FilterChips
          options={FILTERS.map((value) => ({ value, label: t(`slips.list.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        <StaleDataNotice query={query} />
      </Content>
      <PagedList
        query={query}
        renderRow={(slip) => <SlipRow slip={applyOfflineExpiry(slip)} />}
        emptyContent={
          <EmptyState
            icon="barcode"
            title={t(`slips.list.emptyTitles.${filter}`)}
            message={t("slips.list.emptyMessage")}
            action={{
              label: t("statement.viewQuotas"),
              onPress: () => navigation.navigate("MemberTabs", { screen: "Statement" }),
            }}
          />
        }
      />
    </Screen>
  );
}
