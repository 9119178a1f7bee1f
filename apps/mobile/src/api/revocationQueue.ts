import type { SecureStorage } from "../device/storage";
import { createSerialQueue } from "../lib/serialQueue";

export const REVOCATIONS_STORAGE_KEY = "session.pendingRevocations";
// A refresh token has under 500 characters, and a value in secure storage stays under 2 KB.
const MAX_TOKEN_COUNT = 4;

/** Stores the refresh tokens of ended sessions until the server has revoked them. No session is restored from it. */
export class RevocationQueue {
  private readonly enqueueUpdate = createSerialQueue();

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly revokeSession: (refreshToken: string) => Promise<void>,
  ) {}

  /** Resolves when the token is stored, without waiting for the server, so that sign-out works offline. */
  async addToken(refreshToken: string): Promise<void> {
    try {
      await this.updateTokens((tokens) => [...tokens, refreshToken].slice(-MAX_TOKEN_COUNT));
    } finally {
      void this.sendToken(refreshToken);
    }
  }

  /** Never rejects. The request is idempotent, so calls may overlap. */
  async sendTokens(): Promise<void> {
    const tokens = await this.readTokens().catch(() => []);
    await Promise.all(tokens.map((token) => this.sendToken(token)));
  }

  private async sendToken(refreshToken: string): Promise<void> {
    try {
      await this.revokeSession(refreshToken);
      await this.updateTokens((tokens) => tokens.filter((token) => token !== refreshToken));
    } catch {
      // The token stays stored for the next sendTokens call.
    }
  }

  private async readTokens(): Promise<string[]> {
    return JSON.parse((await this.secureStorage.getItem(REVOCATIONS_STORAGE_KEY)) ?? "[]");
  }

  private updateTokens(applyChange: (tokens: string[]) => string[]): Promise<void> {
    return this.enqueueUpdate(async () =>
      this.secureStorage.setItem(REVOCATIONS_STORAGE_KEY, JSON.stringify(applyChange(await this.readTokens()))),
    );
  }
}
