import { api, type SessionTokens } from "../api";
import type { AppThunk } from "./hooks";
import { readLockChoice } from "./lockChoices";
import { appUnlocked, lockConfigured, lockedAtStart, selectIsLocked, selectIsLockedAtStart } from "./lockSlice";
import { selectUser, sessionEnded, type SessionEndReason, sessionStarted } from "./sessionSlice";
import { SESSION_USER_ID_KEY } from "./storedSession";

export function startSession(tokens: SessionTokens, { isPasswordPending = false } = {}): AppThunk {
  return async (dispatch, getState, { client, services, flushState }) => {
    if (selectIsLocked(getState())) {
      await dispatch(endSession("signedOut"));
    }

    const lockChoice = await readLockChoice(services.secureStorage, tokens.user.id);
    const isOfferPending = lockChoice === undefined && (await services.biometrics.getAvailability()) === "available";
    await client.startSession(tokens);
    await services.secureStorage.setItem(SESSION_USER_ID_KEY, tokens.user.id);

    dispatch(api.util.resetApiState());
    dispatch(lockConfigured({ isEnabled: lockChoice === true, isOfferPending }));
    dispatch(sessionStarted({ user: tokens.user, isPasswordPending }));
    await flushState();
  };
}

/** Wipes everything that belongs to the session, whether the user or the server ended it. */
export function endSession(reason: SessionEndReason): AppThunk {
  return async (dispatch, _getState, { client, services, flushState }) => {
    const tokenRemoval = client.endSession();
    const userIdRemoval = services.secureStorage.removeItem(SESSION_USER_ID_KEY);
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    services.pdfFiles.deleteAll();
    services.temporaryFiles.deleteAll();
    await Promise.all([tokenRemoval, userIdRemoval, services.notifications.deleteAll(), flushState()]);
  };
}

function loadStoredSession(): AppThunk {
  return async (dispatch, getState, { client }) => {
    const user = await client.restoreSession();
    if (user === null) {
      await dispatch(endSession("revoked"));
    } else if (user.id !== selectUser(getState())?.id) {
      // The cache was discarded, and the user with it.
      dispatch(api.util.resetApiState());
      dispatch(sessionStarted({ user, isPasswordPending: false }));
    }
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, getState, { services }) => {
    // A shared PDF is not encrypted, and the app that received it no longer needs this copy.
    services.pdfFiles.deleteAll();

    const userId = await services.secureStorage.getItem(SESSION_USER_ID_KEY);
    if (userId === null) {
      // A session that was lost or discarded leaves its cache, PDFs and reminders behind.
      await dispatch(endSession(selectUser(getState()) === null ? "signedOut" : "revoked"));
    } else if (await readLockChoice(services.secureStorage, userId)) {
      dispatch(lockedAtStart());
    } else {
      await dispatch(loadStoredSession());
    }
  };
}

export function unlockSession(): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsLockedAtStart(getState())) {
      await dispatch(loadStoredSession());
    }
    dispatch(appUnlocked());
  };
}
