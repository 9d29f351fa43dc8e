import { and, eq, notExists, type SQL } from 'drizzle-orm';

import type { EntityName, Fields, Operation } from '@/domain/entities';
import { omitFields } from '@/domain/merge';

import { ENTITY_TABLE_NAMES } from './entityTables';
import { deleteEntityRows, findRow, isInList, upsertEntityRows } from './rows';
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

function matchServerRow({ entity, entityId }: RowKey): SQL | undefined {
  return and(eq(serverRows.entityId, entityId), eq(serverRows.entity, entity));
}

/** The server's last known state of a row that has patches. */
export function findServerRow(db: Database, key: RowKey) {
  return db.select().from(serverRows).where(matchServerRow(key)).get();
}

function applyPatch(row: Fields | null, patch: Patch): Fields | null {
  switch (patch.op) {
    case 'create':
      return row ?? patch.fields;
    case 'update':
      return row && { ...row, ...patch.fields };
    case 'delete':
      return null;
  }
}

function writeRow(store: Store, { entity, entityId }: RowKey, row: Fields | null): void {
  if (row) upsertEntityRows(store.db, entity, [row]);
  else deleteEntityRows(store.db, entity, [entityId]);
  store.logRowChanges(entity, [entityId]);
  store.markChanged(ENTITY_TABLE_NAMES[entity]);
}

/** Recomputes a row from its server state and its remaining patches. */
export function rebuildRow(store: Store, key: RowKey): void {
  const { db } = store;
  const serverRow = findServerRow(db, key);
  if (!serverRow) return;
  const patches = db
    .select()
    .from(rowPatches)
    .where(and(eq(rowPatches.entityId, key.entityId), eq(rowPatches.entity, key.entity)))
    .orderBy(rowPatches.sequence)
    .all();
  writeRow(store, key, serverRow.isDeleted ? null : patches.reduce(applyPatch, serverRow.row));
  if (patches.length === 0) db.delete(serverRows).where(matchServerRow(key)).run();
}

/** Applies `patch` to the local row and records it, so that it can be reapplied or reverted. */
export function addPatch(
  store: Store,
  item: { id: string; projectId: string },
  patch: Patch,
): void {
  const { db } = store;
  const { entity, entityId } = patch;
  const row = patch.op === 'create' ? null : (findRow(db, entity, entityId) ?? null);
  db.insert(serverRows)
    .values({ entity, entityId, projectId: item.projectId, row })
    .onConflictDoNothing()
    .run();
  db.insert(rowPatches)
    .values({ ...patch, itemId: item.id, projectId: item.projectId })
    .run();
  writeRow(store, patch, applyPatch(row, patch));
}

function removePatches(store: Store, condition: SQL | undefined): void {
  store.db
    .delete(rowPatches)
    .where(condition)
    .returning({ entity: rowPatches.entity, entityId: rowPatches.entityId })
    .all()
    .forEach((key) => rebuildRow(store, key));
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
  rebuildRow(store, item);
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

function findPatchedIds(db: Database, entity: EntityName, ids: string[]): Set<string> {
  const rows = db
    .select({ entityId: serverRows.entityId })
    .from(serverRows)
    .where(and(isInList(serverRows.entityId, ids), eq(serverRows.entity, entity)))
    .all();
  return new Set(rows.map((row) => row.entityId));
}

/** Stores pulled rows without overwriting pending local changes. */
export function storePulledRows(
  store: Store,
  entity: EntityName,
  rows: (Fields & { id: string })[],
): void {
  const ids = rows.map((row) => row.id);
  const patchedIds = findPatchedIds(store.db, entity, ids);
  upsertEntityRows(store.db, entity, rows);
  store.logRowChanges(entity, ids);
  if (patchedIds.size === 0) return;
  for (const row of rows.filter(({ id }) => patchedIds.has(id))) {
    setServerRow(store.db, { entity, entityId: row.id }, row);
    rebuildRow(store, { entity, entityId: row.id });
  }
}

export function storePulledDeletions(store: Store, entity: EntityName, ids: string[]): void {
  deleteEntityRows(store.db, entity, ids);
  store.logRowChanges(entity, ids);
  for (const entityId of findPatchedIds(store.db, entity, ids)) {
    setServerRow(store.db, { entity, entityId }, null);
  }
}
