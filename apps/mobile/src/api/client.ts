import { type AxiosInstance, type AxiosRequestConfig, create, isAxiosError } from "axios";

import type { RefreshRequest, SessionTokens, User } from "./generated";
import { RevocationQueue } from "./revocationQueue";
import type { ServerConnection } from "../device/server";
import type { SecureStorage } from "../device/storage";
import { createSerialQueue } from "../lib/serialQueue";

const REQUEST_TIMEOUT_MS = 15_000;
export const TOKENS_STORAGE_KEY = "session.tokens";

interface Session {
  tokens: SessionTokens;
  pendingRefresh?: Promise<void>;
}

export type SendRequest = <Data>(config: AxiosRequestConfig) => Promise<Data>;

/** A response arrived after its session ended, and was discarded. */
export class SessionEndedError extends Error {
  constructor() {
    super("the request's session has ended");
  }
}

function isInvalidSessionResponse(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** Sends requests with the session's access token, and refreshes the token when it expires. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly revocationQueue: RevocationQueue;
  // A sign-out must delete the tokens after an earlier refresh has stored them, and before a later sign-in does.
  private readonly enqueueTokenWrite = createSerialQueue();
  private session: Session | null = null;

  constructor(
    server: ServerConnection,
    private readonly secureStorage: SecureStorage,
    private readonly onSessionRevoked: () => void,
  ) {
    this.revocationQueue = new RevocationQueue(secureStorage, (refreshToken) => this.revokeSession(refreshToken));
    this.http = create({
      baseURL: server.baseUrl,
      adapter: server.adapter,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
    // Synchronous, so that a request carries the token of the session in which it was made.
    this.http.interceptors.request.use(
      (config) => {
        const accessToken = this.getAccessToken();
        if (accessToken !== undefined) {
          config.headers.setAuthorization(`Bearer ${accessToken}`);
        }
        return config;
      },
      null,
      { synchronous: true },
    );
  }

  getAccessToken(): string | undefined {
    return this.session?.tokens.accessToken;
  }

  /** Loads the stored tokens. Returns their user, or null if there are none. */
  async restoreSession(): Promise<User | null> {
    const tokens = await this.readTokens();
    this.session = tokens === null ? null : { tokens };
    return tokens?.user ?? null;
  }

  async startSession(tokens: SessionTokens): Promise<void> {
    await this.storeTokens(tokens);
    this.session = { tokens };
  }

  /** Deletes the stored tokens, whether or not they were loaded, and queues the revocation of their session. */
  endSession(): Promise<void> {
    this.session = null;
    return this.enqueueTokenWrite(async () => {
      try {
        const tokens = await this.readTokens();
        if (tokens !== null) {
          await this.revocationQueue.addToken(tokens.refreshToken);
        }
      } finally {
        await this.secureStorage.removeItem(TOKENS_STORAGE_KEY);
      }
    });
  }

  /** Repeats the revocations that have not reached the server. */
  retryRevocations(): Promise<void> {
    return this.revocationQueue.sendTokens();
  }

  async sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    const session = this.session;
    const sentAccessToken = this.getAccessToken();
    try {
      return await this.sendInSession(session, config);
    } catch (error) {
      // A 401 from /auth/ refuses the credentials in the body, and repeating them would spend a second attempt.
      const usesAccessToken = session !== null && !config.url?.startsWith("/auth/");
      if (!usesAccessToken || !isInvalidSessionResponse(error)) {
        throw error;
      }
      if (this.getAccessToken() === sentAccessToken) {
        await this.refreshTokens();
      }
      return this.sendInSession(session, config);
    }
  }

  /** For work that spans several requests: none of them is sent once the current session has ended. */
  bindToSession(): SendRequest {
    const session = this.session;
    return async (config) => {
      this.assertCurrentSession(session);
      return this.sendRequest(config);
    };
  }

  /** Concurrent callers share one request, because the server revokes a session that reuses an old refresh token. */
  async refreshTokens(): Promise<void> {
    const session = this.session;
    if (session === null) {
      throw new SessionEndedError();
    }
    session.pendingRefresh ??= this.exchangeRefreshToken(session).finally(() => {
      session.pendingRefresh = undefined;
    });
    return session.pendingRefresh;
  }

  private async exchangeRefreshToken(session: Session): Promise<void> {
    const data: RefreshRequest = { refreshToken: session.tokens.refreshToken };
    try {
      const tokens = await this.sendInSession<SessionTokens>(session, { method: "POST", url: "/auth/refresh", data });
      await this.storeTokens(tokens);
      session.tokens = tokens;
    } catch (error) {
      if (isInvalidSessionResponse(error)) {
        this.onSessionRevoked();
      }
      throw error;
    }
  }

  private async revokeSession(refreshToken: string): Promise<void> {
    try {
      await this.http.post("/auth/logout", { refreshToken } satisfies RefreshRequest);
    } catch (error) {
      // A 401 means that the token has expired, and its session with it.
      if (!isInvalidSessionResponse(error)) {
        throw error;
      }
    }
  }

  /** Rejects with `SessionEndedError`, whatever the response, if `session` ends before it arrives. */
  private async sendInSession<Data>(session: Session | null, config: AxiosRequestConfig): Promise<Data> {
    this.assertCurrentSession(session);
    const response = await this.http.request<Data>(config).finally(() => this.assertCurrentSession(session));
    return response.data;
  }

  private assertCurrentSession(session: Session | null): void {
    if (session !== this.session) {
      throw new SessionEndedError();
    }
  }

  private async readTokens(): Promise<SessionTokens | null> {
    const text = await this.secureStorage.getItem(TOKENS_STORAGE_KEY);
    return text === null ? null : JSON.parse(text);
  }

  private storeTokens(tokens: SessionTokens): Promise<void> {
    return this.enqueueTokenWrite(() => this.secureStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens)));
  }
}
