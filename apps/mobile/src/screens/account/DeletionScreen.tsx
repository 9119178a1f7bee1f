import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type DeletionRequest, useGetDeletionStateQuery, useRequestDeletionMutation } from "../../api";
import { Button } from "../../components/Button";
import { Card, DividedCard } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { IconTile } from "../../components/IconTile";
import { ActionBar } from "../../components/layout/ActionBar";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { OfflineNotice } from "../../components/states/OfflineNotice";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { useServices } from "../../device/services";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useFormatters } from "../../i18n/formatters";
import { spacing } from "../../theme";

const DATA_CATEGORIES = {
  erased: [
    { name: "login", icon: "account-key-outline" },
    { name: "contact", icon: "card-account-phone-outline" },
    { name: "preferences", icon: "bank-outline" },
  ],
  retained: [
    { name: "contracts", icon: "file-document-outline" },
    { name: "address", icon: "map-marker-outline" },
  ],
} as const;

function DataCategories({ outcome }: { outcome: keyof typeof DATA_CATEGORIES }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`account.deletion.${outcome}`)} />
      <DividedCard>
        {DATA_CATEGORIES[outcome].map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={outcome === "erased" ? "error" : "neutral"} />}
            title={t(`account.deletion.categories.${name}.title`)}
            subtitle={t(`account.deletion.categories.${name}.detail`)}
          />
        ))}
      </DividedCard>
    </>
  );
}

function DeletionReceipt({ request }: { request: DeletionRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card style={styles.receipt}>
      <StatusBadge icon="check-circle" tone="success" label={t("account.deletion.received")} />
      <Text color="textSecondary" style={styles.protocolLabel}>
        {t("account.deletion.protocol")}
      </Text>
      <Text variant="display" selectable>
        {request.protocolNumber}
      </Text>
      <Text color="textSecondary" align="center">
        {t("account.deletion.receivedMessage", { date: formatDate(request.createdAt, "dateAtTime") })}
      </Text>
    </Card>
  );
}

function DeletionAction({ onRequest }: { onRequest(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const dialog = useDialog();
  const submission = useAsyncAction(async () => {
    await onRequest();
    haptics.playSuccess();
  }, "inline");

  return (
    <ActionBar>
      <OfflineNotice text={t("account.deletion.offlineReason")} />
      <Button label={t("account.deletion.request")} variant="danger" disabled={!isOnline} onPress={dialog.open} />
      <ConfirmDialog
        title={t("account.deletion.confirmTitle")}
        message={t("account.deletion.confirmMessage")}
        confirmLabel={t("account.deletion.confirm")}
        isDestructive
        action={submission}
        {...dialog.props}
      />
    </ActionBar>
  );
}

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetDeletionStateQuery();
  const [requestDeletion, { data: submittedRequest }] = useRequestDeletionMutation();

  return (
    <Screen>
      <TopBar title={t("account.deletion.title")} />
      <QueryContent query={query} skeleton={<Skeleton heights={[64, 200, 140]} />}>
        {({ openRequest }) => {
          const request = submittedRequest ?? openRequest;
          return (
            <>
              {/* The key scrolls back to the top, where the new receipt is. */}
              <ScrollContent key={request?.id}>
                {request ? (
                  <DeletionReceipt request={request} />
                ) : (
                  <Text color="textSecondary">{t("account.deletion.introduction")}</Text>
                )}
                <DataCategories outcome="erased" />
                <DataCategories outcome="retained" />
              </ScrollContent>
              {!request && <DeletionAction onRequest={() => requestDeletion().unwrap()} />}
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  receipt: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.xl },
  protocolLabel: { marginTop: spacing.sm },
});
