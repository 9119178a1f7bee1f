import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AvailableQuotas } from "./AvailableQuotas";
import { GroupCard } from "./GroupCard";
import { type GroupAvailability, type QuotaReference, type Reservation, useReserveQuotasMutation } from "../../api";
import { toApiError } from "../../api/errors";
import { Amount } from "../../components/Amount";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { ActionBar } from "../../components/layout/ActionBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Notice } from "../../components/Notice";
import { useQuotaLabels } from "../../components/reservations/useQuotaLabels";
import { SectionHeader } from "../../components/SectionHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { OfflineNotice } from "../../components/states/OfflineNotice";
import { Stepper } from "../../components/Stepper";
import { Text } from "../../components/Text";
import { TextLink } from "../../components/TextLink";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIdempotencyKey } from "../../hooks/useIdempotencyKey";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useFormatters } from "../../i18n/formatters";
import { useAppDispatch } from "../../store/hooks";
import { cacheNewReservation } from "../../store/sellerCache";

const MODES = ["quantity", "specific"] as const;
const MAX_QUOTA_COUNT = 10;
const RESERVATION_LIFETIME_MS = 48 * 60 * 60 * 1000;

function findTakenQuotas(error: unknown, quotas: QuotaReference[]): QuotaReference[] {
  const { quotaIds } = toApiError(error).details;
  return Array.isArray(quotaIds) ? quotas.filter((quota) => quotaIds.includes(quota.id)) : [];
}

function LifetimeNotice(): ReactNode {
  const { t } = useTranslation();
  const time = useFormatters().formatDate(useCurrentTime() + RESERVATION_LIFETIME_MS, "dayMonthAtTime");
  return <Notice icon="timer-sand" text={t("reservations.new.lifetime", { time })} />;
}

function TakenQuotasNotice({ quotas }: { quotas: QuotaReference[] }): ReactNode {
  const { t } = useTranslation();
  const title = t("reservations.new.taken", { count: quotas.length, numbers: useQuotaLabels().formatNumbers(quotas) });
  return <Notice tone="error" icon="alert-circle-outline" title={title} text={t("reservations.new.takenHint")} />;
}

interface ReservationFormProps {
  availability: GroupAvailability;
  initialQuantity: number;
  onChangeGroup(): void;
  onReserved(reservation: Reservation): void;
}

export function ReservationForm({
  availability,
  initialQuantity,
  onChangeGroup,
  onReserved,
}: ReservationFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const getIdempotencyKey = useIdempotencyKey();
  const [reserveQuotas] = useReserveQuotasMutation();

  const { group, availableCount } = availability;
  const maxCount = Math.min(MAX_QUOTA_COUNT, availableCount);
  const [mode, setMode] = useState<(typeof MODES)[number]>("quantity");
  // A later drop in maxCount leaves the quantity alone: the cause may be this request, with its response lost.
  const [quantity, setQuantity] = useState(Math.min(initialQuantity, maxCount));
  const [selectedQuotas, setSelectedQuotas] = useState<QuotaReference[]>([]);
  const [takenQuotas, setTakenQuotas] = useState<QuotaReference[]>([]);

  const count = mode === "quantity" ? quantity : selectedQuotas.length;

  const submission = useAsyncAction(async () => {
    const choice = mode === "quantity" ? { quantity } : { quotaIds: selectedQuotas.map((quota) => quota.id) };
    const request = { groupId: group.id, ...choice };
    setTakenQuotas([]);
    try {
      const reservation = await reserveQuotas({ id: getIdempotencyKey(request), ...request }).unwrap();
      dispatch(cacheNewReservation(reservation));
      onReserved(reservation);
    } catch (error) {
      const refusedQuotas = findTakenQuotas(error, selectedQuotas);
      setTakenQuotas(refusedQuotas);
      setSelectedQuotas((quotas) => quotas.filter((quota) => !refusedQuotas.includes(quota)));
      throw error;
    }
  }, "inline");

  return (
    <>
      <ScrollContent>
        <GroupCard availability={availability} isSelected onPress={onChangeGroup} />
        <TextLink label={t("reservations.new.otherGroups")} icon="chevron-down" onPress={onChangeGroup} />
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`reservations.new.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === "quantity" ? (
          <Card>
            <SectionHeader
              title={t("reservations.new.quantity")}
              caption={t("reservations.new.maxQuantity", { max: maxCount })}
            />
            <Stepper value={quantity} max={maxCount} onChange={setQuantity} />
            <Text variant="caption" color="textSecondary" align="center">
              {t("reservations.new.quantityHint")}
            </Text>
          </Card>
        ) : (
          <AvailableQuotas
            groupId={group.id}
            maxCount={maxCount}
            selectedQuotas={selectedQuotas}
            onChange={setSelectedQuotas}
          />
        )}
        <LifetimeNotice />
      </ScrollContent>
      <ActionBar>
        <OfflineNotice text={t("reservations.offlineReason")} />
        {takenQuotas.length > 0 ? (
          <TakenQuotasNotice quotas={takenQuotas} />
        ) : (
          isOnline && <ErrorNotice error={submission.error} />
        )}
        <DetailRow label={t("reservations.totalCredit")} value={<Amount cents={group.plan.creditValue * count} />} />
        <Button
          label={count > 0 ? t("reservations.new.submit", { count }) : t("reservations.new.chooseQuotas")}
          disabled={!isOnline || count === 0}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      </ActionBar>
    </>
  );
}
