import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { BalanceChart } from "./BalanceChart";
import { type BalanceHistory as History, type BalancePoint, type Quota, useGetBalanceHistoryQuery } from "../../api";
import { Amount } from "../../components/Amount";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { Content } from "../../components/layout/ScrollContent";
import { Legend } from "../../components/Legend";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";

function HistoryCard({ quota, history }: { quota: Quota; history: History }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [selectedPoint, setSelectedPoint] = useState<BalancePoint | null>(null);

  function getCaption(): string {
    if (selectedPoint === null) {
      return t("statement.history.today");
    }
    const key = history.projected.includes(selectedPoint) ? "projectedOn" : "balanceOn";
    return t(`statement.history.${key}`, { date: formatDate(selectedPoint.date) });
  }

  return (
    <Card>
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {getCaption()}
        </Text>
        <Amount variant="title" cents={selectedPoint?.amount ?? quota.outstandingBalance} />
      </View>
      <BalanceChart
        history={history}
        selectedPoint={selectedPoint ?? history.actual.at(-1)}
        onSelect={setSelectedPoint}
      />
      {quota.status !== "paid_off" && (
        <Legend
          items={[
            { color: "primary", label: t("statement.history.actual") },
            { color: "outline", label: t("statement.history.projected") },
          ]}
        />
      )}
      <Divider bold />
      <DetailRow label={t("statement.plan.total")} value={<Amount cents={quota.plan.total.amount} />} />
      <DetailRow label={t("statement.paidAmount")} value={<Amount cents={quota.paidAmount} color="success" />} />
      <Text variant="caption" color="textSecondary">
        {t("statement.history.hint")}
      </Text>
    </Card>
  );
}

export function BalanceHistory({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const query = useGetBalanceHistoryQuery(quota.id);

  if (quota.status === "cancelled") {
    return (
      <EmptyState
        icon="chart-line"
        tone="neutral"
        title={t("statement.history.cancelledTitle")}
        message={t("statement.history.cancelled")}
      />
    );
  }
  return (
    <QueryContent query={query} skeleton={<Skeleton heights={[320]} />}>
      {(history) => (
        <Content>
          {/* A payment changes every later point, so it clears the selection. */}
          <HistoryCard key={quota.outstandingBalance} quota={quota} history={history} />
        </Content>
      )}
    </QueryContent>
  );
}
