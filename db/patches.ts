import { and, eq, notExists, notInArray, sql, type SQL } from 'drizzle-orm';

import type { EntityName, Fields, Operation } from '@/domain/entities';
import { omitFields } from '@/domain/merge';

import { addBulkPatch, type BulkPatch, type PatchSource } from './bulkPatches';
import { ENTITY_TABLE_NAMES } from './entityTables';
import { deleteEntityRows, isInList, listRows, upsertEntityRows, upsertRows } from './rows';
import { outboxItems, rowPatches, serverRows } from './schema';
import type { Store } from './store';
import type { Database } from './types';

export interface RowKey {
  entity: EntityName;
  entityId: string;
}

export interface Patch extends RowKey {
  op: Operation;
  fields: Fields;
}

export type ItemPatch = (Patch | BulkPatch) & PatchSource;

function matchServerRow({ entity, entityId }: RowKey): SQL | undefined {
  return and(eq(serverRows.entityId, entityId), eq(serverRows.entity, entity));
}

/** The server's last known state of a row that has patches. */
export function findServerRow(db: Database, key: RowKey) {
  return db.select().from(serverRows).where(matchServerRow(key)).get();
}

function applyPatch(row: Fields | null, patch: Pick<Patch, 'op' | 'fields'>): Fields | null {
  switch (patch.op) {
    case 'create':
      return row ?? patch.fields;
    case 'update':
      return row && { ...row, ...patch.fields };
    case 'delete':
      return null;
  }
}

function groupByEntity<Key extends RowKey>(keys: Key[]): Map<EntityName, Key[]> {
  const groups = new Map<EntityName, Key[]>();
  for (const key of keys) {
    const group = groups.get(key.entity) ?? [];
    group.push(key);
    groups.set(key.entity, group);
  }
  return groups;
}

function matchServerRows(entity: EntityName, ids: string[]): SQL | undefined {
  return and(isInList(serverRows.entityId, ids), eq(serverRows.entity, entity));
}

/** Writes `rows`, by id, with `patches` applied in order. A null row is deleted. */
function writePatchedRows(
  store: Store,
  entity: EntityName,
  rows: Map<string, Fields | null>,
  patches: Pick<Patch, 'entityId' | 'op' | 'fields'>[],
): void {
  for (const patch of patches) {
    rows.set(patch.entityId, applyPatch(rows.get(patch.entityId) ?? null, patch));
  }
  const deletedIds = [...rows.keys()].filter((id) => rows.get(id) === null);
  const remainingRows = [...rows.values()].filter((row) => row !== null);
  deleteEntityRows(store.db, entity, deletedIds);
  upsertEntityRows(store.db, entity, remainingRows);
  store.logRowChanges(entity, [...rows.keys()]);
  store.markChanged(ENTITY_TABLE_NAMES[entity]);
}

/** Recomputes rows from their server state and their remaining patches. */
export function rebuildRows(store: Store, entity: EntityName, ids: string[]): void {
  const { db } = store;
  const baseRows = db
    .select({ entityId: serverRows.entityId, row: serverRows.row, isDeleted: serverRows.isDeleted })
    .from(serverRows)
    .where(matchServerRows(entity, ids))
    .all();
  const patches = db
    .select({ entityId: rowPatches.entityId, op: rowPatches.op, fields: rowPatches.fields })
    .from(rowPatches)
    .where(and(isInList(rowPatches.entityId, ids), eq(rowPatches.entity, entity)))
    .orderBy(rowPatches.sequence)
    .all();
  const deletedIds = new Set(
    baseRows.filter((base) => base.isDeleted).map((base) => base.entityId),
  );
  writePatchedRows(
    store,
    entity,
    new Map(baseRows.map(({ entityId, row }) => [entityId, row])),
    patches.filter(({ entityId }) => !deletedIds.has(entityId)),
  );
  const patchedIds = new Set(patches.map(({ entityId }) => entityId));
  const unpatchedIds = ids.filter((id) => !patchedIds.has(id));
  db.delete(serverRows).where(matchServerRows(entity, unpatchedIds)).run();
}

function addRowPatches(store: Store, patches: (Patch & PatchSource)[]): void {
  const { db } = store;
  for (const [entity, entityPatches] of groupByEntity(patches)) {
    const existingIds = entityPatches
      .filter(({ op }) => op !== 'create')
      .map((key) => key.entityId);
    const rows = new Map<string, Fields | null>(
      listRows(db, entity, existingIds).map((row) => [row.id, row]),
    );
    const baseRows = entityPatches.map(({ entityId, projectId }) => ({
      entityId,
      projectId,
      row: rows.get(entityId),
    }));
    // A row that already has patches keeps its recorded server state.
    db.run(sql`
      insert or ignore into ${serverRows} (entity, entityId, projectId, row)
      select ${entity}, value ->> 'entityId', value ->> 'projectId', value ->> 'row'
      from jsonb_each(${JSON.stringify(baseRows)})`);
    upsertRows(db, rowPatches, entityPatches);
    writePatchedRows(store, entity, rows, entityPatches);
  }
}

/** Applies `patches` to the local rows and records them, so that they can be reapplied or reverted. */
export function addPatches(store: Store, patches: ItemPatch[]): void {
  addRowPatches(
    store,
    patches.filter((patch) => 'entityId' in patch),
  );
  patches.filter((patch) => 'entityIds' in patch).forEach((patch) => addBulkPatch(store, patch));
}

/** Replaces a row that the server has lost with `fields`, which the queued `item` creates again. */
export function restartRowAsUnsent(
  store: Store,
  { id: itemId, projectId, entity, entityId }: RowKey & { id: string; projectId: string },
  fields: Fields,
): void {
  const { db } = store;
  // `fields` includes the effects of earlier patches; they would precede the row's creation.
  db.delete(rowPatches).where(eq(rowPatches.entityId, entityId)).run();
  db.delete(serverRows).where(matchServerRow({ entity, entityId })).run();
  addPatches(store, [{ itemId, projectId, entity, entityId, op: 'create', fields }]);
}

function removePatches(store: Store, condition: SQL | undefined): void {
  const keys = store.db
    .delete(rowPatches)
    .where(condition)
    .returning({ entity: rowPatches.entity, entityId: rowPatches.entityId })
    .all();
  for (const [entity, entityKeys] of groupByEntity(keys)) {
    rebuildRows(
      store,
      entity,
      entityKeys.map(({ entityId }) => entityId),
    );
  }
}

/** Reverts every local effect of the outbox items `itemIds`. */
export function removeItemPatches(store: Store, itemIds: string[]): void {
  removePatches(store, isInList(rowPatches.itemId, itemIds));
}

/** Removes `names` from what an item's patch sets on the item's own row. */
export function omitPatchFields(
  store: Store,
  item: RowKey & { id: string },
  names: string[],
): void {
  const condition = and(eq(rowPatches.itemId, item.id), eq(rowPatches.entityId, item.entityId));
  const patch = store.db.select().from(rowPatches).where(condition).get();
  if (!patch) return;
  store.db
    .update(rowPatches)
    .set({ fields: omitFields(patch.fields, names) })
    .where(condition)
    .run();
  rebuildRows(store, item.entity, [item.entityId]);
}

function isAcknowledged(db: Database): SQL {
  return notExists(
    db
      .select({ id: outboxItems.id })
      .from(outboxItems)
      .where(eq(outboxItems.id, rowPatches.itemId)),
  );
}

export function hasAcknowledgedPatches(db: Database, projectId: string): boolean {
  const condition = and(eq(rowPatches.projectId, projectId), isAcknowledged(db));
  return (
    db.select({ itemId: rowPatches.itemId }).from(rowPatches).where(condition).limit(1).get() !==
    undefined
  );
}

/**
 * Removes the patches whose items have left the outbox. Call it for a row that the server has just
 * returned, and for a project after a completed pull: both include those items' effects.
 */
export function removeAcknowledgedPatches(
  store: Store,
  scope: { entityId: string } | { projectId: string },
): void {
  const isInScope =
    'entityId' in scope
      ? eq(rowPatches.entityId, scope.entityId)
      : eq(rowPatches.projectId, scope.projectId);
  removePatches(store, and(isInScope, isAcknowledged(store.db)));
}

/** Records the server's state of a patched row; `row` is null if the server deleted it. */
export function setServerRow(db: Database, key: RowKey, row: Fields | null): void {
  db.update(serverRows)
    .set({ row, isDeleted: row === null })
    .where(matchServerRow(key))
    .run();
}

function listPatchedKeys(db: Database, entity: EntityName, ids: string[]) {
  return db
    .select({ entityId: serverRows.entityId, projectId: serverRows.projectId })
    .from(serverRows)
    .where(matchServerRows(entity, ids))
    .all();
}

/**
 * Forgets the acknowledged patches of pulled rows, which include their effects. The end of the pull
 * would otherwise rebuild all rows of a large deletion in one transaction.
 */
function forgetAcknowledgedPatches(db: Database, entity: EntityName, ids: string[]): void {
  const isPulled = and(isInList(rowPatches.entityId, ids), eq(rowPatches.entity, entity));
  db.delete(rowPatches)
    .where(and(isPulled, isAcknowledged(db)))
    .run();
  const patchedIds = db.select({ entityId: rowPatches.entityId }).from(rowPatches).where(isPulled);
  db.delete(serverRows)
    .where(and(matchServerRows(entity, ids), notInArray(serverRows.entityId, patchedIds)))
    .run();
}

/** Stores pulled rows without overwriting pending local changes. */
export function storePulledRows(
  store: Store,
  entity: EntityName,
  rows: (Fields & { id: string })[],
): void {
  const { db } = store;
  const ids = rows.map(({ id }) => id);
  upsertEntityRows(db, entity, rows);
  store.logRowChanges(entity, ids);
  if (listPatchedKeys(db, entity, ids).length === 0) return;
  forgetAcknowledgedPatches(db, entity, ids);
  const patchedKeys = listPatchedKeys(db, entity, ids);
  if (patchedKeys.length === 0) return;
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  upsertRows(
    db,
    serverRows,
    patchedKeys.map((key) => ({ ...key, entity, row: rowsById.get(key.entityId) })),
  );
  rebuildRows(
    store,
    entity,
    patchedKeys.map(({ entityId }) => entityId),
  );
}

export function storePulledDeletions(store: Store, entity: EntityName, ids: string[]): void {
  deleteEntityRows(store.db, entity, ids);
  store.logRowChanges(entity, ids);
  forgetAcknowledgedPatches(store.db, entity, ids);
  store.db
    .update(serverRows)
    .set({ row: null, isDeleted: true })
    .where(matchServerRows(entity, ids))
    .run();
}
