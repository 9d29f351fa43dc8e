import { sql } from 'drizzle-orm';

import type { EntityName, Fields } from '@/domain/entities';

import { ENTITY_TABLE_NAMES, getEntityTable } from './entityTables';
import { deleteEntityRows, getRowJson, isInList } from './rows';
import { rowPatches, serverRows } from './schema';
import type { Store } from './store';

/** The outbox item that causes a patch. */
export interface PatchSource {
  itemId: string;
  projectId: string;
}

/** One patch for many existing rows. A deletion can remove and unlink thousands. */
export interface BulkPatch {
  entity: EntityName;
  entityIds: string[];
  op: 'delete' | 'update';
  fields: Fields;
}

/** Applies and records `patch` inside SQLite, without reading its rows into JavaScript. */
export function addBulkPatch(store: Store, patch: BulkPatch & PatchSource): void {
  const { db } = store;
  const { itemId, projectId, entity, entityIds, op, fields } = patch;
  const table = getEntityTable(entity);
  const isPatched = isInList(table.id, entityIds);
  // A row that already has patches keeps its recorded server state.
  db.run(sql`
    insert or ignore into ${serverRows} (entity, entityId, projectId, row)
    select ${entity}, id, ${projectId}, ${getRowJson(table)} from ${table} where ${isPatched}`);
  db.run(sql`
    insert into ${rowPatches} (itemId, projectId, entity, entityId, op, fields)
    select ${itemId}, ${projectId}, ${entity}, value, ${op}, ${JSON.stringify(fields)}
    from json_each(${JSON.stringify(entityIds)})`);
  if (op === 'delete') deleteEntityRows(db, entity, entityIds);
  else db.update(table).set(fields).where(isPatched).run();
  store.logRowChanges(entity, entityIds);
  store.markChanged(ENTITY_TABLE_NAMES[entity]);
}
