import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Reservation } from "../../api";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { ReservationRow } from "../../components/reservations/ReservationRow";
import { SectionHeader } from "../../components/SectionHeader";

const MAX_ROW_COUNT = 5;

export function ActiveReservations({ reservations }: { reservations?: Reservation[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (reservations === undefined) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("home.activeReservations")} />
      <DividedCard>
        {reservations.length === 0 && (
          <ListRow
            leading={<IconTile icon="bookmark-outline" tone="neutral" />}
            title={t("reservations.list.emptyTitles.active")}
            subtitle={t("home.noReservationsHint")}
          />
        )}
        {reservations.slice(0, MAX_ROW_COUNT).map((reservation) => (
          <ReservationRow key={reservation.id} reservation={reservation} />
        ))}
        {reservations.length > MAX_ROW_COUNT && (
          <ListRow
            title={t("home.viewAllReservations", { total: reservations.length })}
            onPress={() => navigation.navigate("ReservationList")}
          />
        )}
      </DividedCard>
    </>
  );
}
