import { and, count, desc, eq, inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';

import type { Folder } from '@/domain/entities';

import { documents, scans } from '../schema';
import type { Database, Document } from '../types';
import { matchLinked } from './features';
import { documentSyncState } from './syncState';

const RECENT_COUNT = 8;

/** One row of a list. With a `scanId` it stands for the whole scan. */
export interface DocumentEntry {
  document: Document;
  scanId: string | null;
}

export interface DocumentFilter {
  folder?: Folder;
  featureId?: string;
  taskId?: string;
}

/** A photo series is listed once, by its cover, which has no `scanId`. */
function isListed(projectId: string): SQL | undefined {
  return and(eq(documents.projectId, projectId), isNull(documents.scanId));
}

function selectEntries(db: Database) {
  return db
    .select({ document: documents, scanId: scans.id })
    .from(documents)
    .leftJoin(scans, eq(scans.documentId, documents.id));
}

/** Sorts ids only, and reads whole rows just for the first `limit`. */
function listNewest(db: Database, condition: SQL | undefined, time: SQL, limit: number) {
  const order = [desc(time), documents.sortOrder, documents.id];
  const ids = db
    .select({ id: documents.id })
    .from(documents)
    .where(condition)
    .orderBy(...order)
    .limit(limit);
  return selectEntries(db)
    .where(inArray(documents.id, ids))
    .orderBy(...order)
    .all();
}

/** Newest first: Photos by the time of capture, everything else by the time it was added. */
export function listDocuments(
  db: Database,
  projectId: string,
  { folder, featureId, taskId }: DocumentFilter,
  limit: number,
): DocumentEntry[] {
  const condition = and(
    isListed(projectId),
    folder && eq(documents.folder, folder),
    featureId ? matchLinked(db, documents, featureId) : undefined,
    taskId ? eq(documents.taskId, taskId) : undefined,
  );
  const time =
    folder === 'photos'
      ? sql`coalesce(${documents.capturedAt}, ${documents.createdAt})`
      : sql`${documents.createdAt}`;
  return listNewest(db, condition, time, limit);
}

/** `recent` leaves out the photos of field reports, which would displace everything else. */
export function getDocumentOverview(db: Database, projectId: string) {
  const counts = db
    .select({ folder: documents.folder, count: count() })
    .from(documents)
    .where(isListed(projectId))
    .groupBy(documents.folder)
    .all();
  const isRecent = and(isListed(projectId), isNull(documents.fieldReportId));
  return { counts, recent: listNewest(db, isRecent, sql`${documents.createdAt}`, RECENT_COUNT) };
}

/** In the order of `ids`. */
export function listDocumentsByIds(db: Database, ids: string[]): DocumentEntry[] {
  const entries = selectEntries(db).where(inArray(documents.id, ids)).all();
  const entriesById = new Map(entries.map((entry) => [entry.document.id, entry]));
  return ids.flatMap((id) => entriesById.get(id) ?? []);
}

export function findDocument(db: Database, projectId: string, id: string): DocumentEntry | null {
  const entry = selectEntries(db)
    .where(and(eq(documents.id, id), eq(documents.projectId, projectId)))
    .get();
  return entry ? { ...entry, scanId: entry.scanId ?? entry.document.scanId } : null;
}

/** The entry's own file, and the other photos if it is a series. */
export function listEntryFiles(db: Database, { document, scanId }: DocumentEntry) {
  const { projectId, fileRef, sizeBytes } = documents;
  return db
    .select({ projectId, fileRef, sizeBytes, syncState: documentSyncState })
    .from(documents)
    .where(or(eq(documents.id, document.id), scanId ? eq(documents.scanId, scanId) : undefined))
    .orderBy(documents.sortOrder)
    .all();
}

export function listSearchRows(
  db: Database,
  projectId: string,
  { beforeRowId, limit }: { beforeRowId: number; limit: number },
) {
  const { id, folder, name, tags } = documents;
  const rowId = sql<number>`rowid`;
  return (
    db
      .select({ rowId, id, folder, name, tags })
      .from(documents)
      // A unary plus disables a column's index, with which SQLite would sort all rows per page.
      .where(and(lt(rowId, beforeRowId), sql`+projectId = ${projectId} and +scanId is null`))
      .orderBy(desc(rowId))
      .limit(limit)
      .all()
  );
}
