import { type AxiosInstance, type AxiosRequestConfig, create, isAxiosError } from "axios";

import type { RefreshRequest, SessionTokens, User } from "./generated";
import type { ServerConnection } from "../device/server";
import type { SecureStorage } from "../device/storage";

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
  private session: Session | null = null;

  constructor(
    server: ServerConnection,
    private readonly secureStorage: SecureStorage,
    private readonly onSessionRevoked: () => void,
  ) {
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
    const storedTokens = await this.secureStorage.getItem(TOKENS_STORAGE_KEY);
    this.session = storedTokens === null ? null : { tokens: JSON.parse(storedTokens) };
    return this.session?.tokens.user ?? null;
  }

  async startSession(tokens: SessionTokens): Promise<void> {
    await this.storeTokens(tokens);
    this.session = { tokens };
  }

  /** Deletes the tokens and asks the server to revoke them, without waiting, so that sign-out works offline. */
  async endSession(): Promise<void> {
    const refreshToken = this.session?.tokens.refreshToken;
    this.session = null;
    if (refreshToken !== undefined) {
      this.http.post("/auth/logout", { refreshToken } satisfies RefreshRequest).catch(() => undefined);
    }
    await this.secureStorage.removeItem(TOKENS_STORAGE_KEY);
  }

  async sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    const session = this.session;
    try {
      return await this.sendInSession(session, config);
    } catch (error) {
      // A 401 from /auth/ refuses the credentials in the body, and repeating them would spend a second attempt.
      const usesAccessToken = session !== null && !config.url?.startsWith("/auth/");
      if (!usesAccessToken || session !== this.session || !isInvalidSessionResponse(error)) {
        throw error;
      }
      await this.refreshTokens();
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
      if (session === this.session && isInvalidSessionResponse(error)) {
        this.onSessionRevoked();
      }
      throw error;
    }
  }

  private async sendInSession<Data>(session: Session | null, config: AxiosRequestConfig): Promise<Data> {
    this.assertCurrentSession(session);
    const response = await this.http.request<Data>(config);
    this.assertCurrentSession(session);
    return response.data;
  }

  private assertCurrentSession(session: Session | null): void {
    if (session !== this.session) {
      throw new SessionEndedError();
    }
  }

  private storeTokens(tokens: SessionTokens): Promise<void> {
    return this.secureStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens));
  }
}
