import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type Session, type SessionList, useListSessionsQuery, useRevokeSessionMutation } from "../../api";
import { DividedCard } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useFormatters } from "../../i18n/formatters";

function RevokeButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const isOnline = useIsOnline();
  const dialog = useDialog();
  const [revokeSession] = useRevokeSessionMutation();
  const revocation = useAsyncAction(async () => {
    await revokeSession(session.id).unwrap();
    dialog.close();
    showSuccess(t("account.devices.revoked"));
  }, "inline");
  const label = t("account.devices.revokeDevice", { name: session.deviceName });

  return (
    <>
      <IconButton icon="logout" color="error" label={label} disabled={!isOnline} onPress={dialog.open} />
      <ConfirmDialog
        title={`${label}?`}
        message={t("account.devices.revokeMessage")}
        confirmLabel={t("account.devices.revoke")}
        isDestructive
        action={revocation}
        {...dialog.props}
      />
    </>
  );
}

function DeviceRow({ session, isCurrent }: { session: Session; isCurrent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRecentInstant } = useFormatters();
  const activity = isCurrent
    ? t("account.devices.activeNow")
    : t("account.devices.lastActive", { time: formatRecentInstant(session.refreshedAt) });

  return (
    <ListRow
      leading={<IconTile icon={isCurrent ? "cellphone-check" : "cellphone"} tone={isCurrent ? "primary" : "neutral"} />}
      title={session.deviceName}
      subtitle={`${activity}\n${t("account.devices.signedIn", { date: formatDate(session.createdAt) })}`}
      trailing={!isCurrent && <RevokeButton session={session} />}
    />
  );
}

function DeviceList({ currentSessionId, sessions }: SessionList): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentSession = sessions.find(({ id }) => id === currentSessionId);
  const otherSessions = sessions.filter(({ id }) => id !== currentSessionId);

  return (
    <>
      <SectionHeader title={t("account.devices.current")} />
      <DividedCard>{currentSession && <DeviceRow session={currentSession} isCurrent />}</DividedCard>
      {otherSessions.length === 0 ? (
        <EmptyState
          icon="shield-check-outline"
          title={t("account.devices.emptyTitle")}
          message={t("account.devices.emptyMessage")}
        />
      ) : (
        <>
          <SectionHeader title={t("account.devices.others")} />
          <DividedCard>
            {otherSessions.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </DividedCard>
          <Notice
            icon="shield-alert-outline"
            text={t("account.devices.unknownDeviceHint")}
            action={{ label: t("account.password.change"), onPress: () => navigation.navigate("ChangePassword") }}
          />
        </>
      )}
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListSessionsQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Screen>
      <TopBar title={t("account.devices.title")} />
      <QueryContent query={query} skeleton={<Skeleton heights={[76, 76, 76]} />}>
        {(sessionList) => (
          <ScrollContent onRefresh={query.refetch}>
            <StaleDataNotice query={query} offlineReason={t("account.devices.offlineReason")} />
            <DeviceList {...sessionList} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
