import os from 'node:os';
import { Client, escapeIdentifier } from 'pg';

import { POSTGRES_URL } from './settings';

export function createDatabaseClient(databaseUrl: string): Client {
  const url = new URL(databaseUrl);
  // libpq defaults to the operating system's user; node-postgres needs $USER for that.
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  return new Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
}

export async function runAdminQuery(text: string, values: string[] = []): Promise<unknown[]> {
  const client = createDatabaseClient(POSTGRES_URL);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const rows = await runAdminQuery('SELECT 1 FROM pg_database WHERE datname = $1', [databaseName]);
  return rows.length > 0;
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  if (!(await hasDatabase(databaseName))) {
    await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
  const url = new URL(POSTGRES_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
