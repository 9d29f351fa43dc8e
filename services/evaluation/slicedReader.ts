import type { Database } from '@/db/types';

const SLICE_BUDGET_MS = 12;
const BATCH_SIZE = 100;

/** Runs the many synchronous reads of one evaluation without blocking the UI. */
export class SlicedReader {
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

  /** Passes `ids` to `query` a hundred at a time. */
  async runInBatches(ids: string[], query: (db: Database, ids: string[]) => void): Promise<void> {
    for (let start = 0; start < ids.length; start += BATCH_SIZE) {
      await this.runQuery((db) => query(db, ids.slice(start, start + BATCH_SIZE)));
    }
  }

  throwIfAborted(): void {
    if (this.signal.aborted) throw new Error('The evaluation was aborted through its signal');
  }
}
