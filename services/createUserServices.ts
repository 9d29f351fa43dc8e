import { KeyValues } from '@/db/keyValues';
import type { Store } from '@/db/store';
import type { HeadlessDevice } from '@/device/types';

import type { CurrentUser } from './auth/session';
import { FileStore } from './files/fileStore';
import { Writer } from './writes/writer';

interface UserServicesOptions {
  device: HeadlessDevice;
  store: Store;
  user: CurrentUser;
}

/** Everything that works on one user's database and files. */
export function createUserServices({ device, store, user }: UserServicesOptions) {
  return {
    userId: user.id,
    db: store.db,
    store,
    writer: new Writer({ store, ids: device.ids, user, onWrite() {} }),
    drafts: new KeyValues(store),
    fileStore: new FileStore(device, user.id),
    start() {},
    stop() {},
  };
}

export type UserServices = ReturnType<typeof createUserServices>;
