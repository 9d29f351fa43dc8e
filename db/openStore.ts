import type { DatabaseAdapter } from '@/device/database/types';

import migrations from './migrations/migrations';
import { Store } from './store';

/** Each user has a database of their own, so the next user of a phone sees and sends none of it. */
export async function openStore(database: DatabaseAdapter, userId: string): Promise<Store> {
  const connection = await database.open(`user-${userId}.db`);
  await connection.migrate(migrations);
  return new Store(connection.db);
}
