import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { api, type User } from "../api";

export type Profile = User["roles"][number];
export type SessionEndReason = "signedOut" | "revoked";

interface SessionState {
  user: User | null;
  chosenProfile: Profile | null;
  /** True between the code and the new password of a first access or a reset. */
  isPasswordPending: boolean;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { user: null, chosenProfile: null, isPasswordPending: false, endReason: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<{ user: User; isPasswordPending: boolean }>) => ({
      ...initialState,
      ...action.payload,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason>) => ({ ...initialState, endReason: action.payload }),
    passwordStepFinished(state) {
      state.isPasswordPending = false;
    },
    profileChosen(state, action: PayloadAction<Profile>) {
      state.chosenProfile = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.getUser.matchFulfilled, (state, action) => {
      state.user = action.payload;
    });
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsPasswordPending: (state) => state.isPasswordPending,
    selectSessionEndReason: (state) => state.endReason,
    /** Null while a user with both profiles has not chosen one. */
    selectActiveProfile: (state) =>
      state.user?.roles.length === 1 ? (state.user.roles[0] ?? null) : state.chosenProfile,
  },
});

export const { sessionStarted, sessionEnded, passwordStepFinished, profileChosen } = sessionSlice.actions;
export const { selectUser, selectIsPasswordPending, selectSessionEndReason, selectActiveProfile } =
  sessionSlice.selectors;
