import { join } from 'node:path';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { DatabaseAdapter } from '@/device/database/types';

type ExpoClient = Parameters<typeof drizzle>[0];

/**
 * Native SQLite files in `directory`, behind the phone's Drizzle driver and with its durability.
 * Unlike sql.js, it runs under `node --jitless`, which has no WebAssembly.
 */
export function createNativeDatabase(
  directory: string,
  beforeStatement: () => void = () => {},
): DatabaseAdapter & { closeAll(): void } {
  const clients: DatabaseSync[] = [];

  function execute(
    client: DatabaseSync,
    source: string,
    parameters: SQLInputValue[],
    returnsArrays: boolean,
  ) {
    beforeStatement();
    const statement = client.prepare(source);
    statement.setReturnArrays(returnsArrays);
    const rows = statement.all(...parameters);
    return { getAllSync: () => rows, getFirstSync: () => rows[0] };
  }

  return {
    async open(name) {
      const client = new DatabaseSync(join(directory, name));
      clients.push(client);
      client.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
      // expo-sqlite is compiled with SQLITE_TEMP_STORE=2, which makes this its default.
      client.exec('PRAGMA temp_store = MEMORY;');
      const prepareSync = (source: string) => ({
        executeSync: (parameters: SQLInputValue[]) => execute(client, source, parameters, false),
        executeForRawResultSync: (parameters: SQLInputValue[]) =>
          execute(client, source, parameters, true),
      });
      const db = drizzle({ prepareSync } as unknown as ExpoClient);
      return { db, migrate: (bundle) => migrate(db, bundle), close: async () => client.close() };
    },
    /** An open transaction is rolled back, as when the process dies. */
    closeAll: () => clients.splice(0).forEach((client) => client.isOpen && client.close()),
  };
}
