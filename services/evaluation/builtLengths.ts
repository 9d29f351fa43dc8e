import { listRouteIds, matchUncached } from '@/db/queries/routeCaches';
import {
  cacheRouteLengths,
  getCachedPackageBuiltLengths,
  listCachedBuiltLengths,
} from '@/db/queries/routeLengths';
import { plannedLengths } from '@/db/schema';

import type { SlicedReader } from './slicedReader';

const ROUTE_BATCH_SIZE = 150;

/** Recomputes the cached lengths of the routes that have changed. */
export async function refreshRouteLengths(reader: SlicedReader, projectId: string): Promise<void> {
  const routeIds = await reader.runQuery((db) =>
    listRouteIds(db, projectId, matchUncached(db, plannedLengths)),
  );
  await reader.updateInBatches(
    routeIds,
    (db, ids) => cacheRouteLengths(db, projectId, ids),
    ROUTE_BATCH_SIZE,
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
