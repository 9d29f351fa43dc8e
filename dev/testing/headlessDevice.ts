import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import initSqlJs, { type Database } from 'sql.js';
import { createStore } from 'zustand/vanilla';

import { createFetchTransfer } from '@/dev/fakes/fetchTransfer';
import { createSqlJsConnection } from '@/dev/fakes/sqlJsConnection';
import type { DatabaseAdapter } from '@/device/database/types';
import type { NetworkType } from '@/device/network/types';
import type { KeyValueStore } from '@/device/storage/types';
import type { HeadlessDevice } from '@/device/types';

import { createNodeFiles } from './nodeFiles';

export interface HeadlessControls {
  setNetwork(network: NetworkType): void;
  setAppActive(isAppActive: boolean): void;
  setDiskFull(isDiskFull: boolean): void;
  runBackgroundTask(): Promise<void>;
  capturedErrors: unknown[];
  /** Frees the databases and deletes the temporary directory. */
  dispose(): void;
}

export type HeadlessTestDevice = HeadlessDevice & { controls: HeadlessControls };

export interface HeadlessDeviceOptions {
  apiUrl?: string;
  languageTag?: string;
  network?: NetworkType;
}

function createMemoryStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A database outlives its connection, so new services on one device simulate an app restart. */
function createMemoryDatabases(clients: Map<string, Database>): DatabaseAdapter {
  return {
    async open(name) {
      const { Database } = await initSqlJs();
      const client = clients.get(name) ?? new Database();
      clients.set(name, client);
      return createSqlJsConnection(client, { close: async () => {} });
    },
  };
}

/** A device for Jest and plain Node: real SQLite, real files in a temporary directory. */
export function createHeadlessDevice(options: HeadlessDeviceOptions = {}): HeadlessTestDevice {
  const { apiUrl = 'http://api.test', languageTag = 'en-GB', network = 'wifi' } = options;
  const rootDirectory = mkdtempSync(join(tmpdir(), 'trenchline-device-'));
  const state = createStore(() => ({ network, isAppActive: true, isDiskFull: false }));
  const files = createNodeFiles(rootDirectory, () => state.getState().isDiskFull);
  const databaseClients = new Map<string, Database>();
  const capturedErrors: unknown[] = [];
  let backgroundTask: (() => Promise<void>) | undefined;

  return {
    config: { apiUrl, appVersion: '1.0.0' },
    database: createMemoryDatabases(databaseClients),
    secureStore: createMemoryStore(),
    settings: createMemoryStore(),
    network: {
      getType: async () => state.getState().network,
      subscribe: (listener) =>
        state.subscribe((next, previous) => {
          if (next.network !== previous.network) listener(next.network);
        }),
    },
    appState: {
      isActive: () => state.getState().isAppActive,
      subscribe: (listener) =>
        state.subscribe((next, previous) => {
          if (next.isAppActive !== previous.isAppActive) listener(next.isAppActive);
        }),
    },
    ids: { createUuid: () => randomUUID() },
    locale: { getLanguageTags: () => [languageTag], getTimeZone: () => 'Europe/Berlin' },
    files,
    transfer: createFetchTransfer(files),
    imageResizer: {
      resizeImage: async (uri, { maxEdge }) => ({ uri, width: maxEdge, height: maxEdge }),
    },
    // Stores the HTML itself, so that a test can read what would be printed.
    printer: { printToPdf: (html, path) => files.writeText(path, html) },
    backgroundTask: {
      defineTask(task) {
        backgroundTask = task;
      },
    },
    crashReporter: { captureError: (error) => void capturedErrors.push(error) },
    controls: {
      setNetwork: (network) => state.setState({ network }),
      setAppActive: (isAppActive) => state.setState({ isAppActive }),
      setDiskFull: (isDiskFull) => state.setState({ isDiskFull }),
      async runBackgroundTask() {
        if (!backgroundTask) throw new Error('backgroundTask.defineTask was never called');
        await backgroundTask();
      },
      capturedErrors,
      dispose() {
        databaseClients.forEach((client) => client.close());
        rmSync(rootDirectory, { recursive: true, force: true });
      },
    },
  };
}
