import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePermissionRequest } from "./usePermissionRequest";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { SwitchRow } from "../../components/SwitchRow";
import { useServices } from "../../device/services";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectNotificationPermission } from "../../store/remindersSlice";
import { selectSettings, settingsChanged } from "../../store/settingsSlice";

function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const permission = useAppSelector(selectNotificationPermission);
  const permissionRequest = usePermissionRequest();
  const openSettings = useAsyncAction(() => notifications.openSettings());

  if (permission === null || permission === "granted") {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t("reminders.banner.title")}
      text={t("reminders.banner.message")}
      action={
        permission === "blocked"
          ? { label: t("common.openPhoneSettings"), onPress: openSettings.run }
          : { label: t("reminders.banner.request"), onPress: permissionRequest.run }
      }
    />
  );
}

export function RemindersSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <>
      <SectionHeader title={t("reminders.title")} />
      <PermissionBanner />
      <DividedCard>
        <SwitchRow
          leading={<IconTile icon="calendar-clock-outline" />}
          title={t("reminders.due.setting")}
          subtitle={t("reminders.due.settingHint")}
          value={settings.hasDueReminders}
          onChange={(hasDueReminders) => dispatch(settingsChanged({ hasDueReminders }))}
        />
        <SwitchRow
          leading={<IconTile icon="gavel" />}
          title={t("reminders.assembly.setting")}
          subtitle={t("reminders.assembly.settingHint")}
          value={settings.hasAssemblyReminders}
          onChange={(hasAssemblyReminders) => dispatch(settingsChanged({ hasAssemblyReminders }))}
        />
      </DividedCard>
    </>
  );
}
