import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Role } from '@/domain/entities';
import { ApiError, classifyFailure } from '@/services/api/errors';
import type { UserServices } from '@/services/createUserServices';
import { listPendingItems, type PendingItem } from '@/services/sync/pendingItems';

import type { AccountDetails } from '../demo/accounts';
import { createHeadlessDevice, type HeadlessTestDevice } from '../testing/headlessDevice';
import { AppProcess } from './appProcess';
import type { FaultInjector } from './faults';

export interface SimulatedAccount extends AccountDetails {
  /** The role at the start and at the end. */
  role: Role;
  /** What the owner does to the membership during the run. */
  disruption?: 'roleChange' | 'removal';
}

/** A phone whose storage outlives the app's process. */
export class Phone {
  readonly device: HeadlessTestDevice;
  process: AppProcess;
  restartCount = 0;
  private userServices: UserServices | null = null;
  private readonly databaseDirectory = mkdtempSync(join(tmpdir(), 'trenchline-simulation-'));

  constructor(
    readonly account: SimulatedAccount,
    /** Only this phone changes this task, so a conflict on it is a false conflict. */
    readonly privateTaskId: string,
    apiUrl: string,
    private readonly faults: FaultInjector,
  ) {
    this.device = createHeadlessDevice({ apiUrl });
    this.device.transfer = faults.wrapTransfer(this.device.transfer);
    this.process = this.launchApp();
  }

  /** Stays usable if the session expires during an operation, as it does for an open screen. */
  get user(): UserServices {
    if (!this.userServices) throw new Error(`${this.account.email} has not signed in`);
    return this.userServices;
  }

  /** Restarts a killed app and signs in again where the session has ended. */
  async ensureSignedIn(): Promise<void> {
    for (;;) {
      if (this.process.isKilled) {
        this.process = this.launchApp();
        this.restartCount += 1;
      }
      const { auth } = this.process.services;
      await this.process.runUntilKilled(async () => {
        await auth.restoreSession();
        if (auth.state.getState().status === 'signedIn') return;
        await auth.signIn(this.account.email, this.account.password).catch(ignoreInjectedFault);
      });
      this.userServices = auth.state.getState().userServices;
      if (!this.process.isKilled && this.userServices) return;
    }
  }

  listPending(): PendingItem[] {
    return listPendingItems(this.user.db, {
      networkType: 'wifi',
      isPushing: false,
      activeFileId: null,
    });
  }

  dispose(): void {
    this.process.kill();
    this.device.controls.dispose();
    rmSync(this.databaseDirectory, { recursive: true });
  }

  private launchApp(): AppProcess {
    return new AppProcess(this.device, this.faults.createTransport(), this.databaseDirectory);
  }
}

function ignoreInjectedFault(error: unknown): void {
  if (!(error instanceof ApiError) || classifyFailure(error) === 'permanent') throw error;
}
