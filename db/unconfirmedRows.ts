import { and, eq, sql } from 'drizzle-orm';

import { ENTITY_NAMES, type EntityName } from '@/domain/entities';

import { getEntityTable } from './entityTables';
import { isInList } from './rows';
import { unconfirmedRows } from './schema';
import type { Database } from './types';

/** Records every row of the project that the server has acknowledged. */
export function markRowsUnconfirmed(db: Database, projectId: string): void {
  for (const entity of ENTITY_NAMES) {
    const projectColumn = sql.identifier(entity === 'project' ? 'id' : 'projectId');
    db.run(sql`
      insert or ignore into ${unconfirmedRows} (entityId, entity, projectId)
      select id, ${entity}, ${projectId} from ${getEntityTable(entity)}
      where ${projectColumn} = ${projectId} and version > 0`);
  }
}

export function confirmRows(db: Database, ids: string[]): void {
  db.delete(unconfirmedRows).where(isInList(unconfirmedRows.entityId, ids)).run();
}

/** Removes the project's remaining records of `entity` and returns their ids. */
export function takeUnconfirmedIds(db: Database, projectId: string, entity: EntityName): string[] {
  return db
    .delete(unconfirmedRows)
    .where(and(eq(unconfirmedRows.projectId, projectId), eq(unconfirmedRows.entity, entity)))
    .returning({ entityId: unconfirmedRows.entityId })
    .all()
    .map(({ entityId }) => entityId);
}
