import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { api, type User } from "../api";

export type Profile = User["roles"][number];
export type SessionEndReason = "signedOut" | "revoked";

interface SessionState {
  user: User | null;
  chosenProfile: Profile | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { user: null, chosenProfile: null, endReason: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<User>) => ({ ...initialState, user: action.payload }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason>) => ({ ...initialState, endReason: action.payload }),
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
    selectSessionEndReason: (state) => state.endReason,
    /** Null while a user with both profiles has not chosen one. */
    selectActiveProfile: (state) =>
      state.user?.roles.length === 1 ? (state.user.roles[0] ?? null) : state.chosenProfile,
  },
});

export const { sessionStarted, sessionEnded, profileChosen } = sessionSlice.actions;
export const { selectUser, selectSessionEndReason, selectActiveProfile } = sessionSlice.selectors;
