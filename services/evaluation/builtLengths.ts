import { listRouteIds, matchUncached } from '@/db/queries/routeCaches';
import {
  cacheRouteLengths,
  getCachedPackageBuiltLengths,
  getCachedPackageRouteLengths,
  listCachedBuiltLengths,
} from '@/db/queries/routeLengths';
import { plannedLengths } from '@/db/schema';

import type { CacheRefresh, SlicedReader } from './slicedReader';

const ROUTE_BATCH_SIZE = 150;

function createLengthRefresh(projectId: string): CacheRefresh {
  return {
    listStaleIds: (db) => listRouteIds(db, projectId, matchUncached(db, plannedLengths)),
    update: (db, ids) => cacheRouteLengths(db, projectId, ids),
    batchSize: ROUTE_BATCH_SIZE,
  };
}

/** Recomputes the cached lengths of the routes that have changed. */
export async function refreshRouteLengths(reader: SlicedReader, projectId: string): Promise<void> {
  const { listStaleIds, update, batchSize } = createLengthRefresh(projectId);
  await reader.updateInBatches(await reader.runQuery(listStaleIds), update, batchSize);
}

/** By package id, the length of the routes that its tasks are linked to. Also refreshes the cache. */
export function loadPackageRouteLengths(reader: SlicedReader, projectId: string) {
  return reader.queryCache(createLengthRefresh(projectId), (db) =>
    getCachedPackageRouteLengths(db, projectId),
  );
}

/** The sum of the routes' built lengths. It depends on `LENGTH_TABLES`. */
export async function loadBuiltLength(reader: SlicedReader, projectId: string): Promise<number> {
  await refreshRouteLengths(reader, projectId);
  return reader.runQuery((db) => listCachedBuiltLengths(db, projectId, [undefined])[0]!);
}

/** By package id; packages without a built length are absent. It depends on `LENGTH_TABLES`. */
export async function loadPackageBuiltLengths(reader: SlicedReader, projectId: string) {
  await refreshRouteLengths(reader, projectId);
  return reader.runQuery((db) => getCachedPackageBuiltLengths(db, projectId));
}
