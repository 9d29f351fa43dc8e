import { eq } from 'drizzle-orm';

import { TABLES } from '@/db/entityTables';
import { hasQueuedItem } from '@/db/outbox';
import { findServerRow } from '@/db/patches';
import { findProjectState } from '@/db/projectStates';
import { countPending } from '@/db/queries/pending';
import { findRow } from '@/db/rows';
import { projects, removalNotices } from '@/db/schema';
import type { Store } from '@/db/store';
import type { Database, TableName } from '@/db/types';

import type { UserContext } from '../context';
import { fetchRestoredAt, finishRecovery, startRecovery } from './recovery';

export function isProjectUnsent(db: Database, projectId: string): boolean {
  return hasQueuedItem(db, projectId, 'create');
}

function addRemovalNotice(db: Database, projectId: string): void {
  const project =
    findRow(db, 'project', projectId) ??
    findServerRow(db, { entity: 'project', entityId: projectId })?.row;
  if (!project) return;
  const notice = {
    projectId,
    projectName: String(project.name),
    unsentCount: countPending(db, projectId).pendingCount,
    removedAt: new Date().toISOString(),
  };
  db.insert(removalNotices)
    .values(notice)
    .onConflictDoUpdate({ target: removalNotices.projectId, set: notice })
    .run();
}

/** Deletes every row of the project, its outbox items and uploads included. */
export function deleteProjectRows(store: Store, projectId: string): void {
  store.transaction(() => {
    for (const [name, table] of Object.entries(TABLES)) {
      if ('projectId' in table && table !== removalNotices) {
        store.db.delete(table).where(eq(table.projectId, projectId)).run();
      }
      store.markChanged(name as TableName);
    }
    store.db.delete(projects).where(eq(projects.id, projectId)).run();
  });
}

/** Removes a project from the device, with a notice unless the user deleted it here. */
export async function wipeProject(
  { store, fileStore, device }: UserContext,
  projectId: string,
): Promise<void> {
  store.transaction(() => {
    if (!hasQueuedItem(store.db, projectId, 'delete')) addRemovalNotice(store.db, projectId);
    deleteProjectRows(store, projectId);
  });
  // If the app is killed here, `removeAbandonedFiles` finishes the wipe at the next launch.
  await device.files.remove(fileStore.getUnsentArchivePath());
  await fileStore.removeProjectDirectory(projectId);
}

/**
 * Handles `membership_required`. After a restore from a backup the server may have lost the
 * membership or the project, so the user's own work is queued again instead of being wiped.
 * Resolves to true if that queued anything.
 */
export async function handleLostAccess(context: UserContext, projectId: string): Promise<boolean> {
  const { store } = context;
  const restoredAt = await fetchRestoredAt(context);
  const state = findProjectState(store.db, projectId);
  if (!state) return false;
  const getPendingCount = () => countPending(store.db, projectId).pendingCount;
  if (state.restoredAt !== restoredAt) {
    const previousCount = getPendingCount();
    store.transaction(() => {
      startRecovery(store, projectId);
      finishRecovery(context, projectId);
    });
    if (getPendingCount() > 0) return getPendingCount() > previousCount;
  }
  await wipeProject(context, projectId);
  return false;
}
