import { LOCK_CHOICES_KEY } from "./lockChoices";
import { TOKENS_STORAGE_KEY } from "../api/client";
import { REVOCATIONS_STORAGE_KEY } from "../api/revocationQueue";
import type { DeviceServices } from "../device/services";

export const INSTALLATION_MARKER_KEY = "installed";
export const CACHE_KEY_NAME = "cache.key";
/** Names the stored session's user, whose lock choice decides whether the tokens may be read. */
export const SESSION_USER_ID_KEY = "session.userId";

/** Deletes the session without reading it. The cache becomes undecryptable; unsent sales have keys of their own. */
export async function discardStoredSession({ secureStorage }: DeviceServices): Promise<void> {
  // The tokens go first, so that a failure never leaves them without their lock.
  const keys = [TOKENS_STORAGE_KEY, REVOCATIONS_STORAGE_KEY, SESSION_USER_ID_KEY, CACHE_KEY_NAME, LOCK_CHOICES_KEY];
  for (const key of keys) {
    await secureStorage.removeItem(key);
  }
}

/** The iOS keychain survives an uninstall, so a new installation could find the previous one's session. */
export async function clearPreviousInstallation(services: DeviceServices): Promise<void> {
  if ((await services.storage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await discardStoredSession(services);
    await services.storage.setItem(INSTALLATION_MARKER_KEY, "true");
  }
}
