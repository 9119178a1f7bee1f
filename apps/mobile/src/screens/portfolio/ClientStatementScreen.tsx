import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type Client, useGetClientStatementQuery } from "../../api";
import { Avatar } from "../../components/Avatar";
import { BrandHeader } from "../../components/layout/BrandHeader";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { SectionHeader } from "../../components/SectionHeader";
import { PositionFigures } from "../../components/statement/PositionFigures";
import { QuotaCard } from "../../components/statement/QuotaCard";
import { StatementSkeleton } from "../../components/statement/StatementSkeleton";
import { QueryContent } from "../../components/states/QueryContent";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { Text } from "../../components/Text";
import { formatCpf } from "../../lib/masks";
import { getInitials } from "../../lib/names";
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

export function ClientStatementScreen({ navigation, route }: ScreenProps<"ClientStatement">): ReactNode {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const query = useGetClientStatementQuery(clientId);

  return (
    <Screen tone="brand">
      <TopBar tone="brand" title={t("portfolio.clientStatement")} />
      <QueryContent query={query} skeleton={<StatementSkeleton />}>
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
            <StaleDataNotice query={query} />
            <SectionHeader title={t("portfolio.soldQuotas")} />
            {statement.quotas.map((quota) => (
              <QuotaCard
                key={quota.id}
                quota={quota}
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
