import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RefusalNotice } from "./RefusalNotice";
import { SaleHeadline, SaleSections } from "./SaleSections";
import { type Milestone, SaleTimeline } from "./SaleTimeline";
import { Button } from "../../components/Button";
import { ActionBar } from "../../components/layout/ActionBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { OfflineNotice } from "../../components/states/OfflineNotice";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useFormatters } from "../../i18n/formatters";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { type LocalSale, needsNewReservation, SALE_STEPS } from "../../store/localSale";
import { retryRequested, selectOutbox, selectUploadedPercent } from "../../store/outboxSlice";

function useQueueProgress(saleId: string): Pick<Milestone, "caption" | "percent"> {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isAwaitingRetry, failureCode } = useAppSelector(selectOutbox);
  const percent = useAppSelector((state) => selectUploadedPercent(state, saleId));

  if (percent !== null) {
    return { caption: t("sales.progress.sending"), percent };
  }
  if (!isOnline) {
    return { caption: t("sales.progress.offline") };
  }
  if (failureCode === "document_storage_full") {
    return { caption: t("errors.document_storage_full") };
  }
  return { caption: t(isAwaitingRetry ? "sales.progress.awaitingRetry" : "sales.progress.queued") };
}

function LocalTimeline({ sale }: { sale: LocalSale }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const queueProgress = useQueueProgress(sale.id);
  const stepCount = t("sales.wizard.stepCount", { step: SALE_STEPS.indexOf(sale.step) + 1, total: SALE_STEPS.length });
  const review: Milestone = { state: "upcoming", title: t("sales.progress.review") };

  const milestones: Milestone[] =
    sale.status === "draft" || sale.acceptedAt === null
      ? [
          { state: "current", title: t("sales.progress.signature"), caption: stepCount },
          { state: "upcoming", title: t("sales.progress.submission") },
        ]
      : [
          { state: "done", title: t("sales.progress.signature"), caption: formatDate(sale.acceptedAt, "dateAtTime") },
          { state: "current", title: t("sales.progress.submission"), ...queueProgress },
        ];
  return <SaleTimeline milestones={[...milestones, review]} />;
}

function DraftActions({ sale }: { sale: LocalSale }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const needsReservation = needsNewReservation(sale.refusal);

  return (
    <ActionBar>
      {needsReservation && (
        <>
          <OfflineNotice text={t("reservations.offlineReason")} />
          <Button
            label={t("sales.reserveAgain")}
            disabled={!isOnline}
            onPress={() => navigation.navigate("NewReservation", { saleId: sale.id })}
          />
        </>
      )}
      <Button
        label={t(needsReservation ? "sales.detail.useOtherReservation" : "sales.detail.resume")}
        variant={needsReservation ? "text" : "primary"}
        onPress={() => navigation.navigate("SaleWizard", { saleId: sale.id })}
      />
    </ActionBar>
  );
}

function RetryAction(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isAwaitingRetry } = useAppSelector(selectOutbox);

  return (
    isOnline &&
    isAwaitingRetry && (
      <ActionBar>
        <Button label={t("sales.detail.sendNow")} onPress={() => dispatch(retryRequested())} />
      </ActionBar>
    )
  );
}

export function LocalSaleDetail({ sale }: { sale: LocalSale }): ReactNode {
  const content = { ...sale, ...sale.selection };
  return (
    <>
      <ScrollContent>
        <SaleHeadline sale={content} />
        {sale.refusal && <RefusalNotice refusal={sale.refusal} />}
        <LocalTimeline sale={sale} />
        <SaleSections sale={content} />
      </ScrollContent>
      {sale.status === "draft" ? <DraftActions sale={sale} /> : <RetryAction />}
    </>
  );
}
