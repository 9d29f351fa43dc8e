import { and, eq } from 'drizzle-orm';

import { TABLES } from '@/db/entityTables';
import { findServerRow } from '@/db/patches';
import { countPending } from '@/db/queries/pending';
import { findRow } from '@/db/rows';
import { outboxItems, projects, removalNotices } from '@/db/schema';
import type { Store } from '@/db/store';
import type { Database, TableName } from '@/db/types';

import type { UserContext } from '../context';

function hasQueuedProjectItem(db: Database, projectId: string, op: 'create' | 'delete'): boolean {
  const condition = and(
    eq(outboxItems.entityId, projectId),
    eq(outboxItems.entity, 'project'),
    eq(outboxItems.op, op),
  );
  return db.select({ id: outboxItems.id }).from(outboxItems).where(condition).get() !== undefined;
}

export function isProjectUnsent(db: Database, projectId: string): boolean {
  return hasQueuedProjectItem(db, projectId, 'create');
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
  // Files go first: if the app is killed in between, the remaining rows trigger the wipe again.
  await fileStore.removeProjectDirectory(projectId);
  await device.files.remove(fileStore.getUnsentArchivePath());
  store.transaction(() => {
    if (!hasQueuedProjectItem(store.db, projectId, 'delete')) addRemovalNotice(store.db, projectId);
    deleteProjectRows(store, projectId);
  });
}
