import type { Database, TableName } from './types';

type ChangeListener = (tables: ReadonlySet<TableName>) => void;

/** One user's database, with nestable transactions and change notifications by table. */
export class Store {
  private readonly listeners = new Set<ChangeListener>();
  private changedTables = new Set<TableName>();
  private isInTransaction = false;

  constructor(readonly db: Database) {}

  /** Runs `operation` atomically. A nested call joins the outer transaction. */
  transaction<Result>(operation: () => Result): Result {
    if (this.isInTransaction) return operation();
    this.isInTransaction = true;
    try {
      return this.db.transaction(operation);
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

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private notifyListeners(): void {
    if (this.changedTables.size === 0) return;
    const tables = this.changedTables;
    this.changedTables = new Set();
    this.listeners.forEach((listener) => listener(tables));
  }
}
