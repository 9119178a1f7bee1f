import type { TFunction } from "i18next";

import type { AssemblyReminder, DueReminder } from "../api";
import type { Formatters } from "../i18n/formatters";
import type { ReminderRecord, ReminderTarget } from "../store/remindersSlice";

/** `title` and `body` appear on the lock screen, so they hold no CPF or amount. */
export interface ReminderMessage extends Omit<ReminderRecord, "triggerAt"> {
  title: string;
  body: string;
  data: ReminderTarget;
}

export function buildDueMessage(reminder: DueReminder, t: TFunction, { formatDate }: Formatters): ReminderMessage {
  const quota = t("common.quotaLabel", { group: reminder.groupCode, number: reminder.quotaNumber });
  return {
    id: reminder.id,
    fireAt: Date.parse(reminder.fireAt),
    expiresAt: Date.parse(reminder.expiresAt),
    title: t("reminders.due.title", { date: formatDate(reminder.dueDate, "long") }),
    body: t(reminder.isDirectDebitActive ? "reminders.due.bodyWithDebit" : "reminders.due.body", { quota }),
    data: { quotaId: reminder.quotaId },
  };
}

export function buildAssemblyMessage(
  reminder: AssemblyReminder,
  t: TFunction,
  { formatDate }: Formatters,
): ReminderMessage {
  return {
    id: reminder.id,
    fireAt: Date.parse(reminder.fireAt),
    expiresAt: Date.parse(reminder.expiresAt),
    title: t("reminders.assembly.title", { group: reminder.groupCode, date: formatDate(reminder.date, "long") }),
    body: t("reminders.assembly.body", { cutoff: formatDate(reminder.bidCutoff, "dayMonthAtTime") }),
    data: { assemblyId: reminder.assemblyId },
  };
}
