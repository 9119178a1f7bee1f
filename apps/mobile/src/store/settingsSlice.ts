import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ThemeSetting } from "../device/appearance";
import type { Language } from "../lib/language";

/** Preferences of the device, which outlive a session. */
export interface Settings {
  theme: ThemeSetting;
  language: "system" | Language;
  hasDueReminders: boolean;
  hasAssemblyReminders: boolean;
  isReminderPromptAnswered: boolean;
}

const initialState: Settings = {
  theme: "system",
  language: "system",
  hasDueReminders: true,
  hasAssemblyReminders: true,
  isReminderPromptAnswered: false,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;
