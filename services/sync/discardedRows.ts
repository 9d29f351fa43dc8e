import { eq } from 'drizzle-orm';

import { computePatches } from '@/db/effects';
import { findProjectState } from '@/db/projectStates';
import { listRows } from '@/db/rows';
import { discardedRows } from '@/db/schema';
import type { Database } from '@/db/types';
import type { EntityName } from '@/domain/entities';
import { getPermissions } from '@/domain/permissions';

import type { UserContext } from '../context';
import type { Writer } from '../writes/writer';

/**
 * Besides documents. Reports and comments are append-only, and deleting a project or a membership
 * would wipe other people's phones.
 */
const DELETED_ENTITIES = [
  'feature',
  'unit',
  'workPackage',
  'task',
  'scan',
  'measurement',
] as const satisfies EntityName[];

type DiscardedRow = typeof discardedRows.$inferSelect;

export function recordDiscardedRow(db: Database, { projectId, entity, entityId }: DiscardedRow) {
  db.insert(discardedRows).values({ projectId, entity, entityId }).onConflictDoNothing().run();
}

function listEntityIds(records: DiscardedRow[], entity: EntityName): string[] {
  return records.filter((record) => record.entity === entity).map(({ entityId }) => entityId);
}

/** True if deleting the row would delete or unlink another row. */
function isReferenced({ store, userId }: UserContext, row: DiscardedRow): boolean {
  const deletion = { ...row, op: 'delete' as const, payload: {}, changedAt: '' };
  return computePatches(store.db, deletion, userId).length > 1;
}

/** Queues the deletion of discarded rows that the server has, unless someone has used them. */
export function deleteDiscardedRows(context: UserContext, writer: Writer, projectId: string): void {
  const { db } = context.store;
  const records = db
    .select()
    .from(discardedRows)
    .where(eq(discardedRows.projectId, projectId))
    .all();
  if (records.length === 0) return;

  writer.transaction(() => {
    for (const entity of DELETED_ENTITIES) {
      for (const { id, version } of listRows(db, entity, listEntityIds(records, entity))) {
        db.delete(discardedRows).where(eq(discardedRows.entityId, id)).run();
        const isUsed = version > 1 || isReferenced(context, { projectId, entity, entityId: id });
        if (!isUsed) writer.remove(entity, id);
      }
    }
    // A document would wait for its file forever, so its record outlasts a refused deletion.
    if (!getPermissions(findProjectState(db, projectId)?.role).canContribute) return;
    listRows(db, 'document', listEntityIds(records, 'document'))
      .filter(({ isUploaded }) => !isUploaded)
      .forEach(({ id }) => writer.remove('document', id));
  });
}
