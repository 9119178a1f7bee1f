import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReleaseButton } from "./ReleaseButton";
import { type Reservation, type ReservationQuota, useGetReservationQuery } from "../../api";
import type { QueryResult } from "../../api/queryResult";
import { Button } from "../../components/Button";
import { Card, DividedCard } from "../../components/Card";
import { ActionBar } from "../../components/layout/ActionBar";
import { Headline } from "../../components/layout/Headline";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { ListRow } from "../../components/ListRow";
import { PlanFacts } from "../../components/reservations/PlanFacts";
import { ReservationBadge } from "../../components/reservations/ReservationBadge";
import { useQuotaLabels } from "../../components/reservations/useQuotaLabels";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { type StatusAppearance, StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { useActiveReservations } from "../../hooks/useActiveReservations";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useFormatters } from "../../i18n/formatters";
import type { ScreenProps } from "../../navigation/types";
import { useAppSelector } from "../../store/hooks";
import { listSellableQuotas } from "../../store/localSale";
import { selectLocalSales } from "../../store/localSalesSlice";

const QUOTA_APPEARANCES: Record<ReservationQuota["status"] | "inLocalSale", StatusAppearance> = {
  reserved: { icon: "bookmark", tone: "info" },
  inLocalSale: { icon: "file-sign", tone: "warning" },
  sold: { icon: "check-circle", tone: "success" },
  released: { icon: "bookmark-off-outline", tone: "neutral" },
};

/** An active reservation comes from the list that is kept for offline use. */
function useReservation(reservationId: string): QueryResult<Reservation> {
  const activeQuery = useActiveReservations();
  const activeReservation = activeQuery.currentData?.find(({ id }) => id === reservationId);
  const query = useGetReservationQuery(activeReservation ? skipToken : reservationId);
  return activeReservation ? { ...activeQuery, currentData: activeReservation } : query;
}

function ReservationHeadline({ reservation }: { reservation: Reservation }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatGroupSummary } = useQuotaLabels();
  const caption =
    reservation.status === "active"
      ? t("reservations.detail.expiresAt", { time: formatDate(reservation.expiresAt, "dayMonthAtTime") })
      : t("reservations.detail.createdAt", { time: formatDate(reservation.createdAt, "dateAtTime") });

  return (
    <Headline badge={<ReservationBadge reservation={reservation} />} caption={caption}>
      <Text variant="title" align="center">
        {formatGroupSummary(reservation.group.code, reservation.quotas)}
      </Text>
    </Headline>
  );
}

function QuotaRow({ quota, isSellable }: { quota: ReservationQuota; isSellable: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatQuotas } = useQuotaLabels();
  const isReserved = quota.status === "reserved";
  const status = isReserved && !isSellable ? "inLocalSale" : quota.status;
  const time = formatDate(quota.reservedUntil, "dayMonthAtTime");

  return (
    <ListRow
      title={formatQuotas([quota])}
      subtitle={isReserved ? t("reservations.detail.reservedUntil", { time }) : undefined}
      trailing={<StatusBadge label={t(`reservations.detail.quotaStatus.${status}`)} {...QUOTA_APPEARANCES[status]} />}
    />
  );
}

function ReservationDetail({
  reservation,
  query,
}: {
  reservation: Reservation;
  query: QueryResult<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasEndedUnsold = reservation.status === "expired" || reservation.status === "released";
  const sellableQuotas = listSellableQuotas(reservation, useAppSelector(selectLocalSales));

  return (
    <>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataNotice query={query} offlineReason={t("reservations.offlineReason")} />
        <ReservationHeadline reservation={reservation} />
        <DividedCard>
          {reservation.quotas.map((quota) => (
            <QuotaRow key={quota.id} quota={quota} isSellable={sellableQuotas.includes(quota)} />
          ))}
        </DividedCard>
        <Card>
          <PlanFacts plan={reservation.group.plan} />
        </Card>
        {reservation.status === "active" && <ReleaseButton reservationId={reservation.id} />}
      </ScrollContent>
      {sellableQuotas.length > 0 && (
        <ActionBar>
          <Button
            label={t("reservations.detail.sell")}
            onPress={() => navigation.navigate("SaleWizard", { reservationId: reservation.id })}
          />
        </ActionBar>
      )}
      {hasEndedUnsold && (
        <ActionBar>
          <Button
            label={t("reservations.new.title")}
            disabled={!isOnline}
            onPress={() => navigation.navigate("NewReservation")}
          />
        </ActionBar>
      )}
    </>
  );
}

export function ReservationDetailScreen({ route }: ScreenProps<"ReservationDetail">): ReactNode {
  const { t } = useTranslation();
  const query = useReservation(route.params.reservationId);

  return (
    <Screen>
      <TopBar title={t("reservations.detail.title")} />
      <QueryContent query={query} skeleton={<Skeleton heights={[96, 180, 180]} />}>
        {(reservation) => <ReservationDetail reservation={reservation} query={query} />}
      </QueryContent>
    </Screen>
  );
}
