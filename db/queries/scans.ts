import { and, asc, eq, ne } from 'drizzle-orm';

import { documents, features, measurements, scans } from '@/db/schema';
import type { Database } from '@/db/types';

import { getLinkTargets, type Link } from './links';
import { documentSyncState } from './syncState';

/** `documents` holds the model, or the photos of a series in order, starting with the cover. */
export function getScanDetails(db: Database, projectId: string, scanId: string) {
  const cover = db
    .select({ scan: scans, document: documents, syncState: documentSyncState })
    .from(scans)
    .innerJoin(documents, eq(documents.id, scans.documentId))
    .where(and(eq(scans.id, scanId), eq(scans.projectId, projectId)))
    .get();
  if (!cover) return null;

  const otherPhotos = db
    .select({ document: documents, syncState: documentSyncState })
    .from(documents)
    .where(and(eq(documents.scanId, scanId), ne(documents.id, cover.document.id)))
    .orderBy(asc(documents.sortOrder))
    .all();
  const files = [cover, ...otherPhotos];
  const syncStates = files.map((file) => file.syncState);
  const isUniform = syncStates.every((state) => state === cover.syncState);
  const mixedState = syncStates.includes('failed') ? 'failed' : 'uploading';
  return {
    scan: cover.scan,
    cover: cover.document,
    documents: files.map((file) => file.document),
    syncState: isUniform ? cover.syncState : mixedState,
  };
}

export type ScanDetails = NonNullable<ReturnType<typeof getScanDetails>>;

export function listMeasurements(db: Database, scanId: string) {
  return db
    .select()
    .from(measurements)
    .where(eq(measurements.scanId, scanId))
    .orderBy(asc(measurements.createdAt))
    .all();
}

/** What a new scan is named after: the linked feature, or else the linked task. */
export function getScanSubject(db: Database, link: Link) {
  const { task, feature } = getLinkTargets(db, link);
  if (!feature) return task && { name: task.title, geometry: null };
  const row = db
    .select({ geometry: features.geometry })
    .from(features)
    .where(eq(features.id, feature.id))
    .get();
  return { name: feature.name, geometry: row?.geometry ?? null };
}
