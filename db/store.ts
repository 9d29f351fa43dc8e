import { sql } from 'drizzle-orm';

import { DiskFullError } from '@/device/files/errors';
import type { EntityName } from '@/domain/entities';

import type { Database, TableName } from './types';

type ChangeListener = (tables: ReadonlySet<TableName>) => void;

/** The drivers pass on SQLITE_FULL only as its message, which Drizzle may wrap. */
function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.message.includes('database or disk is full') || isStorageFull(error.cause);
}

/** One user's database, with nestable transactions and change notifications by table. */
export class Store {
  /** The id of each feature written or deleted since opening, so the map rereads only those. */
  readonly featureChangeLog: string[] = [];
  private readonly listeners = new Set<ChangeListener>();
  private changedTables = new Set<TableName>();
  private isInTransaction = false;

  constructor(readonly db: Database) {}

  /** Runs `operation` atomically. A nested call joins the outer transaction. */
  transaction<Result>(operation: () => Result): Result {
    if (this.isInTransaction) return operation();
    this.isInTransaction = true;
    try {
      this.db.run(sql`begin`);
      const result = operation();
      this.db.run(sql`commit`);
      return result;
    } catch (error) {
      this.rollBack();
      throw isStorageFull(error) ? new DiskFullError('the database') : error;
    } finally {
      this.isInTransaction = false;
      this.notifyListeners();
    }
  }

  /** Notifies the listeners: at once, or at the end of the current transaction. */
  markChanged(...tables: TableName[]): void {
    tables.forEach((table) => this.changedTables.add(table));
    if (!this.isInTransaction) this.notifyListeners();
  }

  logRowChanges(entity: EntityName, ids: string[]): void {
    if (entity === 'feature') ids.forEach((id) => this.featureChangeLog.push(id));
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private rollBack(): void {
    try {
      this.db.run(sql`rollback`);
    } catch {
      // SQLite has already rolled back, as it does on a full disk. Drizzle's own `transaction`
      // would throw this error in place of the original one.
    }
  }

  private notifyListeners(): void {
    if (this.changedTables.size === 0) return;
    const tables = this.changedTables;
    this.changedTables = new Set();
    this.listeners.forEach((listener) => listener(tables));
  }
}
