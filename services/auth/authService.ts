import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { HeadlessDevice } from '@/device/types';
import { normalizeText } from '@/domain/text';

import { createHttp, type Authorize, type Transport } from '../api/http';
import { validateResponse } from '../api/responses';
import type { UserServices } from '../createUserServices';
import { sessionSchema, userSchema, type CurrentUser, type Session } from './session';
import { TokenManager } from './tokens';

export interface AuthState {
  /** `failed`: the secure store or the user's database did not open. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  user: CurrentUser | null;
  /** The server ended the session. The user's data and outbox are kept for the next sign-in. */
  hasExpired: boolean;
  userServices: UserServices | null;
}

interface AuthOptions {
  device: HeadlessDevice;
  transport: Transport;
  openUserServices(user: CurrentUser, authorize: Authorize): Promise<UserServices>;
}

export class AuthService {
  readonly state = createStore<AuthState>(() => ({
    status: 'loading',
    user: null,
    hasExpired: false,
    userServices: null,
  }));
  /** Sends requests as whoever is signed in. */
  readonly http: AxiosInstance;
  private readonly anonymousHttp: AxiosInstance;
  private readonly tokens: TokenManager;
  private restoration: Promise<void> | null = null;

  constructor(private readonly options: AuthOptions) {
    const { device, transport } = options;
    this.tokens = new TokenManager({
      secureStore: device.secureStore,
      requestRefresh: (refreshToken) => this.requestSession('/auth/refresh', { refreshToken }),
      onRefresh: ({ user }) => this.state.setState({ user }),
      onExpire: () => this.endSession({ hasExpired: true }),
    });
    this.anonymousHttp = createHttp(device.config.apiUrl, transport);
    this.http = createHttp(device.config.apiUrl, transport, (send) =>
      this.tokens.authorize(this.state.getState().user?.id, send),
    );
  }

  /** Opens the cached session, if any, without using the network. Never rejects. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.tokens
      .loadSession()
      .then((session) =>
        session ? this.startSession(session.user) : this.endSession({ hasExpired: false }),
      )
      .catch((error: unknown) => {
        this.options.device.crashReporter.captureError(error);
        this.restoration = null;
        this.state.setState({ status: 'failed' });
      });
    return this.restoration;
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.replaceSession(
      await this.requestSession('/auth/login', { email: normalizeText(email), password }),
    );
  }

  async requestMagicLink(email: string, language: 'en' | 'de'): Promise<void> {
    await this.anonymousHttp.post('/auth/magic', { email: normalizeText(email), language });
  }

  async signInWithMagicLink(code: string): Promise<void> {
    await this.replaceSession(await this.requestSession('/auth/magic/verify', { code }));
  }

  /** Keeps the user's database and outbox for their next sign-in. Works offline. */
  async signOut(): Promise<void> {
    const session = this.tokens.getSession();
    await this.tokens.clearSession();
    this.endSession({ hasExpired: false });
    if (session) this.revokeSession(session);
  }

  async updateProfile({
    displayName,
    language,
  }: {
    displayName?: string;
    language?: 'en' | 'de';
  }): Promise<void> {
    const body = { displayName: displayName && normalizeText(displayName), language };
    await this.saveUser((await this.http.patch('/me', body)).data);
  }

  async changePassword(body: { currentPassword?: string; newPassword: string }): Promise<void> {
    await this.saveUser((await this.http.put('/me/password', body)).data);
  }

  /** Picks up changes made elsewhere, such as the right to create projects. */
  async refreshUser(): Promise<void> {
    await this.saveUser((await this.http.get('/me')).data);
  }

  private async requestSession(url: string, body: object): Promise<Session> {
    return validateResponse(sessionSchema, (await this.anonymousHttp.post(url, body)).data);
  }

  private revokeSession({ refreshToken }: Session): void {
    // Offline this fails; the token has left the device and expires on the server.
    this.anonymousHttp.post('/auth/logout', { refreshToken }).catch(() => undefined);
  }

  private async saveUser(body: unknown): Promise<void> {
    const user = validateResponse(userSchema, body);
    const session = this.tokens.getSession();
    if (session?.user.id !== user.id) return;
    this.state.setState({ user });
    await this.tokens.saveSession({ ...session, user });
  }

  private async replaceSession(session: Session): Promise<void> {
    await this.restoreSession();
    if (this.tokens.getSession()) await this.signOut();
    await this.tokens.saveSession(session);
    await this.startSession(session.user);
  }

  private async startSession(user: CurrentUser): Promise<void> {
    const userServices = await this.options.openUserServices(user, (send) =>
      this.tokens.authorize(user.id, send),
    );
    this.state.setState({ status: 'signedIn', user, hasExpired: false, userServices });
    userServices.start();
  }

  private endSession({ hasExpired }: { hasExpired: boolean }): void {
    this.state.getState().userServices?.stop();
    this.state.setState({ status: 'signedOut', user: null, hasExpired, userServices: null });
  }
}
