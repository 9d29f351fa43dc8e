import { KeyValues } from '@/db/keyValues';
import type { Store } from '@/db/store';
import type { HeadlessDevice } from '@/device/types';

import { createApiClient, type Authorize, type Transport } from './api/client';
import type { CurrentUser } from './auth/session';
import type { UserContext } from './context';
import { DownloadService } from './downloads/downloadService';
import { FileStore } from './files/fileStore';
import { removeAbandonedFiles } from './files/orphans';
import { LiveConnection } from './live/liveConnection';
import type { NetworkState } from './networkState';
import { deleteDiscardedRows } from './sync/discardedRows';
import { SyncEngine } from './sync/syncEngine';
import { SyncService } from './sync/syncService';
import { OfflineAreas } from './tiles/offlineAreas';
import { UploadQueue } from './uploads/uploadQueue';
import { Writer } from './writes/writer';

interface UserServicesOptions {
  device: HeadlessDevice;
  transport: Transport;
  network: NetworkState;
  store: Store;
  user: CurrentUser;
  authorize: Authorize;
  refreshUser(): Promise<void>;
}

/** Everything that works on one user's database and files. */
export function createUserServices(options: UserServicesOptions) {
  const { device, transport, network, store, user, authorize, refreshUser } = options;
  const fileStore = new FileStore(device, user.id);
  const client = createApiClient(device.config.apiUrl, transport, authorize);
  const context: UserContext = {
    userId: user.id,
    device,
    network,
    store,
    fileStore,
    client,
    authorize,
  };

  const requestSync = (): void => void engine.worker.request();
  const uploads = new UploadQueue(context, requestSync);
  const downloads = new DownloadService(context);
  const live = new LiveConnection(context, transport, requestSync);
  const engine: SyncEngine = new SyncEngine(context, {
    onPush: () => void uploads.worker.request(),
    onProjectPull: (projectId) => deleteDiscardedRows(context, writer, projectId),
    onPull: () => void downloads.worker.request(),
    refreshUser,
  });
  const writer = new Writer({ store, ids: device.ids, user, onWrite: requestSync });
  const drafts = new KeyValues(store);
  const offlineAreas = new OfflineAreas(device, drafts, fileStore);
  const backgroundServices = [engine.worker, uploads.worker, downloads.worker, live];

  removeAbandonedFiles(context).catch(device.crashReporter.captureError);
  network.subscribe(() => {
    void engine.requestFullSync();
    live.reconnect();
  });
  device.appState.subscribe((isActive) => {
    if (isActive) void engine.requestFullSync();
    live.reconnect();
  });

  return {
    userId: user.id,
    db: store.db,
    store,
    writer,
    drafts,
    fileStore,
    sync: new SyncService(context, engine, uploads, writer),
    uploads,
    downloads,
    offlineAreas,
    start: () => backgroundServices.forEach((service) => service.start()),
    async stop() {
      await Promise.all([...backgroundServices, offlineAreas].map((service) => service.stop()));
    },
  };
}

export type UserServices = ReturnType<typeof createUserServices>;
