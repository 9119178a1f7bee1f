import type { Translations } from "../pt-BR";

export const reminders: Translations["reminders"] = {
  title: "Reminders",
  due: {
    setting: "Installment due date",
    settingHint: "3 days before, at 09:00 Brasília time",
    title: "Your installment is due on {{date}}",
    body: "{{quota}}. Tap to view it and generate the slip.",
    bodyWithDebit: "{{quota}}. Keep funds in your account for the direct debit.",
  },
  assembly: {
    setting: "Assembly",
    settingHint: "2 days before the bid cutoff",
    title: "Assembly of group {{group}} on {{date}}",
    body: "Bids close on {{cutoff}} (Brasília time).",
  },
  prompt: {
    title: "Never miss a deadline",
    message: "We remind you 3 days before each due date and 2 days before each bid cutoff.",
    allow: "Remind me",
    enabled: "Reminders turned on",
  },
  banner: {
    title: "Notifications are off.",
    message: "Without this permission, reminders do not appear on this phone.",
    request: "Allow notifications",
  },
};
