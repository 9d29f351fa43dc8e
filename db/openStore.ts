import { sql } from 'drizzle-orm';

import type { DatabaseAdapter } from '@/device/database/types';

import migrations from './migrations/migrations';
import { Store } from './store';

/** Each user has a database of their own, so the next user of a phone sees and sends none of it. */
export async function openStore(database: DatabaseAdapter, userId: string): Promise<Store> {
  const connection = await database.open(`user-${userId}.db`);
  // 16 MB instead of 2 MB, so that a first sync does not keep re-reading its index pages.
  connection.db.run(sql`pragma cache_size = -16000`);
  await connection.migrate(migrations);
  return new Store(connection.db);
}
