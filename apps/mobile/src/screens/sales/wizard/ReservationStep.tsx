import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReservationChoice } from "./ReservationChoice";
import { StepLayout } from "./StepLayout";
import type { DraftWriter } from "./useDraftWriter";
import type { QuotaReference, Reservation } from "../../../api";
import { Amount } from "../../../components/Amount";
import { Button } from "../../../components/Button";
import { DetailRow } from "../../../components/DetailRow";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { LocalSalesNotice } from "../../../components/LocalSalesNotice";
import { EmptyState } from "../../../components/states/EmptyState";
import { OfflineNotice } from "../../../components/states/OfflineNotice";
import { QueryContent } from "../../../components/states/QueryContent";
import { Skeleton } from "../../../components/states/Skeleton";
import { useActiveReservations } from "../../../hooks/useActiveReservations";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsOnline } from "../../../hooks/useIsOnline";
import type { ScreenProps } from "../../../navigation/types";
import { useAppSelector } from "../../../store/hooks";
import {
  calculateTotalCredit,
  listSellableQuotas,
  type LocalSale,
  type QuotaSelection,
} from "../../../store/localSale";
import { selectLoadStatus, selectLocalSales } from "../../../store/localSalesSlice";

interface ReservationStepProps {
  saleId: string;
  /** Undefined until this step creates the draft. */
  sale?: LocalSale;
  /** The reservation that the seller came from, or has just made. */
  suggestedReservationId?: string;
  writer: DraftWriter;
}

interface Choice {
  reservationId?: string;
  /** The default is every sellable quota. */
  quotas?: QuotaReference[];
}

function buildSelection(reservation: Reservation, choice: Choice, otherSales: LocalSale[]): QuotaSelection {
  const quotas = listSellableQuotas(reservation, otherSales)
    .filter((quota) => choice.quotas?.some(({ id }) => id === quota.id) ?? true)
    .map(({ id, number }) => ({ id, number }));
  return { reservationId: reservation.id, expiresAt: reservation.expiresAt, group: reservation.group, quotas };
}

function NoReservations({ onReserve }: { onReserve(): void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScrollContent>
      <OfflineNotice text={t("reservations.offlineReason")} />
      <EmptyState
        icon="bookmark-outline"
        title={t("sales.reservation.emptyTitle")}
        message={t("sales.reservation.emptyMessage")}
        action={isOnline ? { label: t("reservations.new.title"), onPress: onReserve } : undefined}
      />
    </ScrollContent>
  );
}

function SelectionForm({
  saleId,
  sale,
  suggestedReservationId,
  writer,
  activeReservations,
}: ReservationStepProps & { activeReservations: Reservation[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"SaleWizard">["navigation"]>();
  const isOnline = useIsOnline();
  // Until the other sales are loaded, the quotas that they use are unknown.
  const areSalesLoaded = useAppSelector(selectLoadStatus) === "loaded";
  const otherSales = useAppSelector(selectLocalSales).filter(({ id }) => id !== saleId);
  const reservations = activeReservations.filter(
    (reservation) => listSellableQuotas(reservation, otherSales).length > 0,
  );

  const [choice, setChoice] = useState<Choice>(() => {
    if (suggestedReservationId !== undefined) {
      return { reservationId: suggestedReservationId };
    }
    return sale?.selection ?? { reservationId: reservations.length === 1 ? reservations[0]?.id : undefined };
  });
  const chosenReservation = reservations.find(({ id }) => id === choice.reservationId);
  const selection = chosenReservation && buildSelection(chosenReservation, choice, otherSales);
  const hasQuotas = selection !== undefined && selection.quotas.length > 0;

  const openNewReservation = (): void => navigation.navigate("NewReservation", { saleId });
  const confirmation = useAsyncAction(async () => {
    if (selection && (await writer.saveSelection(selection))) {
      // From now on, this step shows the draft's own selection.
      navigation.setParams({ reservationId: undefined });
    }
  });

  if (reservations.length === 0) {
    return <NoReservations onReserve={openNewReservation} />;
  }
  return (
    <StepLayout
      step="reservation"
      title={t("sales.reservation.title")}
      refusal={suggestedReservationId === undefined ? sale?.refusal : null}
      canContinue={hasQuotas && areSalesLoaded}
      continueLabel={hasQuotas ? undefined : t("reservations.new.chooseQuotas")}
      onContinue={confirmation.run}
      footer={
        selection && (
          <DetailRow label={t("reservations.totalCredit")} value={<Amount cents={calculateTotalCredit(selection)} />} />
        )
      }
    >
      {!areSalesLoaded && <LocalSalesNotice />}
      {reservations.map((reservation) => (
        <ReservationChoice
          key={reservation.id}
          reservation={reservation}
          sellableQuotas={listSellableQuotas(reservation, otherSales)}
          selectedQuotas={reservation === chosenReservation ? selection?.quotas : undefined}
          onChange={(quotas) => setChoice({ reservationId: reservation.id, quotas })}
        />
      ))}
      <Button
        label={t("reservations.new.title")}
        icon="plus"
        variant="text"
        size="small"
        disabled={!isOnline}
        onPress={openNewReservation}
      />
    </StepLayout>
  );
}

export function ReservationStep(props: ReservationStepProps): ReactNode {
  const query = useActiveReservations();
  return (
    <QueryContent query={query} skeleton={<Skeleton heights={[68, 68, 68]} />}>
      {(reservations) => <SelectionForm activeReservations={reservations} {...props} />}
    </QueryContent>
  );
}
