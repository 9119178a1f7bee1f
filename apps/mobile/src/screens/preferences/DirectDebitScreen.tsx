import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DebitAccount } from "./DebitAccount";
import { DebitForm } from "./DebitForm";
import { DEBIT_APPEARANCES } from "./debitStatus";
import { type PaymentPreferences, useListPaymentPreferencesQuery } from "../../api";
import { Screen } from "../../components/layout/Screen";
import { TopBar } from "../../components/layout/TopBar";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { StatusHeadline } from "../../components/StatusHeadline";
import { useFormatters } from "../../i18n/formatters";
import type { ScreenProps } from "../../navigation/types";

function DebitSummary({ preferences }: { preferences: PaymentPreferences }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { groupCode, quotaNumber, debitStatus, debitChangedAt, debitRefusalReason } = preferences;

  return (
    <>
      <StatusHeadline
        label={t(`preferences.debit.status.${debitStatus}`)}
        title={t(`preferences.debit.headlines.${debitStatus}`)}
        message={t(`preferences.debit.messages.${debitStatus}`, { date: debitChangedAt && formatDate(debitChangedAt) })}
        {...DEBIT_APPEARANCES[debitStatus]}
      />
      {debitRefusalReason !== null && (
        <Notice
          tone="error"
          icon="bank-outline"
          title={t("preferences.debit.refusalReason")}
          text={debitRefusalReason}
        />
      )}
      <SectionHeader
        title={t("preferences.debit.accountSection")}
        caption={t("common.quotaLabel", { group: groupCode, number: quotaNumber })}
      />
    </>
  );
}

export function DirectDebitScreen({ route }: ScreenProps<"DirectDebit">): ReactNode {
  const { t } = useTranslation();
  const query = useListPaymentPreferencesQuery();

  function renderDebit(items: PaymentPreferences[]): ReactNode {
    const preferences = items.find(({ quotaId }) => quotaId === route.params.quotaId);
    if (preferences === undefined) {
      return (
        <EmptyState icon="bank-outline" title={t("preferences.debit.title")} message={t("errors.quota_not_payable")} />
      );
    }

    const { quotaId, debitStatus, bankAccount } = preferences;
    const header = (
      <>
        <StaleDataNotice query={query} offlineReason={t("preferences.offlineReason")} />
        <DebitSummary preferences={preferences} />
      </>
    );
    return bankAccount && (debitStatus === "requested" || debitStatus === "active") ? (
      <DebitAccount quotaId={quotaId} bankAccount={bankAccount} header={header} />
    ) : (
      <DebitForm preferences={preferences} header={header} />
    );
  }

  return (
    <Screen>
      <TopBar title={t("preferences.debit.title")} />
      <QueryContent query={query} skeleton={<Skeleton heights={[96, 240]} />}>
        {renderDebit}
      </QueryContent>
    </Screen>
  );
}
