import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import { api } from "../api";
import { sessionEnded, sessionStarted } from "./sessionSlice";
import type { ApiErrorCode } from "../api/errors";

interface SyncAttempt {
  /** Tells the running attempt from one that outlived its session. */
  attemptId: string;
  saleId: string;
  uploadedPercent: number;
}

interface OutboxState {
  attempt: SyncAttempt | null;
  isAwaitingRetry: boolean;
  /** The number of consecutive failed attempts. */
  failureCount: number;
  /** Null unless the last attempt failed. */
  failureCode: ApiErrorCode | null;
}

const initialState: OutboxState = { attempt: null, isAwaitingRetry: false, failureCount: 0, failureCode: null };

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    attemptStarted(state, action: PayloadAction<Omit<SyncAttempt, "uploadedPercent">>) {
      state.attempt = { ...action.payload, uploadedPercent: 0 };
    },
    uploadProgressed({ attempt }, action: PayloadAction<Omit<SyncAttempt, "saleId">>) {
      if (attempt?.attemptId === action.payload.attemptId) {
        attempt.uploadedPercent = action.payload.uploadedPercent;
      }
    },
    attemptEnded(state, action: PayloadAction<{ attemptId: string; failureCode: ApiErrorCode | null }>) {
      const { attemptId, failureCode } = action.payload;
      const hasFailed = failureCode !== null;
      if (state.attempt?.attemptId === attemptId) {
        state.attempt = null;
        state.isAwaitingRetry = hasFailed;
        state.failureCount = hasFailed ? state.failureCount + 1 : 0;
        state.failureCode = failureCode;
      }
    },
    retryRequested(state) {
      state.isAwaitingRetry = false;
    },
  },
  extraReducers(builder) {
    builder
      .addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState)
      .addMatcher(isAnyOf(api.internalActions.onOnline, api.internalActions.onFocus), (state) => {
        state.isAwaitingRetry = false;
        state.failureCount = 0;
      });
  },
  selectors: {
    /** Null unless that sale is being sent. */
    selectUploadedPercent: ({ attempt }, saleId: string) =>
      attempt?.saleId === saleId ? attempt.uploadedPercent : null,
  },
});

export const { attemptStarted, uploadProgressed, attemptEnded, retryRequested } = outboxSlice.actions;
export const selectOutbox = outboxSlice.selectSlice;
export const { selectUploadedPercent } = outboxSlice.selectors;
