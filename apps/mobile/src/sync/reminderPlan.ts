import type { ReminderMessage } from "./reminderMessages";
import type { LocalNotification } from "../device/notifications";
import type { ReminderRecord } from "../store/remindersSlice";

// iOS keeps only the earliest 64 notifications of an app.
const MAX_SCHEDULED_COUNT = 64;
const LATE_REMINDER_DELAY_MS = 60_000;
// Replacing a notification this close to its time could deliver it twice, or hand iOS a time in the past.
const DELIVERY_MARGIN_MS = 5_000;

interface ScheduleState {
  records: ReminderRecord[];
  /** The notifications that the system has yet to deliver. */
  scheduledIds: string[];
  now: number;
}

interface ReminderPlan {
  obsoleteIds: string[];
  notifications: LocalNotification[];
  records: ReminderRecord[];
}

function findRecord(records: ReminderRecord[], { id, fireAt }: ReminderMessage): ReminderRecord | undefined {
  // A rescheduled event keeps its id and is reminded again.
  return records.find((record) => record.id === id && record.fireAt === fireAt);
}

/** Returns what to cancel and schedule so that each of `messages` is delivered once, and the records to keep. */
export function planReminders(
  messages: ReminderMessage[],
  { records, scheduledIds, now }: ScheduleState,
): ReminderPlan {
  const firedRecords = records.filter(
    ({ triggerAt, expiresAt }) => triggerAt <= now + DELIVERY_MARGIN_MS && now < expiresAt,
  );
  // Android can deliver a notification minutes after its time.
  const deliveringIds = messages
    .filter((message) => findRecord(firedRecords, message) && scheduledIds.includes(message.id))
    .map(({ id }) => id);

  const upcoming = messages
    .filter((message) => now < message.expiresAt && !findRecord(firedRecords, message))
    .map((message) => ({
      ...message,
      triggerAt: findRecord(records, message)?.triggerAt ?? Math.max(message.fireAt, now + LATE_REMINDER_DELAY_MS),
    }))
    .filter(({ triggerAt, expiresAt }) => triggerAt < expiresAt)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_SCHEDULED_COUNT - deliveringIds.length);

  const currentIds = new Set([...deliveringIds, ...upcoming.map(({ id }) => id)]);
  return {
    obsoleteIds: scheduledIds.filter((id) => !currentIds.has(id)),
    notifications: upcoming.map(({ id, title, body, data, triggerAt }) => ({ id, title, body, data, triggerAt })),
    records: [
      ...firedRecords,
      ...upcoming.map(({ id, fireAt, triggerAt, expiresAt }) => ({ id, fireAt, triggerAt, expiresAt })),
    ],
  };
}
