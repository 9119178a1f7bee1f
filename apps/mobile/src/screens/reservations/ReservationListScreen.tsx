import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type Reservation, useListReservationPagesInfiniteQuery } from "../../api";
import { Button } from "../../components/Button";
import { FilterChips } from "../../components/Chip";
import { ActionBar } from "../../components/layout/ActionBar";
import { Screen } from "../../components/layout/Screen";
import { Content } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { PagedList } from "../../components/PagedList";
import { ReservationRow } from "../../components/reservations/ReservationRow";
import { EmptyState } from "../../components/states/EmptyState";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { ScreenProps } from "../../navigation/types";

const STATUSES: Reservation["status"][] = ["active", "converted", "expired", "released"];

export function ReservationListScreen({ navigation }: ScreenProps<"ReservationList">): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<Reservation["status"]>("active");
  const query = useListReservationPagesInfiniteQuery({ status });

  return (
    <Screen>
      <TopBar title={t("reservations.title")} />
      <Content>
        <FilterChips
          options={STATUSES.map((value) => ({ value, label: t(`reservations.list.filters.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
        <StaleDataNotice query={query} offlineReason={t("reservations.offlineReason")} />
      </Content>
      <PagedList
        query={query}
        renderRow={(reservation) => <ReservationRow reservation={reservation} />}
        emptyContent={
          <EmptyState
            icon="bookmark-outline"
            title={t(`reservations.list.emptyTitles.${status}`)}
            message={t("reservations.list.emptyMessage")}
          />
        }
      />
      {query.currentData && (
        <ActionBar>
          <Button
            label={t("reservations.new.title")}
            disabled={!isOnline}
            onPress={() => navigation.navigate("NewReservation")}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
