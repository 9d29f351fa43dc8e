import { and, eq, gt, ne } from 'drizzle-orm';

import { INITIAL_RETRY_STATE } from '@/domain/backoff';
import type { Operation } from '@/domain/entities';
import { omitFields } from '@/domain/merge';

import { omitPatchFields, removeItemPatches } from './patches';
import { isInList } from './rows';
import { outboxItems, rowPatches, uploads } from './schema';
import type { Store } from './store';
import type { Database, OutboxItem } from './types';

const PAGE_SIZE = 100;

export interface QueuedItem extends OutboxItem {
  /** Ids of the rows that the item changes, its side effects included. */
  patchedIds: string[];
}

/** Yields the outbox in order, reading only as many pages as the caller consumes. */
export function* iterateOutbox(db: Database): Generator<QueuedItem> {
  // Rows that the server lost are queued before all others, with sequences that may be negative.
  let lastSequence = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const page = db
      .select()
      .from(outboxItems)
      .where(gt(outboxItems.sequence, lastSequence))
      .orderBy(outboxItems.sequence)
      .limit(PAGE_SIZE)
      .all();
    if (page.length === 0) return;
    const patchedIds = new Map(page.map((item) => [item.id, [item.entityId]]));
    db.select({ itemId: rowPatches.itemId, entityId: rowPatches.entityId })
      .from(rowPatches)
      .where(isInList(rowPatches.itemId, [...patchedIds.keys()]))
      .all()
      .forEach((patch) => patchedIds.get(patch.itemId)?.push(patch.entityId));
    for (const item of page) {
      lastSequence = item.sequence;
      yield { ...item, patchedIds: patchedIds.get(item.id) ?? [] };
    }
  }
}

export function isOutboxEmpty(db: Database): boolean {
  return db.select({ id: outboxItems.id }).from(outboxItems).limit(1).get() === undefined;
}

export function findItem(db: Database, id: string): OutboxItem | undefined {
  return db.select().from(outboxItems).where(eq(outboxItems.id, id)).get();
}

export function hasQueuedItem(db: Database, entityId: string, op: Operation): boolean {
  const condition = and(eq(outboxItems.entityId, entityId), eq(outboxItems.op, op));
  return db.select({ id: outboxItems.id }).from(outboxItems).where(condition).get() !== undefined;
}

/** Retries the items and uploads that failed with one of `errorCodes`. True if there were any. */
export function resetFailures(
  store: Store,
  projectId: string,
  errorCodes: string[],
  { excludesDeletions = false } = {},
): boolean {
  const resetRows = [outboxItems, uploads].flatMap((table) =>
    store.db
      .update(table)
      .set(INITIAL_RETRY_STATE)
      .where(
        and(
          eq(table.projectId, projectId),
          eq(table.state, 'failed'),
          isInList(table.lastError, errorCodes),
          excludesDeletions && 'op' in table ? ne(table.op, 'delete') : undefined,
        ),
      )
      .returning({ sequence: table.sequence })
      .all(),
  );
  if (resetRows.length > 0) store.markChanged('outboxItems', 'uploads');
  return resetRows.length > 0;
}

/** The queued updates of one row, oldest first. */
export function listRowUpdates(db: Database, entityId: string): OutboxItem[] {
  return db
    .select()
    .from(outboxItems)
    .where(and(eq(outboxItems.entityId, entityId), eq(outboxItems.op, 'update')))
    .orderBy(outboxItems.sequence)
    .all();
}

export function updateItem(store: Store, id: string, values: Partial<OutboxItem>): void {
  store.db.update(outboxItems).set(values).where(eq(outboxItems.id, id)).run();
  store.markChanged('outboxItems');
}

/** Gives an item a new idempotency key, after the server has applied a part of it. */
export function replaceItemId(store: Store, id: string, newId: string): void {
  updateItem(store, id, { id: newId });
  store.db.update(rowPatches).set({ itemId: newId }).where(eq(rowPatches.itemId, id)).run();
}

/** Removes items and keeps their patches, which stand in for the server's rows until a pull. */
export function deleteItems(store: Store, ids: string[]): void {
  store.db.delete(outboxItems).where(isInList(outboxItems.id, ids)).run();
  store.markChanged('outboxItems');
}

/** Removes items and restores the rows that they changed. */
export function revertItems(store: Store, ids: string[]): void {
  deleteItems(store, ids);
  removeItemPatches(store, ids);
}

/** Removes `names` from an item and from its row. An item without fields is reverted. */
export function omitItemFields(store: Store, item: OutboxItem, names: string[]): void {
  const payload = omitFields(item.payload, names);
  if (Object.keys(payload).length === 0) return revertItems(store, [item.id]);
  updateItem(store, item.id, { payload, baseValues: omitFields(item.baseValues, names) });
  omitPatchFields(store, item, names);
}
