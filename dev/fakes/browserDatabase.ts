import { Asset } from 'expo-asset';
import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseAdapter } from '@/device/database/types';

import { previewStore } from './previewStore';
import { createSqlJsConnection, enableForeignKeys } from './sqlJsConnection';

const READ_QUERY_PATTERN = /^\s*select\b/i;

const store = createStore('trenchline-databases', 'databases');
let saveQueue = Promise.resolve();

export function flushDatabases(): Promise<void> {
  return saveQueue;
}

function throwIfUnreadable(query: string): void {
  const { unreadableTable } = previewStore.getState();
  if (unreadableTable && query.includes(`from "${unreadableTable}"`)) {
    throw new Error(`Simulated read failure of table=${unreadableTable}`);
  }
}

/** sql.js runs in memory, so the whole database is copied to IndexedDB after each write. */
export const browserDatabase: DatabaseAdapter = {
  async open(name) {
    const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
    await flushDatabases();
    const client = new Database(await get<Uint8Array>(name, store));
    let isSaveQueued = false;

    async function saveDatabase(): Promise<void> {
      isSaveQueued = false;
      const bytes = client.export();
      // export() reopens the database, which resets its pragmas.
      enableForeignKeys(client);
      await set(name, bytes, store);
    }

    function queueSave(query: string): void {
      if (isSaveQueued || READ_QUERY_PATTERN.test(query)) return;
      isSaveQueued = true;
      saveQueue = saveQueue.then(saveDatabase).catch(console.error);
    }

    return createSqlJsConnection(client, {
      logger: {
        logQuery(query) {
          throwIfUnreadable(query);
          queueSave(query);
        },
      },
      async close() {
        await flushDatabases();
        client.close();
      },
    });
  },
};
