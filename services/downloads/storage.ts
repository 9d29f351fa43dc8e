import { listProjectStates } from '@/db/projectStates';
import { deleteCachedFileRows, sumLocalFileBytes } from '@/db/queries/localFiles';

import type { UserContext } from '../context';

export interface StorageUsage {
  unsentBytes: number;
  pinnedBytes: number;
  /** What `clearCache` frees. */
  cacheBytes: number;
}

function listCacheDirectories({ store, fileStore }: UserContext): string[] {
  return listProjectStates(store.db).map(({ projectId }) => fileStore.getCacheDirectory(projectId));
}

export async function getStorageUsage(context: UserContext): Promise<StorageUsage> {
  const { unsent, pinned, cache } = sumLocalFileBytes(context.store.db);
  const listings = await Promise.all(
    listCacheDirectories(context).map((path) => context.device.files.listDirectory(path)),
  );
  const cacheBytes = listings.flat().reduce((total, entry) => total + entry.sizeBytes, cache);
  return { unsentBytes: unsent, pinnedBytes: pinned, cacheBytes };
}

/** Removes only what can be downloaded again: never an unsent or a pinned file. */
export async function clearCache(context: UserContext): Promise<void> {
  const { store, device, fileStore } = context;
  const paths = [
    ...deleteCachedFileRows(store.db),
    ...listCacheDirectories(context),
    fileStore.getUnsentArchivePath(),
  ];
  try {
    for (const path of paths) await device.files.remove(path);
  } finally {
    store.markChanged('localFiles');
  }
}
