import { addTagTypes as TAGS, api } from "../api";
import type { AppThunk } from "../store/hooks";

/** Invalidates the queries that the server's events name. Returns the function that disconnects. */
export function connectLiveUpdates(): AppThunk<() => void> {
  return (dispatch, _getState, { client, services }) =>
    services.liveUpdates.connect({
      getAccessToken: () => client.getAccessToken(),
      refreshTokens: () => client.refreshTokens(),
      onInvalidate: (topics) => dispatch(api.util.invalidateTags(TAGS.filter((tag) => topics.includes(tag)))),
      onReconnect: () => dispatch(api.util.invalidateTags([...TAGS])),
    });
}
