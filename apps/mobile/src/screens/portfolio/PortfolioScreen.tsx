import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDebounce } from "use-debounce";

import { ClientRow } from "./ClientRow";
import { type ListClientsApiArg, useListClientPagesInfiniteQuery } from "../../api";
import { FilterChips } from "../../components/Chip";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/layout/Screen";
import { Content } from "../../components/layout/ScrollContent";
import { TabTitle } from "../../components/layout/TopBar";
import { OptionDialog } from "../../components/OptionDialog";
import { PagedList } from "../../components/PagedList";
import { SearchField } from "../../components/SearchField";
import { EmptyState } from "../../components/states/EmptyState";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { useDialog } from "../../hooks/useDialog";
import { DEFAULT_CLIENT_LIST } from "../../sync/OfflineQueries";

type ClientFilter = NonNullable<ListClientsApiArg["filter"]>;
type ClientSort = NonNullable<ListClientsApiArg["sort"]>;

const FILTERS: ClientFilter[] = ["all", "overdue", "contemplated"];
const SORTS: ClientSort[] = ["overdue", "name", "newest"];
const SEARCH_DEBOUNCE_MS = 300;

interface NoClientsProps {
  search: string;
  filter: ClientFilter;
  onClearSearch(): void;
  onClearFilter(): void;
}

function NoClients({ search, filter, onClearSearch, onClearFilter }: NoClientsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (search === "") {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t(`portfolio.empty.${filter}.title`)}
        message={t(`portfolio.empty.${filter}.message`)}
        action={
          filter === "all"
            ? { label: t("sales.newSale"), onPress: () => navigation.navigate("SaleWizard") }
            : { label: t("portfolio.viewAll"), onPress: onClearFilter }
        }
      />
    );
  }
  // The wrapper keeps the state at the top of the list, where the keyboard does not cover it.
  return (
    <View>
      <EmptyState
        icon="magnify"
        title={t("portfolio.noResults.title")}
        message={t("portfolio.noResults.message", { search })}
        action={{ label: t("common.clearSearch"), onPress: onClearSearch }}
      />
    </View>
  );
}

export function PortfolioScreen(): ReactNode {
  const { t } = useTranslation();
  const sortDialog = useDialog();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<ClientFilter>(DEFAULT_CLIENT_LIST.filter);
  const [sort, setSort] = useState<ClientSort>(DEFAULT_CLIENT_LIST.sort);
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);

  const query = useListClientPagesInfiniteQuery({ search, filter, sort });
  const counts = query.data?.pages[0]?.counts;
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`portfolio.filters.${value}`) + (counts ? ` · ${counts[value]}` : ""),
  }));

  return (
    <Screen>
      <TabTitle
        title={t("portfolio.tab")}
        trailing={<IconButton icon="sort" label={t("portfolio.sortBy")} onPress={sortDialog.open} />}
      />
      <Content>
        <SearchField placeholder={t("portfolio.searchPlaceholder")} value={searchText} onChangeText={setSearchText} />
        <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
        <StaleDataNotice query={query} />
      </Content>
      <PagedList
        query={query}
        renderRow={(client) => <ClientRow client={client} />}
        emptyContent={
          <NoClients
            search={search}
            filter={filter}
            onClearSearch={() => setSearchText("")}
            onClearFilter={() => setFilter("all")}
          />
        }
      />
      <OptionDialog
        title={t("portfolio.sortBy")}
        options={SORTS.map((value) => ({ value, label: t(`portfolio.sorts.${value}`) }))}
        value={sort}
        onChange={setSort}
        {...sortDialog.props}
      />
    </Screen>
  );
}
