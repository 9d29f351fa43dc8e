import { createStore } from 'zustand/vanilla';

import { KeyValues } from '@/db/keyValues';
import { resetFailures } from '@/db/outbox';
import { hasAcknowledgedPatches } from '@/db/patches';
import { listProjectStates } from '@/db/projectStates';
import type { ProjectState } from '@/db/types';
import { DiskFullError } from '@/device/files/errors';
import { getBackoffDelayMs } from '@/domain/backoff';

import { ApiError, classifyFailure, ErrorCode, hasErrorCode } from '../api/errors';
import type { UserContext } from '../context';
import { removeOrphanedFiles } from '../files/orphans';
import { Worker } from '../worker';
import { pullHistory, pullProjectList, pullRows } from './pull';
import { pushOutbox } from './push';
import { handleLostAccess, isProjectUnsent } from './removal';
import { RoleRefusals } from './roleRefusals';

const LAST_SYNCED_KEY = 'sync.lastSyncedAt';
const HAS_LOADED_PROJECTS_KEY = 'sync.hasLoadedProjects';
/** Catches changes that live updates missed. */
const POLL_INTERVAL_MS = 300_000;
/** Leaving a dead zone or signing in to a captive portal raises no event, so the app probes. */
const MAX_PROBE_DELAY_MS = 30_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** False without a connection, and while the server does not answer on it. */
  isReachable: boolean;
  /** False until this device has received the user's project list once. */
  hasLoadedProjects: boolean;
  lastSyncedAt: string | null;
  /** Code of the error that ended the last run. */
  lastErrorCode: string | null;
}

interface SyncListeners {
  /** Rows have reached the server, so their files may follow. */
  onPush(): void;
  /** The project's rows are up to date. */
  onProjectPull(projectId: string): void;
  onPull(): void;
  refreshUser(): Promise<void>;
}

/** Pushes the outbox and pulls changes. One run at a time, so no pull overtakes an acknowledgement. */
export class SyncEngine {
  readonly status;
  readonly worker: Worker;
  private readonly keyValues: KeyValues;
  private readonly roleRefusals: RoleRefusals;
  private isFullSyncRequested = true;
  private failureCount = 0;
  private nextAttemptAt: number | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly listeners: SyncListeners,
  ) {
    this.keyValues = new KeyValues(context.store);
    this.roleRefusals = new RoleRefusals(context);
    this.worker = new Worker(() => this.run(), context.device.crashReporter.captureError);
    const lastSyncedAt = this.keyValues.get<string>(LAST_SYNCED_KEY);
    this.status = createStore<SyncStatus>(() => ({
      isSyncing: false,
      isReachable: true,
      hasLoadedProjects:
        this.keyValues.get(HAS_LOADED_PROJECTS_KEY) !== null ||
        listProjectStates(context.store.db).length > 0,
      lastSyncedAt,
      lastErrorCode: null,
    }));
  }

  /** Also refreshes the account and visits unchanged projects, which records the sync time. */
  requestFullSync(): Promise<void> {
    this.isFullSyncRequested = true;
    return this.worker.request();
  }

  private async run(): Promise<number | null> {
    if (this.context.network.getState().type === 'none') {
      this.status.setState({ isReachable: false, lastErrorCode: ErrorCode.unreachable });
      return null;
    }
    this.status.setState({ isSyncing: true });
    try {
      await this.pushAndPull();
      return this.recordSuccess();
    } catch (error) {
      return this.recordFailure(error);
    } finally {
      this.status.setState({ isSyncing: false });
    }
  }

  /** A server error in one step does not stop the others; the first is rethrown at the end. */
  private async pushAndPull(): Promise<void> {
    const errors: ApiError[] = [];
    const runStep = async (step: () => Promise<void>) => {
      try {
        await step();
      } catch (error) {
        const isServerResponse = error instanceof ApiError && error.status !== null;
        if (!isServerResponse || classifyFailure(error) === 'deferred') throw error;
        errors.push(error);
      }
    };
    const push = () => runStep(() => this.push());
    const isFullSync = this.isFullSyncRequested;
    this.isFullSyncRequested = false;

    await push();
    const { db } = this.context.store;
    const listedIds = await pullProjectList(this.context);
    if (this.keyValues.get(HAS_LOADED_PROJECTS_KEY) === null)
      this.keyValues.set(HAS_LOADED_PROJECTS_KEY, true);
    this.status.setState({ hasLoadedProjects: true, isReachable: true });
    for (const projectId of listedIds) {
      // Items were refused while the user was not a member, and the user is one again.
      if (resetFailures(this.context.store, projectId, [ErrorCode.membershipRequired]))
        await push();
    }
    const states = listProjectStates(db).filter(
      ({ projectId }) => listedIds.has(projectId) || !isProjectUnsent(db, projectId),
    );
    for (const state of states) {
      // An unlisted project is pulled too, because only that request's 403 may wipe it.
      const isForced = isFullSync || !listedIds.has(state.projectId);
      await runStep(() => this.pullProject(state, isForced, push));
    }
    this.listeners.onPull();
    for (const projectId of listedIds) {
      await runStep(() => pullHistory(this.context, projectId, push));
    }
    if (isFullSync) await runStep(this.listeners.refreshUser);
    if (errors[0]) throw errors[0];
  }

  private async push(): Promise<void> {
    try {
      this.nextAttemptAt = await pushOutbox(this.context);
    } catch (error) {
      this.nextAttemptAt = Date.now() + getBackoffDelayMs(1);
      throw error;
    } finally {
      this.listeners.onPush();
    }
  }

  private async pullProject(
    state: ProjectState,
    isForced: boolean,
    betweenPages: () => Promise<void>,
  ): Promise<void> {
    const { store } = this.context;
    const { projectId } = state;
    const isBehind = state.cursor < state.serverCursor || state.lastSyncedAt === null;
    try {
      if (isForced || isBehind || hasAcknowledgedPatches(store.db, projectId)) {
        await pullRows(this.context, projectId, betweenPages);
      }
    } catch (error) {
      if (!hasErrorCode(error, ErrorCode.membershipRequired)) throw error;
      if (await handleLostAccess(this.context, projectId)) void this.worker.request();
      return;
    }
    const hasRetriedItems = this.roleRefusals.retryIfRoleChanged(projectId);
    if (state.isRecovering || hasRetriedItems) void this.worker.request();
    this.listeners.onProjectPull(projectId);
    await removeOrphanedFiles(this.context, projectId);
  }

  private recordSuccess(): number {
    const lastSyncedAt = new Date().toISOString();
    this.failureCount = 0;
    this.keyValues.set(LAST_SYNCED_KEY, lastSyncedAt);
    this.status.setState({ lastSyncedAt, lastErrorCode: null });
    return this.getNextRunDelayMs(POLL_INTERVAL_MS);
  }

  private recordFailure(error: unknown): number {
    if (error instanceof DiskFullError) {
      this.status.setState({ lastErrorCode: error.code });
      return MAX_PROBE_DELAY_MS;
    }
    if (!(error instanceof ApiError)) {
      this.status.setState({ lastErrorCode: ErrorCode.unexpected });
      throw error;
    }
    this.failureCount += 1;
    this.status.setState({ isReachable: error.status !== null, lastErrorCode: error.code });
    const delayMs = getBackoffDelayMs(this.failureCount);
    return classifyFailure(error) === 'deferred'
      ? Math.min(delayMs, MAX_PROBE_DELAY_MS)
      : this.getNextRunDelayMs(delayMs);
  }

  private getNextRunDelayMs(maxDelayMs: number): number {
    return Math.min(maxDelayMs, (this.nextAttemptAt ?? Infinity) - Date.now());
  }
}
