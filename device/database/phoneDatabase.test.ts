import { sql } from 'drizzle-orm';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { phoneDatabase } from './phoneDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Inserts fail as they do on a full disk, after which SQLite has already rolled back. */
function mockNativeDatabase() {
  const finalizeSync = jest.fn();
  const client = {
    databasePath: 'user.db',
    execAsync: jest.fn(),
    isInTransactionSync: () => false,
    prepareSync: (source: string) => ({
      finalizeSync,
      executeSync() {
        if (source.startsWith('insert')) throw new Error('Error code 13: database or disk is full');
        if (source === 'rollback') throw new Error('cannot rollback - no transaction is active');
        return { changes: 0, lastInsertRowId: 0, getAllSync: () => [{ value: 1 }] };
      },
    }),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(client as unknown as SQLiteDatabase);
  return { client, finalizeSync };
}

it('opens the database with WAL and durable commits', async () => {
  const { client } = mockNativeDatabase();

  await phoneDatabase.open('user.db');

  expect(client.execAsync).toHaveBeenCalledWith(
    expect.stringMatching(/journal_mode = WAL.*synchronous = FULL/),
  );
});

it('finalizes a statement after reading its rows', async () => {
  const { finalizeSync } = mockNativeDatabase();
  const { db } = await phoneDatabase.open('user.db');

  const rows = db.all(sql`select 1 as value`);

  expect(rows).toEqual([{ value: 1 }]);
  expect(finalizeSync).toHaveBeenCalledTimes(1);
});

it('reports a full disk as the cause of a failed transaction', async () => {
  mockNativeDatabase();
  const { db } = await phoneDatabase.open('user.db');

  const insertRow = () => db.transaction(() => db.all(sql`insert into reports values (1)`));

  expect(insertRow).toThrow(expect.objectContaining({ code: 'disk_full' }));
});
