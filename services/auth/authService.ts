import { createStore } from 'zustand/vanilla';

import type { HeadlessDevice } from '@/device/types';
import { normalizeText } from '@/domain/text';

import { createApiClient, type Authorize, type Transport } from '../api/client';
import * as api from '../api/generated';
import type { Client } from '../api/generated/client';
import { zAccount, zSessionResponse } from '../api/generated/zod.gen';
import { validateResponse } from '../api/responses';
import type { UserServices } from '../createUserServices';
import { RevocationQueue } from './revocationQueue';
import type { CurrentUser, Session } from './session';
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

async function readSession(response: Promise<{ data: unknown }>): Promise<Session> {
  return validateResponse(zSessionResponse, (await response).data);
}

export class AuthService {
  readonly state = createStore<AuthState>(() => ({
    status: 'loading',
    user: null,
    hasExpired: false,
    userServices: null,
  }));
  /** Sends requests as whoever is signed in. */
  readonly client: Client;
  readonly revocations: RevocationQueue;
  private readonly anonymousClient: Client;
  private readonly tokens: TokenManager;
  private restoration: Promise<void> | null = null;

  constructor(private readonly options: AuthOptions) {
    const { device, transport } = options;
    this.tokens = new TokenManager({
      secureStore: device.secureStore,
      requestRefresh: (refreshToken) =>
        readSession(api.refreshSession({ client: this.anonymousClient, body: { refreshToken } })),
      onRefresh: ({ user }) => this.state.setState({ user }),
      onExpire: () => this.endSession({ hasExpired: true }),
    });
    this.anonymousClient = createApiClient(device.config.apiUrl, transport);
    this.revocations = new RevocationQueue(device, this.anonymousClient);
    this.client = createApiClient(device.config.apiUrl, transport, (send) =>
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
    const body = { email: normalizeText(email), password };
    await this.replaceSession(await readSession(api.login({ client: this.anonymousClient, body })));
  }

  async requestMagicLink(email: string, language: api.Language): Promise<void> {
    const body = { email: normalizeText(email), language };
    await api.requestMagicLink({ client: this.anonymousClient, body });
  }

  async signInWithMagicLink(code: string): Promise<void> {
    const response = api.verifyMagicLink({ client: this.anonymousClient, body: { code } });
    await this.replaceSession(await readSession(response));
  }

  /** Keeps the user's database and outbox for their next sign-in. Works offline. */
  async signOut(): Promise<void> {
    const session = this.tokens.getSession();
    await this.tokens.clearSession();
    this.endSession({ hasExpired: false });
    if (session) await this.revocations.add(session.refreshToken);
  }

  async updateProfile({
    displayName,
    language,
  }: {
    displayName?: string;
    language?: api.Language;
  }): Promise<void> {
    const body = { displayName: displayName && normalizeText(displayName), language };
    await this.saveUser(await api.updateMe({ client: this.client, body }));
  }

  async changePassword(body: api.PasswordChange): Promise<void> {
    await this.saveUser(await api.changePassword({ client: this.client, body }));
  }

  /** Picks up changes made elsewhere, such as the right to create projects. */
  async refreshUser(): Promise<void> {
    await this.saveUser(await api.getMe({ client: this.client }));
  }

  private async saveUser(response: { data: unknown }): Promise<void> {
    const user = validateResponse(zAccount, response.data);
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
    void this.state.getState().userServices?.stop();
    this.state.setState({ status: 'signedOut', user: null, hasExpired, userServices: null });
  }
}
