import type { HeadlessDevice } from '@/device/types';
import type { Transport } from '@/services/api/client';
import { createServices, type Services } from '@/services/createServices';

import { createNativeDatabase } from '../testing/nativeDatabase';

export class ProcessKilledError extends Error {}

/**
 * One launch of the app. A step is an SQL statement, or the start or end of a request, a file
 * operation or a secure store call. The process can be killed before any step.
 */
export class AppProcess {
  readonly services: Services;
  readonly files: HeadlessDevice['files'];
  isKilled = false;
  private remainingSteps = Infinity;
  private readonly database;
  private readonly killListeners = new Set<() => void>();

  constructor(device: HeadlessDevice, transport: Transport, databaseDirectory: string) {
    this.database = createNativeDatabase(databaseDirectory, () => {
      if (!this.takeStep()) throw new ProcessKilledError();
    });
    this.files = { ...this.guardCalls(device.files), getUri: device.files.getUri };
    const guardedDevice: HeadlessDevice = {
      ...device,
      database: this.database,
      files: this.files,
      secureStore: this.guardCalls(device.secureStore),
      transfer: this.guardCalls(device.transfer),
      crashReporter: {
        captureError: (error) => {
          if (!this.isKilled) device.crashReporter.captureError(error);
        },
      },
    };
    const { sendRequest } = this.guardCalls({ sendRequest: transport.sendRequest });
    this.services = createServices(guardedDevice, { ...transport, sendRequest });
  }

  killAfterSteps(stepCount: number): void {
    this.remainingSteps = stepCount;
  }

  kill(): void {
    this.isKilled = true;
    this.database.closeAll();
    void this.services.auth.state.getState().userServices?.stop();
    this.killListeners.forEach((listener) => listener());
  }

  /** Resolves when `operation` has ended or the process has been killed. */
  runUntilKilled(operation: () => unknown): Promise<void> {
    return new Promise((resolve, reject) => {
      this.killListeners.add(resolve);
      if (this.isKilled) return resolve();
      Promise.resolve()
        .then(operation)
        .then(() => resolve(), reject)
        .finally(() => this.killListeners.delete(resolve));
    });
  }

  /** Returns false if the process is dead. */
  private takeStep(): boolean {
    if (!this.isKilled && --this.remainingSteps < 0) this.kill();
    return !this.isKilled;
  }

  /** In a dead process no asynchronous call starts, and none returns. */
  private guardCalls<Adapter extends object>(adapter: Adapter): Adapter {
    const waitForStep = () => (this.takeStep() ? undefined : new Promise<never>(() => {}));
    const entries = Object.entries(adapter).map(([name, method]) => [
      name,
      async (...parameters: unknown[]) => {
        await waitForStep();
        try {
          return await method(...parameters);
        } finally {
          await waitForStep();
        }
      },
    ]);
    return Object.fromEntries(entries) as Adapter;
  }
}
