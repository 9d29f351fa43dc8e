import { randomUUID } from 'node:crypto';

import type { Account, SessionResponse } from '@/services/api/generated';

import { HttpError } from './http';

export const TEST_PASSWORD = 'correct horse battery';

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Accounts with canned, unsigned tokens. Every account has `TEST_PASSWORD`. */
export class FakeAuth {
  readonly accounts: Account[] = [];
  readonly accessTokens = new Map<string, Account>();
  readonly refreshTokens = new Map<string, Account>();
  readonly magicCodes = new Map<string, Account>();

  addAccount(values: Partial<Account> = {}): Account {
    const id = randomUUID();
    const account: Account = {
      id,
      email: `user${this.accounts.length + 1}@example.com`,
      displayName: `User ${this.accounts.length + 1}`,
      language: 'en',
      canCreateProjects: true,
      hasPassword: true,
      createdAt: new Date().toISOString(),
      ...values,
    };
    this.accounts.push(account);
    return account;
  }

  findAccount(email: unknown): Account | undefined {
    return this.accounts.find((account) => account.email === String(email).toLowerCase());
  }

  login(email: unknown, password: unknown): SessionResponse {
    return this.createSession(
      password === TEST_PASSWORD ? this.findAccount(email) : undefined,
      'invalid_credentials',
    );
  }

  refresh(refreshToken: unknown): SessionResponse {
    return this.createSession(this.refreshTokens.get(String(refreshToken)), 'session_expired');
  }

  sendMagicLink(email: unknown): void {
    const account = this.findAccount(email);
    if (account) this.magicCodes.set(randomUUID(), account);
  }

  verifyMagicLink(code: unknown): SessionResponse {
    const account = this.magicCodes.get(String(code));
    this.magicCodes.delete(String(code));
    return this.createSession(account, 'invalid_magic_link');
  }

  authenticate(accessToken: string | undefined): Account {
    const account = this.accessTokens.get(accessToken ?? '');
    if (!account) throw new HttpError(401, 'unauthenticated');
    return account;
  }

  private createSession(user: Account | undefined, errorCode: string): SessionResponse {
    if (!user) throw new HttpError(401, errorCode);
    const exp = Math.floor(Date.now() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS;
    const accessToken = `${encodeSegment({ alg: 'none' })}.${encodeSegment({ sub: user.id, exp, jti: randomUUID() })}.`;
    const refreshToken = randomUUID();
    this.accessTokens.set(accessToken, user);
    this.refreshTokens.set(refreshToken, user);
    return { accessToken, refreshToken, user };
  }
}
