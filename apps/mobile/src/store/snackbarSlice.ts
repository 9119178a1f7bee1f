import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";

export interface SnackbarMessage {
  text: string;
  kind: "success" | "error";
}

interface SnackbarState extends SnackbarMessage {
  /** Grows with each message, so that a repeated text restarts the timer. */
  messageCount: number;
  isVisible: boolean;
}

const initialState: SnackbarState = { text: "", kind: "success", messageCount: 0, isVisible: false };

export const snackbarSlice = createSlice({
  name: "snackbar",
  initialState,
  reducers: {
    snackbarShown: (state, action: PayloadAction<SnackbarMessage>) => ({
      ...action.payload,
      messageCount: state.messageCount + 1,
      isVisible: true,
    }),
    snackbarDismissed(state) {
      state.isVisible = false;
    },
  },
  extraReducers(builder) {
    // A message can name a client, and it stays pending for as long as the app is locked.
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
export const selectSnackbar = snackbarSlice.selectSlice;
