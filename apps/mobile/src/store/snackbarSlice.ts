import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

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
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
export const selectSnackbar = snackbarSlice.selectSlice;
