import type { Store } from '@/db/store';
import type { HeadlessDevice } from '@/device/types';

import type { Authorize } from './api/client';
import type { Client } from './api/generated/client';
import type { FileStore } from './files/fileStore';
import type { NetworkState } from './networkState';

/** What the background services of one user share. */
export interface UserContext {
  userId: string;
  device: HeadlessDevice;
  network: NetworkState;
  store: Store;
  fileStore: FileStore;
  /** Sends requests only while this user is signed in. */
  client: Client;
  authorize: Authorize;
}
