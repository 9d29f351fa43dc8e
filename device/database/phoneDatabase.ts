import { drizzle } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import {
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import { DiskFullError } from '../files/errors';
import type { DatabaseAdapter } from './types';

// With synchronous = NORMAL, a commit in WAL mode can be lost when the battery dies.
const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

type Execute = (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>;

function executeAndFinalize(statement: SQLiteStatement, execute: Execute) {
  try {
    const result = execute(statement);
    const rows = result.getAllSync();
    const { changes, lastInsertRowId } = result;
    return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * Drizzle's driver never finalizes the statements it prepares, and expo-sqlite keeps each one
 * until the connection closes. This client has the one method that the driver calls, and
 * finalizes the native statement after each execution.
 */
function createFinalizingClient(client: SQLiteDatabase): SQLiteDatabase {
  function executeOnce(source: string, execute: Execute) {
    // On a full disk SQLite rolls back by itself; a failing second rollback would hide the cause.
    if (source === 'rollback' && !client.isInTransactionSync()) return {};
    try {
      return executeAndFinalize(client.prepareSync(source), execute);
    } catch (cause) {
      const isDiskFull = String(cause).includes(SQLITE_FULL_MESSAGE);
      throw isDiskFull ? new DiskFullError(client.databasePath, { cause }) : cause;
    }
  }

  const prepareSync = (source: string) => ({
    executeSync: (parameters: SQLiteBindParams) =>
      executeOnce(source, (statement) => statement.executeSync(parameters)),
    executeForRawResultSync: (parameters: SQLiteBindParams) =>
      executeOnce(source, (statement) => statement.executeForRawResultSync(parameters)),
  });
  return { prepareSync } as unknown as SQLiteDatabase;
}

export const phoneDatabase: DatabaseAdapter = {
  async open(name) {
    const client = await openDatabaseAsync(name);
    await client.execAsync(CONNECTION_PRAGMAS);
    const db = drizzle(createFinalizingClient(client));
    return { db, migrate: (bundle) => migrate(db, bundle), close: () => client.closeAsync() };
  },
};
