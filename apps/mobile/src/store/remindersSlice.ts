import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";
import type { NotificationPermission } from "../device/notifications";

/** What a tap on a reminder opens. */
export type ReminderTarget = { quotaId: string } | { assemblyId: string };

/** A reminder that was handed to the system. Times are milliseconds since the epoch. */
export interface ReminderRecord {
  id: string;
  /** The server's time. */
  fireAt: number;
  /** The notification's time: later than `fireAt` if that had passed at the first sync. */
  triggerAt: number;
  expiresAt: number;
}

interface RemindersState {
  /** Null until it is read from the system. */
  permission: NotificationPermission | null;
  /** The system does not list a notification after it fires, so only these keep it from firing twice. */
  records: ReminderRecord[];
  /** Waits here until the member's screens are shown. */
  tappedTarget: ReminderTarget | null;
}

const initialState: RemindersState = { permission: null, records: [], tappedTarget: null };

export const remindersSlice = createSlice({
  name: "reminders",
  initialState,
  reducers: {
    permissionChanged(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    remindersScheduled(state, action: PayloadAction<ReminderRecord[]>) {
      state.records = action.payload;
    },
    reminderTapped(state, action: PayloadAction<ReminderTarget>) {
      state.tappedTarget = action.payload;
    },
    reminderOpened(state) {
      state.tappedTarget = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectReminderRecords: (state) => state.records,
    selectTappedTarget: (state) => state.tappedTarget,
  },
});

export const { permissionChanged, remindersScheduled, reminderTapped, reminderOpened } = remindersSlice.actions;
export const { selectNotificationPermission, selectReminderRecords, selectTappedTarget } = remindersSlice.selectors;
