import { createHash } from 'node:crypto';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

/** Names the PostgreSQL server. Development and tests create databases of their own on it. */
export const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgresql://localhost/postgres';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

/** Rows refer to files under .data/, so each checkout needs databases of its own. */
export function getDatabaseName(environmentName: string): string {
  const checkoutHash = createHash('sha256').update(ROOT_DIRECTORY).digest('hex').slice(0, 8);
  return `trenchline_${environmentName}_${checkoutHash}`;
}

const portOffset = Number(process.env.TRENCHLINE_PORT_OFFSET ?? 0);

export const DEVELOPMENT_PORTS = {
  api: 8000 + portOffset,
  smtp: 8025 + portOffset,
  metro: 8081 + portOffset,
  preview: 8082 + portOffset,
  tools: 8083 + portOffset,
};
