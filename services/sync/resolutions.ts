import {
  findItem,
  iterateOutbox,
  listRowUpdates,
  omitItemFields,
  revertItems,
  updateItem,
} from '@/db/outbox';
import { findServerRow } from '@/db/patches';
import { REFERENCES } from '@/db/references';
import { findRow } from '@/db/rows';
import type { Store } from '@/db/store';
import type { OutboxItem } from '@/db/types';
import { pickFields } from '@/domain/merge';

import { recordDiscardedRow } from './discardedRows';

/** The server refuses a link to a row that it has never seen. */
function unlinkItem(store: Store, item: OutboxItem, fields: string[]): void {
  // Without its task, a report's task status would be read as the status of its feature.
  const losesTask = item.entity === 'fieldReport' && fields.includes('taskId');
  omitItemFields(store, item, losesTask ? [...fields, 'status'] : fields);
}

/**
 * Removes an item's optional links to rows that never reached the server, or that it has lost.
 * Returns false if there are none.
 */
export function unlinkMissingRows(store: Store, item: OutboxItem): boolean {
  const fields = REFERENCES.filter(({ entity, field, target, onDelete }) => {
    const targetId = item.payload[field];
    if (entity !== item.entity || onDelete !== 'unlink' || typeof targetId !== 'string')
      return false;
    return !findRow(store.db, target, targetId)?.version;
  }).map(({ field }) => field);
  if (fields.length > 0) unlinkItem(store, item, fields);
  return fields.length > 0;
}

/**
 * Reverts items, and the later items that cannot exist without a row they create. Items that only
 * link to such a row, above all reports and their photos, lose the link and stay queued.
 */
export function discardItems(store: Store, itemIds: string[]): void {
  const discardedItemIds = new Set(itemIds);
  const discardedRowIds = new Set<unknown>();
  store.transaction(() => {
    for (const item of [...iterateOutbox(store.db)]) {
      const brokenReferences = REFERENCES.filter(
        ({ entity, field }) => entity === item.entity && discardedRowIds.has(item.payload[field]),
      );
      const losesParent =
        item.op === 'create' && brokenReferences.some(({ onDelete }) => onDelete === 'cascade');
      if (discardedItemIds.has(item.id) || discardedRowIds.has(item.entityId) || losesParent) {
        discardedItemIds.add(item.id);
        if (item.op === 'create') {
          discardedRowIds.add(item.entityId);
          recordDiscardedRow(store.db, item);
        }
      } else if (brokenReferences.length > 0) {
        unlinkItem(
          store,
          item,
          brokenReferences.map(({ field }) => field),
        );
      }
    }
    revertItems(store, [...discardedItemIds]);
  });
}

/** Queues the user's values again, on top of the server's. */
export function keepMine(store: Store, itemId: string): void {
  const item = findItem(store.db, itemId);
  const theirs = item && findServerRow(store.db, item)?.row;
  if (item?.state !== 'conflict' || !theirs) return;
  updateItem(store, itemId, {
    state: 'pending',
    conflictFields: [],
    baseVersion: Number(theirs.version),
    baseValues: pickFields(theirs, Object.keys(item.payload)),
    changedAt: new Date().toISOString(),
  });
}

/** Drops the conflicting fields, also from the user's later edits, which built on them. */
export function keepTheirs(store: Store, itemId: string): void {
  const item = findItem(store.db, itemId);
  if (item?.state !== 'conflict') return;
  store.transaction(() => {
    listRowUpdates(store.db, item.entityId)
      .filter(({ sequence }) => sequence >= item.sequence)
      .forEach((update) => omitItemFields(store, update, item.conflictFields));
  });
}
