import express from 'express';
import getPort from 'get-port';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { startTestBackend } from '@/dev/runner/backend';
import { ROOT_DIRECTORY } from '@/dev/runner/settings';

import { publishEnvironment } from './environment';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');

async function exportPreview() {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--no-minify', '--platform', 'web'],
    { cwd: path.dirname(EXPORT_DIRECTORY), env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
}

function servePreview(port: number) {
  return express()
    .use(express.static(EXPORT_DIRECTORY, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(port, '127.0.0.1');
}

/** Starts the real server on an empty database and serves an export of the dev entry point. */
export default async function startEnvironment() {
  const previewPort = await getPort();
  const previewUrl = `http://localhost:${previewPort}`;
  if (!process.env.TRENCHLINE_SKIP_EXPORT) {
    await exportPreview();
  }
  const { apiUrl, toolsUrl, serverEnvironment, stop } = await startTestBackend({
    corsOrigins: [previewUrl],
  });
  const previewServer = servePreview(previewPort);
  publishEnvironment({ apiUrl, toolsUrl, serverEnvironment, previewUrl });

  return async () => {
    previewServer.close();
    await stop();
  };
}
