import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useListRemindersQuery } from "../api";
import { buildAssemblyMessage, buildDueMessage } from "./reminderMessages";
import { scheduleReminders, watchNotificationPermission, watchReminderTaps } from "./reminders";
import { useFormatters } from "../i18n/formatters";
import { createSerialQueue } from "../lib/serialQueue";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectNotificationPermission } from "../store/remindersSlice";
import { selectSettings } from "../store/settingsSlice";

/** Synchronizes a member's local notifications with the server's reminders, the settings and the language. */
export function ReminderSync({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const { hasDueReminders, hasAssemblyReminders } = useAppSelector(selectSettings);
  const { data: reminders, fulfilledTimeStamp } = useListRemindersQuery();
  const [enqueueTask] = useState(createSerialQueue);

  useEffect(() => dispatch(watchNotificationPermission()), [dispatch]);
  useEffect(() => dispatch(watchReminderTaps()), [dispatch]);

  // fulfilledTimeStamp runs this after every fetch, even one that returns the same reminders.
  useEffect(() => {
    if (reminders === undefined || permission === null) {
      return;
    }
    const isGranted = permission === "granted";
    const dueReminders = isGranted && hasDueReminders ? reminders.due : [];
    const assemblyReminders = isGranted && hasAssemblyReminders ? reminders.assembly : [];
    const messages = [
      ...dueReminders.map((reminder) => buildDueMessage(reminder, t, formatters)),
      ...assemblyReminders.map((reminder) => buildAssemblyMessage(reminder, t, formatters)),
    ];
    enqueueTask(() => dispatch(scheduleReminders(userId, messages, t("reminders.title")))).catch((error: unknown) => {
      console.warn("scheduleReminders failed; the next sync retries it", error);
    });
  }, [
    reminders,
    fulfilledTimeStamp,
    permission,
    hasDueReminders,
    hasAssemblyReminders,
    userId,
    t,
    formatters,
    dispatch,
    enqueueTask,
  ]);

  return null;
}
