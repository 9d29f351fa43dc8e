import {
  deleteItems,
  findItem,
  listRowUpdates,
  omitItemFields,
  replaceItemId,
  revertItems,
  updateItem,
} from '@/db/outbox';
import { findServerRow, rebuildRows, removeAcknowledgedPatches, setServerRow } from '@/db/patches';
import type { Store } from '@/db/store';
import type { OutboxItem } from '@/db/types';
import { getRetryState } from '@/domain/backoff';
import type { Fields } from '@/domain/entities';
import { findConflictingFields, isEqualJson, omitFields, pickFields } from '@/domain/merge';

import { classifyFailure, type ApiError } from '../api/errors';

export function getSentPayload(item: OutboxItem): Fields {
  return omitFields(item.payload, item.conflictFields);
}

/** A replayed result can be older than what a pull has delivered since, a deletion included. */
function storeReturnedRow(store: Store, item: OutboxItem, row: Fields): void {
  const known = findServerRow(store.db, item);
  if (known?.isDeleted || Number(known?.row?.version ?? 0) >= Number(row.version)) return;
  setServerRow(store.db, item, row);
}

/** The server may normalize a value. Later edits that build on it must not see that as a conflict. */
function rebaseLaterUpdates(store: Store, item: OutboxItem, row: Fields): void {
  const payload = getSentPayload(item);
  for (const later of listRowUpdates(store.db, item.entityId)) {
    const names = Object.keys(later.baseValues).filter(
      (name) => name in payload && isEqualJson(later.baseValues[name], payload[name]),
    );
    if (later.sequence > item.sequence && names.length > 0) {
      updateItem(store, later.id, {
        baseValues: { ...later.baseValues, ...pickFields(row, names) },
      });
    }
  }
}

/** Handles a 200. `row` is null after a delete. */
export function acknowledgeItem(
  store: Store,
  item: OutboxItem,
  row: Fields | null,
  createUuid: () => string,
): void {
  if (row) {
    storeReturnedRow(store, item, row);
    rebaseLaterUpdates(store, item, row);
  } else {
    setServerRow(store.db, item, null);
    revertItems(
      store,
      listRowUpdates(store.db, item.entityId).map(({ id }) => id),
    );
  }
  if (item.conflictFields.length > 0) {
    omitItemFields(store, item, Object.keys(getSentPayload(item)));
    updateItem(store, item.id, { state: 'conflict', attempts: 0, lastError: null });
    replaceItemId(store, item.id, createUuid());
  } else {
    deleteItems(store, [item.id]);
  }
  removeAcknowledgedPatches(store, { entityId: item.entityId });
}

/** Handles a 409: fields that merge are sent again on top of `current`; the rest await the user. */
export function mergeItem(store: Store, item: OutboxItem, current: Fields): void {
  setServerRow(store.db, item, current);
  rebuildRows(store, item.entity, [item.entityId]);
  const conflictFields = findConflictingFields(item.baseValues, item.payload, current);
  const hasMergedFields = conflictFields.length < Object.keys(item.payload).length;
  updateItem(store, item.id, {
    conflictFields,
    baseVersion: Number(current.version),
    state: hasMergedFields ? 'pending' : 'conflict',
  });
}

export function recordItemFailure(store: Store, itemId: string, error: ApiError): void {
  const item = findItem(store.db, itemId);
  if (!item) return;
  const outcome =
    classifyFailure(error) === 'permanent'
      ? { state: 'failed' as const }
      : getRetryState(item.attempts, Date.now());
  updateItem(store, itemId, { ...outcome, lastError: error.code });
}
