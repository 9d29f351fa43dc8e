import type { Logger } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import type { Database } from 'sql.js';

import type { DatabaseConnection } from '@/device/database/types';

export function enableForeignKeys(client: Database): void {
  client.run('PRAGMA foreign_keys = ON');
}

export function createSqlJsConnection(
  client: Database,
  options: { logger?: Logger; close(): Promise<void> },
): DatabaseConnection {
  enableForeignKeys(client);
  const db = drizzle(client, { logger: options.logger });
  return {
    db,
    // The phone's migrator needs only Drizzle's synchronous dialect, which both drivers share.
    migrate: (bundle) => migrate(db as unknown as Parameters<typeof migrate>[0], bundle),
    close: options.close,
  };
}
