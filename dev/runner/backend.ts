import getPort from 'get-port';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { startMailbox } from '../tools/mailbox';
import { startToolsServer } from '../tools/toolsServer';
import { TOWN_ATTRIBUTION, TOWN_MAX_ZOOM } from '../town/renderTilePng';
import { dropDatabase, ensureDatabase } from './database';
import { checkPrerequisites } from './prerequisites';
import { type RunningProcess, startProcess, waitUntilServing } from './processes';
import { DATA_DIRECTORY, getDatabaseName, REDIS_URL, SERVER_DIRECTORY } from './settings';

/** What a client of a running backend needs. It is plain JSON, so it can cross processes. */
export interface BackendAddress {
  apiUrl: string;
  toolsUrl: string;
  serverEnvironment: Record<string, string>;
}

export interface Backend extends BackendAddress {
  processes: RunningProcess[];
  stop: () => Promise<void>;
}

interface BackendOptions {
  /** Names the database, the Redis key prefix and the directory under .data/. */
  name: string;
  /** The interface to listen on. */
  bindAddress: string;
  /** The host name in mail links and tile URLs. */
  publicHost: string;
  ports: { api: number; smtp: number; tools: number };
  corsOrigins: string[];
  writeLog: (line: string) => void;
  environmentOverrides?: Record<string, string>;
}

/** Runs a command in the server's virtual environment and returns its standard output. */
export async function runServerCommand(
  serverEnvironment: Record<string, string>,
  args: string[],
  input = '',
): Promise<string> {
  const execution = promisify(execFile)('poetry', ['run', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...serverEnvironment },
  });
  execution.child.stdin?.end(input);
  return (await execution).stdout;
}

/** The key is kept on disk so that sessions survive a restart. */
function loadSecretKey(dataDirectory: string): string {
  const keyPath = path.join(dataDirectory, 'secret-key');
  if (!fs.existsSync(keyPath)) {
    fs.writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(keyPath, 'utf8');
}

/** Migrates the database and starts the API, the worker, the SMTP fake and the tools server. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { name, bindAddress, publicHost, ports, corsOrigins, writeLog } = options;
  const dataDirectory = path.join(DATA_DIRECTORY, name);
  const filesDirectory = path.join(dataDirectory, 'files');
  fs.mkdirSync(filesDirectory, { recursive: true });

  const serverEnvironment = {
    DATABASE_URL: await ensureDatabase(getDatabaseName(name)),
    REDIS_URL,
    REDIS_KEY_PREFIX: getDatabaseName(name),
    SECRET_KEY: loadSecretKey(dataDirectory),
    FILES_DIRECTORY: filesDirectory,
    PUBLIC_URL: `http://${publicHost}:${ports.api}`,
    CORS_ORIGINS: corsOrigins.join(','),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'Trenchline <noreply@trenchline.example>',
    TILE_URL_TEMPLATE: `http://${publicHost}:${ports.tools}/tiles/{z}/{x}/{y}.png`,
    TILE_ATTRIBUTION: TOWN_ATTRIBUTION,
    TILE_MAX_ZOOM: String(TOWN_MAX_ZOOM),
    ...options.environmentOverrides,
  };
  await runServerCommand(serverEnvironment, ['alembic', 'upgrade', 'head']);

  const mailbox = await startMailbox(ports.smtp, writeLog);
  const toolsServer = await startToolsServer(bindAddress, ports.tools, mailbox);

  const startServerProcess = (processName: string, args: string[]) =>
    startProcess({
      name: processName,
      command: 'poetry',
      args: ['run', ...args],
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...serverEnvironment },
      writeLog,
    });
  const api = startServerProcess('api', [
    'uvicorn',
    'trenchline.main:app',
    `--host=${bindAddress}`,
    `--port=${ports.api}`,
    '--no-access-log',
  ]);
  const worker = startServerProcess('worker', [
    'celery',
    '--app=trenchline.worker',
    '--quiet',
    'worker',
    '--concurrency=2',
    '--beat',
    `--schedule=${path.join(dataDirectory, 'beat-schedule')}`,
  ]);
  const apiUrl = `http://127.0.0.1:${ports.api}`;
  await waitUntilServing(api, `${apiUrl}/health`);

  return {
    apiUrl,
    toolsUrl: `http://127.0.0.1:${ports.tools}`,
    serverEnvironment,
    processes: [api, worker],
    async stop() {
      await Promise.all([api.stop(), worker.stop()]);
      mailbox.close();
      toolsServer.close();
    },
  };
}

export async function deleteBackendData(name: string): Promise<void> {
  await dropDatabase(getDatabaseName(name));
  fs.rmSync(path.join(DATA_DIRECTORY, name), { recursive: true, force: true });
}

/** Starts a backend on free loopback ports and an empty database, which `stop` drops. */
export async function startTestBackend(
  options: Partial<Pick<BackendOptions, 'corsOrigins' | 'environmentOverrides'>> = {},
): Promise<Backend> {
  await checkPrerequisites();
  const name = `test_${randomBytes(4).toString('hex')}`;
  const logPath = path.join(DATA_DIRECTORY, 'test-server.log');
  fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
  fs.writeFileSync(logPath, '');

  const backend = await startBackend({
    name,
    bindAddress: '127.0.0.1',
    publicHost: '127.0.0.1',
    ports: { api: await getPort(), smtp: await getPort(), tools: await getPort() },
    corsOrigins: [],
    writeLog: (line) => fs.appendFileSync(logPath, `${line}\n`),
    ...options,
  });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await deleteBackendData(name);
    },
  };
}
