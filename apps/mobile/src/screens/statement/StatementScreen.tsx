import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AwardNotices } from "./AwardNotices";
import { type Quota, useGetStatementQuery } from "../../api";
import { Button } from "../../components/Button";
import { ContactDialog } from "../../components/ContactDialog";
import { BrandHeader } from "../../components/layout/BrandHeader";
import { Greeting } from "../../components/layout/Greeting";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { NextAssemblyCard } from "../../components/NextAssemblyCard";
import { SectionHeader } from "../../components/SectionHeader";
import { PositionFigures } from "../../components/statement/PositionFigures";
import { QuotaCard } from "../../components/statement/QuotaCard";
import { StatementSkeleton } from "../../components/statement/StatementSkeleton";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useFormatters } from "../../i18n/formatters";
import { ReminderPrompt } from "../reminders/ReminderPrompt";

function NoQuotas(): ReactNode {
  const { t } = useTranslation();
  const contactDialog = useDialog();
  return (
    <>
      <EmptyState
        icon="wallet-outline"
        title={t("statement.empty.title")}
        message={t("statement.empty.message")}
        action={{ label: t("common.contact.title"), onPress: contactDialog.open }}
      />
      <ContactDialog {...contactDialog.props} />
    </>
  );
}

function MemberQuotaCard({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const payButton = (
    <Button
      label={t("statement.actions.pay")}
      size="small"
      disabled={!isOnline}
      onPress={() => navigation.navigate("GenerateSlip", { quotaId: quota.id, type: "open" })}
    />
  );

  return (
    <QuotaCard
      quota={quota}
      action={quota.overdueCount > 0 && payButton}
      onPress={() => navigation.navigate("QuotaDetail", { quotaId: quota.id })}
    />
  );
}

export function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRecentInstant } = useFormatters();
  const query = useGetStatementQuery();
  const isOnline = useIsOnline();
  const lastUpdated =
    isOnline && query.isSuccess && query.fulfilledTimeStamp
      ? t("common.lastUpdated", { time: formatRecentInstant(query.fulfilledTimeStamp) })
      : undefined;

  function openAssembly(assemblyId: string): void {
    navigation.navigate("MemberTabs", { screen: "Assemblies", params: { assemblyId } });
  }

  return (
    <Screen tone="brand">
      <QueryContent
        query={query}
        skeleton={<StatementSkeleton headerContent={<Greeting />} />}
        errorHeader={
          <BrandHeader>
            <Greeting />
          </BrandHeader>
        }
      >
        {({ position, quotas, nextAssembly, today }) => (
          <ScrollContent
            onRefresh={query.refetch}
            header={
              <BrandHeader>
                <Greeting />
                <PositionFigures position={position} />
              </BrandHeader>
            }
          >
            <StaleDataNotice
              query={query}
              offlineReason={position.overdueTotal > 0 ? t("slips.offlineReason") : undefined}
            />
            <AwardNotices quotas={quotas} today={today} />
            {quotas.length === 0 ? (
              <NoQuotas />
            ) : (
              <SectionHeader title={t("statement.myQuotas")} caption={lastUpdated} />
            )}
            {quotas.map((quota) => (
              <MemberQuotaCard key={quota.id} quota={quota} />
            ))}
            {nextAssembly && <NextAssemblyCard assembly={nextAssembly} onPress={() => openAssembly(nextAssembly.id)} />}
            {position.quotaCount > 0 && <ReminderPrompt />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
