import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SendSlipButton } from "./SendSlipButton";
import { type Client, type Quota, useGetClientStatementQuery } from "../../api";
import { Avatar } from "../../components/Avatar";
import { IconButton } from "../../components/IconButton";
import { BrandHeader } from "../../components/layout/BrandHeader";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { PositionFigures } from "../../components/statement/PositionFigures";
import { QuotaCard } from "../../components/statement/QuotaCard";
import { StatementSkeleton } from "../../components/statement/StatementSkeleton";
import { QueryContent } from "../../components/states/QueryContent";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { Text } from "../../components/Text";
import { useOpenUrl } from "../../hooks/useOpenUrl";
import { formatCpf } from "../../lib/masks";
import { getFirstName, getInitials } from "../../lib/names";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme";

function ClientIdentity({ client }: { client: Client }): ReactNode {
  return (
    <View accessible style={styles.identity}>
      <Avatar label={getInitials(client.name)} tone="header" />
      <View style={styles.name}>
        <Text variant="heading" color="onHeader">
          {client.name}
        </Text>
        <Text variant="caption" color="onHeaderSecondary">{`CPF ${formatCpf(client.cpf)}`}</Text>
      </View>
    </View>
  );
}

function CallButton({ client: { name, phone } }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const label = t("portfolio.call", { name: getFirstName(name) });
  return (
    phone !== null && (
      <IconButton icon="phone-outline" label={label} color="onHeader" onPress={() => openUrl(`tel:+55${phone}`)} />
    )
  );
}

function hasPayableInstallments(quota: Quota): boolean {
  return quota.overdueCount > 0 || quota.nextInstallment !== null;
}

export function ClientStatementScreen({ navigation, route }: ScreenProps<"ClientStatement">): ReactNode {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const query = useGetClientStatementQuery(clientId);

  return (
    <Screen tone="brand">
      <TopBar
        tone="brand"
        title={t("portfolio.clientStatement")}
        trailing={query.currentData && <CallButton client={query.currentData.client} />}
      />
      <QueryContent query={query} skeleton={<StatementSkeleton />} errorHeader={<BrandHeader />}>
        {({ client, statement }) => (
          <ScrollContent
            onRefresh={query.refetch}
            header={
              <BrandHeader>
                <ClientIdentity client={client} />
                <PositionFigures position={statement.position} />
              </BrandHeader>
            }
          >
            <StaleDataNotice query={query} offlineReason={t("portfolio.offlineReason")} />
            {client.email === null && <Notice icon="email-off-outline" text={t("errors.client_email_missing")} />}
            <SectionHeader title={t("portfolio.soldQuotas")} />
            {statement.quotas.map((quota) => (
              <QuotaCard
                key={quota.id}
                quota={quota}
                action={
                  client.email !== null &&
                  hasPayableInstallments(quota) && <SendSlipButton quota={quota} clientEmail={client.email} />
                }
                onPress={() => navigation.navigate("QuotaDetail", { quotaId: quota.id, clientId })}
              />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
});
