import type { HeadlessDevice } from '@/device/types';

import { ApiError, classifyFailure } from '../api/errors';
import { logout } from '../api/generated';
import type { Client } from '../api/generated/client';

const STORAGE_KEY = 'revocations';

/** Keeps the refresh tokens of ended sessions in the secure store until the server revokes them. */
export class RevocationQueue {
  constructor(
    private readonly device: Pick<HeadlessDevice, 'secureStore' | 'crashReporter'>,
    private readonly client: Client,
  ) {}

  /** Does not wait for the server. */
  async add(refreshToken: string): Promise<void> {
    await this.saveTokens([...(await this.loadTokens()), refreshToken]);
    void this.flush();
  }

  /** Never rejects. A token stays queued while the server is unreachable. */
  async flush(): Promise<void> {
    try {
      for (const refreshToken of await this.loadTokens()) {
        await this.revokeToken(refreshToken);
        await this.saveTokens((await this.loadTokens()).filter((token) => token !== refreshToken));
      }
    } catch (error) {
      if (!(error instanceof ApiError)) this.device.crashReporter.captureError(error);
    }
  }

  private async revokeToken(refreshToken: string): Promise<void> {
    try {
      await logout({ client: this.client, body: { refreshToken } });
    } catch (error) {
      if (!(error instanceof ApiError) || classifyFailure(error) !== 'permanent') throw error;
    }
  }

  private async loadTokens(): Promise<string[]> {
    return JSON.parse((await this.device.secureStore.getItem(STORAGE_KEY)) ?? '[]') as string[];
  }

  private saveTokens(tokens: string[]): Promise<void> {
    return this.device.secureStore.setItem(STORAGE_KEY, JSON.stringify(tokens));
  }
}
