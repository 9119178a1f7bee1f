import type { SecureStorage } from "../device/storage";

/** Each user's choice on this device. It is stored beside the tokens, so that discarding the cache keeps it. */
export const LOCK_CHOICES_KEY = "lock.choices";

async function readLockChoices(secureStorage: SecureStorage): Promise<Record<string, boolean>> {
  return JSON.parse((await secureStorage.getItem(LOCK_CHOICES_KEY)) ?? "{}");
}

/** Resolves to undefined if the user has not chosen yet. */
export async function readLockChoice(secureStorage: SecureStorage, userId: string): Promise<boolean | undefined> {
  return (await readLockChoices(secureStorage))[userId];
}

export async function writeLockChoice(secureStorage: SecureStorage, userId: string, isEnabled: boolean): Promise<void> {
  const choices = await readLockChoices(secureStorage);
  await secureStorage.setItem(LOCK_CHOICES_KEY, JSON.stringify({ ...choices, [userId]: isEnabled }));
}
