import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getGroupBounds, type GroupFilter, GroupFilters, NO_GROUP_FILTER } from "./GroupFilters";
import { GroupList } from "./GroupList";
import { ReservationForm } from "./ReservationForm";
import { type GroupAvailability, type Reservation, useListOpenGroupPagesInfiniteQuery } from "../../api";
import { Screen } from "../../components/layout/Screen";
import { Content } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { useSnackbar } from "../../hooks/useSnackbar";
import type { ScreenProps } from "../../navigation/types";
import { useAppSelector } from "../../store/hooks";
import { selectLocalSale } from "../../store/localSalesSlice";
import { spacing } from "../../theme";

export function NewReservationScreen({ navigation, route }: ScreenProps<"NewReservation">): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const saleId = route.params?.saleId;
  const previousSelection = useAppSelector((state) => selectLocalSale(state, saleId ?? "")?.selection);
  const [filter, setFilter] = useState(NO_GROUP_FILTER);
  // Undefined until the seller chooses; until then, a draft's previous group is selected.
  const [chosenGroup, setChosenGroup] = useState<GroupAvailability | null>();

  const bounds = getGroupBounds(filter);
  const query = useListOpenGroupPagesInfiniteQuery(bounds, { refetchOnMountOrArgChange: true });
  const groups = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const selectedId = (chosenGroup === undefined ? previousSelection : chosenGroup)?.group.id;
  // A group that sells out leaves the list, but its form stays to show the refusal.
  const selectedGroup = groups.find(({ group }) => group.id === selectedId) ?? chosenGroup;

  function changeFilter(newFilter: GroupFilter): void {
    setFilter(newFilter);
    setChosenGroup(null);
  }

  function openReservation({ id: reservationId, quotas }: Reservation): void {
    showSuccess(t("reservations.new.done", { count: quotas.length }));
    if (!navigation.isFocused()) {
      return;
    }
    if (saleId === undefined) {
      navigation.replace("ReservationDetail", { reservationId });
    } else {
      navigation.popTo("SaleWizard", { saleId, reservationId });
    }
  }

  return (
    <Screen>
      <TopBar title={t("reservations.new.title")} />
      <Content style={styles.filters}>
        <GroupFilters filter={filter} onChange={changeFilter} />
      </Content>
      {selectedGroup ? (
        <ReservationForm
          availability={selectedGroup}
          initialQuantity={previousSelection?.quotas.length ?? 1}
          onChangeGroup={() => setChosenGroup(null)}
          onReserved={openReservation}
        />
      ) : (
        <GroupList
          query={query}
          onSelect={setChosenGroup}
          onClearFilter={Object.keys(bounds).length > 0 ? () => changeFilter(NO_GROUP_FILTER) : undefined}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.sm },
});
