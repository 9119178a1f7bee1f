import type { LiveUpdateHandlers, LiveUpdates } from "@cotalume/mobile/src/device/liveUpdates";

export class FakeLiveUpdates implements LiveUpdates {
  /** Null while disconnected. A test calls these to act as the server. */
  handlers: LiveUpdateHandlers | null = null;

  connect(handlers: LiveUpdateHandlers): () => void {
    this.handlers = handlers;
    return () => {
      this.handlers = null;
    };
  }
}
