import type { QueuedItem } from '@/db/outbox';
import { isRetryDue } from '@/domain/backoff';

import { Predecessors, Prerequisites } from './dependencies';

export const MAX_BATCH_SIZE = 100;
/** After this many failures an item travels alone, so that one bad item cannot fail a batch. */
const ISOLATION_ATTEMPTS = 2;

interface BatchOptions {
  now: number;
  maxSize: number;
  isAwaitingUpload(item: QueuedItem): boolean;
}

export interface Batch {
  items: QueuedItem[];
  /** When the earliest item in backoff is due. Complete only if `items` is empty. */
  nextAttemptAt: number | null;
}

/**
 * Picks the next items to send, in order. The server applies the items of a batch independently,
 * so a batch ends before an item that depends on the outcome of one already in it.
 */
export function selectBatch(outbox: Iterable<QueuedItem>, options: BatchOptions): Batch {
  const stuckItems = new Prerequisites();
  const delayedItems = new Predecessors();
  const selectedItems = new Predecessors();
  const batch: Batch = { items: [], nextAttemptAt: null };

  for (const item of outbox) {
    if (item.state !== 'pending' || stuckItems.isNeededBy(item)) {
      stuckItems.add(item);
    } else if (delayedItems.mustPrecede(item) || options.isAwaitingUpload(item)) {
      delayedItems.add(item);
    } else if (!isRetryDue(item.nextAttemptAt, options.now)) {
      delayedItems.add(item);
      batch.nextAttemptAt = Math.min(batch.nextAttemptAt ?? Infinity, item.nextAttemptAt);
    } else {
      const isIsolated = item.attempts >= ISOLATION_ATTEMPTS;
      if (selectedItems.mustPrecede(item) || (isIsolated && batch.items.length > 0)) break;
      selectedItems.add(item);
      batch.items.push(item);
      if (isIsolated || batch.items.length === options.maxSize) break;
    }
  }
  return batch;
}
