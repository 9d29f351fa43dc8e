import { createDatabaseClient } from '../runner/database';

/**
 * The server dates every row at its arrival. This moves the demo's tasks and features to the start
 * of their project, so that the figures of a past day include them.
 */
export async function backdatePlans(databaseUrl: string): Promise<void> {
  const client = createDatabaseClient(databaseUrl);
  await client.connect();
  try {
    for (const table of ['tasks', 'features']) {
      await client.query(`
        UPDATE ${table} SET created_at = projects.start_date FROM projects
        WHERE projects.id = ${table}.project_id AND projects.start_date < CURRENT_DATE`);
    }
  } finally {
    await client.end();
  }
}
