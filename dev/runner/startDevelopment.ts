import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import accounts from '../accounts.json';
import { loadDemo } from '../demo/loadDemo';
import { deleteBackendData, startBackend } from './backend';
import { hasDatabase } from './database';
import { checkPortsAreFree, checkPrerequisites, PrerequisiteError } from './prerequisites';
import { startProcess, waitUntilServing } from './processes';
import {
  DATA_DIRECTORY,
  DEVELOPMENT_PORTS as PORTS,
  getDatabaseName,
  ROOT_DIRECTORY,
} from './settings';

const ENVIRONMENT_NAME = 'dev';
const DEMO_MARKER_PATH = path.join(DATA_DIRECTORY, ENVIRONMENT_NAME, 'demo-loaded');

/** The address at which a phone on the same network reaches this computer. */
function getPublicHost(): string {
  const networkAddress = Object.values(os.networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.TRENCHLINE_DEV_HOST ?? networkAddress?.address ?? '127.0.0.1';
}

function startExpo(
  name: string,
  projectRoot: string,
  args: string[],
  environment: Record<string, string>,
) {
  return startProcess({
    name,
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), 'start', ...args],
    cwd: projectRoot,
    // Offline mode skips Expo's account and version look-ups, which the app does not need.
    env: { ...process.env, BROWSER: 'none', EXPO_OFFLINE: '1', ...environment },
    writeLog: console.log,
  });
}

function printAddresses(publicHost: string) {
  const logins = accounts.map(
    ({ role, email, password }) => `  ${role.padEnd(12)} ${email}  ${password}`,
  );
  console.log(`
Trenchline is running. Ctrl-C stops it.

  Preview      http://localhost:${PORTS.preview}
  API          http://localhost:${PORTS.api}  (reference at /docs)
  Phone        http://${publicHost}:${PORTS.metro}  (open it in the development build)

${logins.join('\n')}
`);
}

async function startDevelopment() {
  await checkPrerequisites();
  await checkPortsAreFree(PORTS);
  // Exiting runs the handlers that kill each child's process group.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }

  const hasDemo =
    fs.existsSync(DEMO_MARKER_PATH) && (await hasDatabase(getDatabaseName(ENVIRONMENT_NAME)));
  if (!hasDemo) {
    // An interrupted first start may have left part of the demo behind.
    await deleteBackendData(ENVIRONMENT_NAME);
  }

  const publicHost = getPublicHost();
  const backend = await startBackend({
    name: ENVIRONMENT_NAME,
    bindAddress: publicHost === '127.0.0.1' ? publicHost : '0.0.0.0',
    publicHost,
    ports: PORTS,
    corsOrigins: [`http://localhost:${PORTS.preview}`, `http://127.0.0.1:${PORTS.preview}`],
    writeLog: console.log,
  });
  const metro = startExpo('phone', ROOT_DIRECTORY, ['--dev-client', `--port=${PORTS.metro}`], {
    EXPO_PUBLIC_API_URL: `http://${publicHost}:${PORTS.api}`,
  });
  const preview = startExpo(
    'preview',
    path.join(ROOT_DIRECTORY, 'dev'),
    ['--web', `--port=${PORTS.preview}`],
    {
      EXPO_PUBLIC_API_URL: backend.apiUrl,
      EXPO_PUBLIC_DEV_TOOLS_URL: backend.toolsUrl,
    },
  );
  if (!hasDemo) {
    console.log('Loading the demo projects…');
    await loadDemo(backend);
    fs.writeFileSync(DEMO_MARKER_PATH, '');
  }
  await waitUntilServing(metro, `http://localhost:${PORTS.metro}/status`);
  await waitUntilServing(preview, `http://localhost:${PORTS.preview}/status`);
  printAddresses(publicHost);

  const exitedName = await Promise.race(
    [...backend.processes, metro, preview].map(({ name, exited }) => exited.then(() => name)),
  );
  throw new Error(`Process "${exitedName}" exited; its output is above.`);
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exit(1);
});
