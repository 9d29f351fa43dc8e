import type { Database } from '@/db/types';
import type { TimeSlicer } from '@/domain/timeSlicer';

const SLICE_BUDGET_MS = 12;
const DEFAULT_BATCH_SIZE = 100;
const MAX_SLICED_PASS_COUNT = 3;

export interface CacheRefresh {
  listStaleIds(db: Database): string[];
  update(db: Database, ids: string[]): void;
  batchSize?: number;
}

/** Runs the many synchronous queries of one evaluation without blocking the UI. */
export class SlicedReader implements TimeSlicer {
  private deadline = Date.now() + SLICE_BUDGET_MS;

  constructor(
    private readonly db: Database,
    private readonly signal: AbortSignal,
  ) {}

  /** Yields if the current slice is used up. Rejects once `signal` is aborted. */
  async yieldIfDue(): Promise<void> {
    if (Date.now() > this.deadline) {
      await new Promise((resolve) => setTimeout(resolve));
      this.deadline = Date.now() + SLICE_BUDGET_MS;
    }
    this.throwIfAborted();
  }

  async runQuery<Result>(query: (db: Database) => Result): Promise<Result> {
    await this.yieldIfDue();
    return query(this.db);
  }

  /** Passes `ids` to `query`, `batchSize` at a time. */
  async runInBatches(
    ids: string[],
    query: (db: Database, ids: string[]) => void,
    batchSize = DEFAULT_BATCH_SIZE,
  ): Promise<void> {
    for (let start = 0; start < ids.length; start += batchSize) {
      await this.runQuery((db) => query(db, ids.slice(start, start + batchSize)));
    }
  }

  /** Like `runInBatches`, with a transaction around each call of `update`. */
  updateInBatches(
    ids: string[],
    update: (db: Database, ids: string[]) => void,
    batchSize?: number,
  ): Promise<void> {
    const updateAtomically = (db: Database, batchIds: string[]) =>
      db.transaction(() => update(db, batchIds));
    return this.runInBatches(ids, updateAtomically, batchSize);
  }

  /**
   * Refreshes a cache and runs `query` while no id is stale. A write between two slices makes ids
   * stale again, so the refresh repeats, and its last pass does not yield.
   */
  async queryCache<Result>(
    { listStaleIds, update, batchSize }: CacheRefresh,
    query: (db: Database) => Result,
  ): Promise<Result> {
    const { db } = this;
    for (let passCount = 0; passCount < MAX_SLICED_PASS_COUNT; passCount++) {
      await this.yieldIfDue();
      const staleIds = listStaleIds(db);
      if (staleIds.length === 0) return query(db);
      await this.updateInBatches(staleIds, update, batchSize);
    }
    db.transaction(() => update(db, listStaleIds(db)));
    return query(db);
  }

  throwIfAborted(): void {
    if (this.signal.aborted) throw new Error('The evaluation was aborted through its signal');
  }
}
