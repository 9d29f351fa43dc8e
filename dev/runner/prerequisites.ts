import getPort from 'get-port';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import which from 'which';

import { runAdminQuery } from './database';
import { POSTGRES_URL, REDIS_URL, SERVER_DIRECTORY } from './settings';

const MINIMUM_NODE_MAJOR_VERSION = 24;

/** A problem with the machine's set-up. Its message is one line that says what to do. */
export class PrerequisiteError extends Error {}

export async function checkPrerequisites(): Promise<void> {
  checkNodeVersion();
  checkServerPackages();
  await checkPostgres();
  await checkRedis();
}

export async function checkPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new PrerequisiteError(
        `Port ${port} (${name}) is in use. Stop that program or set TRENCHLINE_PORT_OFFSET.`,
      );
    }
  }
}

function checkNodeVersion() {
  if (parseInt(process.versions.node, 10) < MINIMUM_NODE_MAJOR_VERSION) {
    throw new PrerequisiteError(
      `Node ${MINIMUM_NODE_MAJOR_VERSION} or later is required; this is ${process.version}.`,
    );
  }
}

function checkServerPackages() {
  if (!which.sync('poetry', { nothrow: true })) {
    throw new PrerequisiteError('Poetry is not on PATH. Install Poetry 2 or later.');
  }
  const result = spawnSync('poetry', ['run', 'trenchline', '--help'], { cwd: SERVER_DIRECTORY });
  if (result.status !== 0) {
    throw new PrerequisiteError('The server’s packages are missing. Run: poetry -C server install');
  }
}

async function checkPostgres() {
  try {
    await runAdminQuery('SELECT 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new PrerequisiteError(
      `Cannot use PostgreSQL at ${new URL(POSTGRES_URL).host} (${message || code}). Start it or set DATABASE_URL.`,
    );
  }
}

async function checkRedis() {
  const { hostname, port, host } = new URL(REDIS_URL);
  const socket = net.connect(Number(port || 6379), hostname);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(5000) });
  } catch {
    throw new PrerequisiteError(`Cannot reach Redis at ${host}. Start it or set REDIS_URL.`);
  } finally {
    socket.destroy();
  }
}
