import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A synchronous Drizzle database. The result of `run()` differs by driver; use `returning()`. */
export type SqliteDatabase = BaseSQLiteDatabase<'sync', unknown>;

/** The default export of drizzle-kit's `migrations.js`. */
export interface MigrationBundle {
  journal: { entries: { idx: number; when: number; tag: string; breakpoints: boolean }[] };
  migrations: Record<string, string>;
}

export interface DatabaseConnection {
  db: SqliteDatabase;
  migrate(bundle: MigrationBundle): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseAdapter {
  /** Opens or creates the database `name`, with foreign keys on and durable commits. */
  open(name: string): Promise<DatabaseConnection>;
}
