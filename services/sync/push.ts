import { z } from 'zod';

import { deleteItems, findItem, iterateOutbox } from '@/db/outbox';
import { findServerRow } from '@/db/patches';
import type { Database, OutboxItem } from '@/db/types';
import { findUpload, hasPendingDocumentUpload } from '@/db/uploads';
import { findConflictingFields } from '@/domain/merge';

import { ApiError, classifyFailure, ErrorCode } from '../api/errors';
import { applyOutboxBatch, type OutboxBatch } from '../api/generated';
import { validateResponse } from '../api/responses';
import type { UserContext } from '../context';
import { wipeProject } from './removal';
import { unlinkMissingRows } from './resolutions';
import { acknowledgeItem, getSentPayload, mergeItem, recordItemFailure } from './results';
import { MAX_BATCH_SIZE, selectBatch } from './selectBatch';
import { runInSlices } from './slices';

const rowSchema = z.looseObject({ version: z.number() });
const resultSchema = z.object({
  id: z.string(),
  status: z.number(),
  row: rowSchema.nullish(),
  current: rowSchema.optional(),
  code: z.string().default(ErrorCode.serverError),
  message: z.string().default(''),
});
const responseSchema = z.object({ results: z.array(resultSchema) });

type RequestItem = OutboxBatch['items'][number];
type Result = z.infer<typeof resultSchema>;

/** Uses the newest known version if the edit merges with it, which saves the round trip of a 409. */
function getBaseVersion(db: Database, item: OutboxItem): number | null {
  const row = findServerRow(db, item)?.row;
  const canMerge =
    row && findConflictingFields(item.baseValues, getSentPayload(item), row).length === 0;
  return canMerge ? Math.max(Number(row.version), item.baseVersion ?? 0) : item.baseVersion;
}

function createRequestItem(db: Database, item: OutboxItem): RequestItem {
  const { id, projectId, entity, entityId, op, changedAt } = item;
  const baseVersion = op === 'update' ? getBaseVersion(db, item) : undefined;
  // The writer validated the payload against the schema of its entity and operation.
  return {
    id,
    projectId,
    entity,
    entityId,
    op,
    changedAt,
    baseVersion,
    payload: getSentPayload(item),
  } as RequestItem;
}

function storeResult({ store, device }: UserContext, result: Result): void {
  // The user may have discarded the item while its request was under way.
  const item = findItem(store.db, result.id);
  if (!item) return;
  // The server may have lost the row in a restore from a backup.
  const isAlreadyDeleted = item.op === 'delete' && result.code === ErrorCode.notFound;
  if (result.status === 200 || isAlreadyDeleted) {
    acknowledgeItem(store, item, result.row ?? null, device.ids.createUuid);
  } else if (result.current) {
    mergeItem(store, item, result.current);
  } else if (result.code === ErrorCode.alreadyExists) {
    // Another device of this user has resent the row after a restore. The next pull delivers it.
    deleteItems(store, [item.id]);
  } else {
    const isRepaired =
      result.code === ErrorCode.referenceNotFound && unlinkMissingRows(store, item);
    if (isRepaired) return;
    recordItemFailure(store, item.id, new ApiError(result.code, result.message, result.status));
  }
}

async function sendBatch(context: UserContext, items: OutboxItem[]): Promise<void> {
  const body = { items: items.map((item) => createRequestItem(context.store.db, item)) };
  const { data } = await applyOutboxBatch({ client: context.client, body });
  const { results } = validateResponse(responseSchema, data);
  if (items.some((item, index) => results[index]?.id !== item.id)) {
    throw new ApiError(ErrorCode.serverError, 'The results do not match the items', 502);
  }

  for (const [index, item] of items.entries()) {
    const isProjectDeleted =
      item.entity === 'project' && item.op === 'delete' && results[index]?.status === 200;
    if (isProjectDeleted) await wipeProject(context, item.projectId);
  }
  await runInSlices(
    context,
    results.map((result) => () => storeResult(context, result)),
  );
}

/** An export needs its PDF, and leaving a project ends the right to upload its files. */
function isAwaitingUpload({ store: { db }, userId }: UserContext, item: OutboxItem): boolean {
  const { pdfFileId } = item.payload;
  if (typeof pdfFileId === 'string') return findUpload(db, pdfFileId) !== undefined;
  return (
    item.entity === 'membership' &&
    item.op === 'delete' &&
    findServerRow(db, item)?.row?.userId === userId &&
    hasPendingDocumentUpload(db, item.projectId)
  );
}

/**
 * Sends every item that is due. Resolves to the time at which the next item in backoff is due, and
 * rejects if a request gets no usable response.
 */
export async function pushOutbox(context: UserContext): Promise<number | null> {
  const { store } = context;
  let maxSize = MAX_BATCH_SIZE;
  for (;;) {
    const { items, nextAttemptAt } = selectBatch(iterateOutbox(store.db), {
      now: Date.now(),
      maxSize,
      isAwaitingUpload: (item) => isAwaitingUpload(context, item),
    });
    if (items.length === 0) return nextAttemptAt;
    try {
      await sendBatch(context, items);
    } catch (error) {
      if (!(error instanceof ApiError) || classifyFailure(error) === 'deferred') throw error;
      const isRefused = classifyFailure(error) === 'permanent';
      if (isRefused && items.length > 1) {
        // The request as a whole was refused, for example for its size. Halving finds the cause.
        maxSize = Math.ceil(items.length / 2);
        continue;
      }
      store.transaction(() => items.forEach((item) => recordItemFailure(store, item.id, error)));
      if (!isRefused) throw error;
    }
  }
}
