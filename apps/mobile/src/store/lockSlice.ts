import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { api } from "../api";
import { sessionEnded } from "./sessionSlice";

// Long enough to photograph a document or to pay a slip in a banking app.
const BACKGROUND_LOCK_DELAY_MS = 5 * 60_000;

interface LockState {
  isEnabled: boolean;
  /** At "lockedAtStart" the tokens are not loaded and no screen of the session is mounted. */
  status: "unlocked" | "lockedAtStart" | "lockedAfterBackground";
  /** When the unlocked app went to the background, in milliseconds since the epoch. */
  backgroundedAt: number | null;
  /** The iOS system sheets that are open above the app. */
  systemSheetIds: string[];
  isOfferPending: boolean;
  /** The value of `biometricEnabled` that the server has yet to receive. */
  unsyncedChoice: boolean | null;
}

const initialState: LockState = {
  isEnabled: false,
  status: "unlocked",
  backgroundedAt: null,
  systemSheetIds: [],
  isOfferPending: false,
  unsyncedChoice: null,
};

export const lockSlice = createSlice({
  name: "lock",
  initialState,
  reducers: {
    lockConfigured: (state, action: PayloadAction<Pick<LockState, "isEnabled" | "isOfferPending">>) => ({
      ...state,
      ...action.payload,
    }),
    lockChosen(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
      state.unsyncedChoice = action.payload;
      state.isOfferPending = false;
    },
    lockedAtStart(state) {
      state.isEnabled = true;
      state.status = "lockedAtStart";
    },
    appUnlocked(state) {
      state.status = "unlocked";
    },
    appBackgrounded(state, action: PayloadAction<number>) {
      if (state.isEnabled && state.status === "unlocked") {
        state.backgroundedAt ??= action.payload;
      }
    },
    appForegrounded(state, action: PayloadAction<number>) {
      const elapsedMs = action.payload - (state.backgroundedAt ?? action.payload);
      // A negative duration means that the device's clock was set back.
      if (elapsedMs < 0 || elapsedMs >= BACKGROUND_LOCK_DELAY_MS) {
        state.status = "lockedAfterBackground";
      }
      state.backgroundedAt = null;
    },
    systemSheetOpened(state, action: PayloadAction<string>) {
      state.systemSheetIds.push(action.payload);
    },
    systemSheetClosed(state, action: PayloadAction<string>) {
      state.systemSheetIds = state.systemSheetIds.filter((id) => id !== action.payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, () => initialState);
    builder.addMatcher(api.endpoints.updateUser.matchFulfilled, (state, action) => {
      if (state.unsyncedChoice === action.meta.arg.originalArgs.biometricEnabled) {
        state.unsyncedChoice = null;
      }
    });
  },
  selectors: {
    selectIsLocked: (state) => state.status !== "unlocked",
    selectIsLockedAtStart: (state) => state.status === "lockedAtStart",
  },
});

export const {
  lockConfigured,
  lockChosen,
  lockedAtStart,
  appUnlocked,
  appBackgrounded,
  appForegrounded,
  systemSheetOpened,
  systemSheetClosed,
} = lockSlice.actions;
export const { selectIsLocked, selectIsLockedAtStart } = lockSlice.selectors;
export const selectLock = lockSlice.selectSlice;
