import { io } from "socket.io-client";

export interface LiveUpdateHandlers {
  getAccessToken(): string | undefined;
  refreshTokens(): Promise<void>;
  onInvalidate(topics: string[]): void;
  /** Called when the socket connects after a period in which events could be missed. */
  onReconnect(): void;
}

export interface LiveUpdates {
  /** Returns the function that disconnects. */
  connect(handlers: LiveUpdateHandlers): () => void;
}

const REFUSAL_RETRY_DELAY_MS = 3_000;

export function createSocketLiveUpdates(baseUrl: string): LiveUpdates {
  return {
    connect(handlers) {
      // Polling would need sticky sessions between the API's workers.
      const socket = io(baseUrl, {
        transports: ["websocket"],
        auth: (sendAuth) => sendAuth({ accessToken: handlers.getAccessToken() }),
      });
      let wasInterrupted = false;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      socket.on("invalidate", (event: { topics: string[] }) => handlers.onInvalidate(event.topics));
      socket.on("connect", () => {
        if (wasInterrupted) {
          handlers.onReconnect();
        }
      });
      socket.on("disconnect", () => {
        wasInterrupted = true;
      });
      socket.on("connect_error", () => {
        wasInterrupted = true;
        // Socket.IO retries a network failure by itself, but not a refused token.
        if (!socket.active) {
          // A failed refresh leads to another refusal, and so to another attempt.
          handlers.refreshTokens().catch(() => undefined);
          retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
        }
      });

      return () => {
        clearTimeout(retryTimer);
        socket.disconnect();
      };
    },
  };
}
