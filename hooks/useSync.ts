import { useStore } from 'zustand';

import { findProjectState } from '@/db/projectStates';
import { countPending, type PendingCounts } from '@/db/queries/pending';
import { removalNotices } from '@/db/schema';
import type { ProjectState } from '@/db/types';
import { listPendingItems } from '@/services/sync/pendingItems';
import type { SyncStatus } from '@/services/sync/syncEngine';

import { useLocalQuery } from './useLocalQuery';
import { useNetworkType } from './useNetworkType';
import { useUserServices } from './useServices';

export type ProjectSyncState = 'synced' | 'syncing' | 'waiting' | 'failed' | 'conflict' | 'offline';

export interface ProjectSyncStatus {
  state: ProjectSyncState;
  pendingCount: number;
  lastSyncedAt: string | null;
  /** From 0 to 1 while the project is being pulled for the first time, else null. */
  firstSyncProgress: number | null;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useUserServices().sync.status);
}

function getFirstSyncProgress(state: ProjectState | undefined): number | null {
  // A project created on this device has no server cursor and nothing to wait for.
  if (!state || state.lastSyncedAt !== null || state.serverCursor === 0) return null;
  return state.cursor / state.serverCursor;
}

function getProjectSyncState(
  counts: PendingCounts,
  { isReachable, isBusy, isBehind }: Record<'isReachable' | 'isBusy' | 'isBehind', boolean>,
): ProjectSyncState {
  if (counts.conflictCount > 0) return 'conflict';
  if (counts.failedCount > 0) return 'failed';
  if (counts.pendingCount > 0) return isBusy && isReachable ? 'syncing' : 'waiting';
  if (!isReachable) return 'offline';
  return isBehind ? 'syncing' : 'synced';
}

export function useProjectSyncStatus(projectId: string): ProjectSyncStatus {
  const { uploads } = useUserServices();
  const { isSyncing, lastErrorCode } = useSyncStatus();
  // A server that answers only with errors is as good as unreachable: the data may be stale.
  const isReachable = lastErrorCode === null;
  const isUploading = useStore(uploads.progress, ({ activeFileId }) => activeFileId !== null);
  const { data } = useLocalQuery({
    queryKey: ['projectSyncStatus', projectId],
    tables: ['outboxItems', 'uploads', 'projectStates'],
    queryFn: (db) => ({
      counts: countPending(db, projectId),
      state: findProjectState(db, projectId),
    }),
  });
  if (!data)
    return { state: 'syncing', pendingCount: 0, lastSyncedAt: null, firstSyncProgress: null };
  const { counts, state } = data;
  const isBehind = state !== undefined && state.cursor < state.serverCursor;
  return {
    state: getProjectSyncState(counts, { isReachable, isBehind, isBusy: isSyncing || isUploading }),
    pendingCount: counts.pendingCount,
    lastSyncedAt: state?.lastSyncedAt ?? null,
    firstSyncProgress: getFirstSyncProgress(state),
  };
}

export function usePendingItems() {
  const networkType = useNetworkType();
  const { isSyncing, isReachable } = useSyncStatus();
  const { activeFileId, sentBytes } = useStore(useUserServices().uploads.progress);
  const activity = { networkType, activeFileId, isPushing: isSyncing && isReachable };
  return useLocalQuery({
    queryKey: ['pendingItems', activity, sentBytes],
    tables: ['outboxItems', 'uploads', 'projectStates', 'historyEntries'],
    queryFn: (db) => listPendingItems(db, activity),
    keepPrevious: true,
  });
}

export function useRemovalNotices() {
  return useLocalQuery({
    queryKey: ['removalNotices'],
    tables: ['removalNotices'],
    queryFn: (db) => db.select().from(removalNotices).orderBy(removalNotices.removedAt).all(),
  });
}
