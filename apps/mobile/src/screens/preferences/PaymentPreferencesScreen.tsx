import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QuotaPreferences } from "./QuotaPreferences";
import { useListPaymentPreferencesQuery } from "../../api";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import type { ScreenProps } from "../../navigation/types";

export function PaymentPreferencesScreen({ navigation }: ScreenProps<"PaymentPreferences">): ReactNode {
  const { t } = useTranslation();
  const query = useListPaymentPreferencesQuery();

  return (
    <Screen>
      <TopBar title={t("preferences.title")} />
      <QueryContent query={query} skeleton={<Skeleton heights={[160, 160]} />}>
        {(items) => (
          <ScrollContent onRefresh={query.refetch}>
            <StaleDataNotice query={query} offlineReason={t("preferences.offlineReason")} />
            {items.length === 0 && (
              <EmptyState
                icon="bank-outline"
                title={t("preferences.empty.title")}
                message={t("preferences.empty.message")}
                action={{
                  label: t("statement.viewQuotas"),
                  onPress: () => navigation.popTo("MemberTabs", { screen: "Statement" }),
                }}
              />
            )}
            {items.map((preferences) => (
              <QuotaPreferences key={preferences.quotaId} preferences={preferences} />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
