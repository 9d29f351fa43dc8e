import { jwtDecode } from 'jwt-decode';

import type { KeyValueStore } from '@/device/storage/types';

import { ApiError, ErrorCode, hasErrorCode } from '../api/errors';
import type { Session } from './session';

const SESSION_KEY = 'session';
const EXPIRY_MARGIN_MS = 30_000;
/** Stops a device whose clock runs ahead from refreshing before every request. */
const MIN_REFRESH_INTERVAL_MS = 60_000;

interface TokenManagerOptions {
  secureStore: KeyValueStore;
  requestRefresh(refreshToken: string): Promise<Session>;
  onRefresh(session: Session): void;
  /** The server refused the refresh token. */
  onExpire(): void;
}

function getUserId(session: Session): string | undefined {
  return jwtDecode(session.accessToken).sub;
}

/** Keeps the session in the secure store and supplies valid access tokens. */
export class TokenManager {
  private session: Session | null = null;
  private receivedAt = 0;
  private refresh: { refreshToken: string; result: Promise<Session> } | null = null;

  constructor(private readonly options: TokenManagerOptions) {}

  getSession(): Session | null {
    return this.session;
  }

  async loadSession(): Promise<Session | null> {
    const text = await this.options.secureStore.getItem(SESSION_KEY);
    this.session = text === null ? null : (JSON.parse(text) as Session);
    return this.session;
  }

  async saveSession(session: Session): Promise<void> {
    this.session = session;
    this.receivedAt = Date.now();
    await this.options.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  }

  async clearSession(): Promise<void> {
    this.session = null;
    await this.options.secureStore.removeItem(SESSION_KEY);
  }

  /** `userId` keeps a request that outlives its session from going out as the next user. */
  async authorize<Result>(
    userId: string | undefined,
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    let session = this.requireSession(userId);
    if (this.isExpiring(session)) session = await this.refreshSession(session);
    try {
      return await send(session.accessToken);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      const latest = this.requireSession(userId);
      const isAlreadyRefreshed = latest.accessToken !== session.accessToken;
      return send((isAlreadyRefreshed ? latest : await this.refreshSession(latest)).accessToken);
    }
  }

  private requireSession(userId: string | undefined): Session {
    if (this.session && getUserId(this.session) === userId) return this.session;
    throw new ApiError(ErrorCode.signedOut, `User ${userId} has no session`);
  }

  private isExpiring(session: Session): boolean {
    const expiresAt = (jwtDecode(session.accessToken).exp ?? 0) * 1000;
    const now = Date.now();
    return now > expiresAt - EXPIRY_MARGIN_MS && now > this.receivedAt + MIN_REFRESH_INTERVAL_MS;
  }

  /** Parallel callers share one request. */
  private refreshSession({ refreshToken }: Session): Promise<Session> {
    if (this.refresh?.refreshToken !== refreshToken) {
      const result = this.exchangeRefreshToken(refreshToken).finally(() => {
        if (this.refresh?.result === result) this.refresh = null;
      });
      this.refresh = { refreshToken, result };
    }
    return this.refresh.result;
  }

  private async exchangeRefreshToken(refreshToken: string): Promise<Session> {
    const isCurrent = () => this.session?.refreshToken === refreshToken;
    let session: Session;
    try {
      session = await this.options.requestRefresh(refreshToken);
    } catch (error) {
      if (hasErrorCode(error, ErrorCode.sessionExpired) && isCurrent()) {
        await this.clearSession();
        this.options.onExpire();
      }
      throw error;
    }
    if (!isCurrent()) throw new ApiError(ErrorCode.signedOut, 'The session ended during a refresh');
    await this.saveSession(session);
    this.options.onRefresh(session);
    return session;
  }
}
