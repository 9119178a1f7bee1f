import { api, type SessionTokens } from "../api";
import type { AppThunk } from "./hooks";
import { selectUser, sessionEnded, type SessionEndReason, sessionStarted } from "./sessionSlice";

export const INSTALLATION_MARKER_KEY = "installed";

export function startSession(tokens: SessionTokens, { isPasswordPending = false } = {}): AppThunk {
  return async (dispatch, _getState, { client, flushState }) => {
    await client.startSession(tokens);
    dispatch(api.util.resetApiState());
    dispatch(sessionStarted({ user: tokens.user, isPasswordPending }));
    await flushState();
  };
}

/** Wipes everything that belongs to the session, whether the user or the server ended it. */
export function endSession(reason: SessionEndReason): AppThunk {
  return async (dispatch, _getState, { client, services, flushState }) => {
    const tokenRemoval = client.endSession();
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    services.pdfFiles.deleteAll();
    await Promise.all([tokenRemoval, services.notifications.deleteAll(), flushState()]);
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, getState, { client, services }) => {
    // The iOS keychain survives an uninstall, so a new installation could find the previous one's tokens.
    if ((await services.storage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await client.endSession();
      await services.storage.setItem(INSTALLATION_MARKER_KEY, "true");
    }

    const hasTokens = await client.restoreSession();
    const hasUser = selectUser(getState()) !== null;
    if (hasUser && !hasTokens) {
      await dispatch(endSession("revoked"));
    } else if (hasTokens && !hasUser) {
      // The cache was discarded, and the user with it.
      await dispatch(api.endpoints.getUser.initiate(undefined, { subscribe: false }));
    }
  };
}
