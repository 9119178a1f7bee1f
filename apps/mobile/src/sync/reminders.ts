import { AppState } from "react-native";
import { z } from "zod";

import type { ReminderMessage } from "./reminderMessages";
import { planReminders } from "./reminderPlan";
import type { AppThunk } from "../store/hooks";
import { permissionChanged, remindersScheduled, reminderTapped, selectReminderRecords } from "../store/remindersSlice";
import { profileChosen, selectUser } from "../store/sessionSlice";

const targetSchema = z.union([z.object({ quotaId: z.string() }), z.object({ assemblyId: z.string() })]);

/** Makes the system's notifications match `messages`. Calls must not overlap. */
export function scheduleReminders(userId: string, messages: ReminderMessage[], channelName: string): AppThunk {
  return async (dispatch, getState, { services: { notifications } }) => {
    const isSessionActive = (): boolean => selectUser(getState())?.id === userId;
    if (messages.length > 0) {
      await notifications.createChannel(channelName);
    }
    const scheduledIds = await notifications.listScheduledIds();
    if (!isSessionActive()) {
      return;
    }

    const plan = planReminders(messages, { records: selectReminderRecords(getState()), scheduledIds, now: Date.now() });
    await Promise.all(plan.obsoleteIds.map((id) => notifications.cancelNotification(id)));
    // Those already listed are scheduled again too, because a force stop on Android drops alarms that stay listed.
    await Promise.all(plan.notifications.map((notification) => notifications.scheduleNotification(notification)));

    if (isSessionActive()) {
      dispatch(remindersScheduled(plan.records));
    } else {
      await notifications.deleteAll();
    }
  };
}

/** Reads the permission now and on each return to the foreground. Returns the function that stops watching. */
export function watchNotificationPermission(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    async function readPermission(): Promise<void> {
      dispatch(permissionChanged(await services.notifications.getPermission()));
    }

    void readPermission();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        void readPermission();
      }
    });
    return () => subscription.remove();
  };
}

/** Stores a tapped reminder's target and selects the member profile. Returns the function that stops watching. */
export function watchReminderTaps(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) =>
    services.notifications.subscribeToTaps((data) => {
      const target = targetSchema.safeParse(data).data;
      if (target !== undefined) {
        dispatch(profileChosen("member"));
        dispatch(reminderTapped(target));
      }
    });
}
