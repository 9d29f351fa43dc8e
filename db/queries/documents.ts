import { and, count, desc, eq, isNull, lt, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Folder } from '@/domain/entities';

import { isInList, listPlainRows } from '../rows';
import { documents, scans } from '../schema';
import { DOCUMENT_FOLDER_TIME } from '../schema/sortKeys';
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

/** `isListed` without the use of an index, for a query that has a narrower one. */
function isListedUnindexed(projectId: string): SQL {
  return sql`+projectId = ${projectId} and +scanId is null`;
}

function selectEntries(db: Database) {
  return db
    .select({ document: documents, scanId: scans.id })
    .from(documents)
    .leftJoin(scans, eq(scans.documentId, documents.id));
}

/** Sorts ids only, and reads whole rows just for the requested range. */
function listNewest(
  db: Database,
  condition: SQL | undefined,
  time: SQLWrapper,
  limit: number,
  offset = 0,
) {
  const query = db
    .select({ id: documents.id })
    .from(documents)
    .where(condition)
    .orderBy(desc(time), documents.sortOrder, documents.id)
    .limit(limit)
    .offset(offset);
  return listDocumentsByIds(
    db,
    listPlainRows(db, query).map(({ id }) => id),
  );
}

/** Newest first: Photos by the time of capture, everything else by the time it was added. */
export function listDocuments(
  db: Database,
  projectId: string,
  { folder, featureId, taskId }: DocumentFilter,
  limit: number,
  offset = 0,
): DocumentEntry[] {
  const condition = and(
    featureId || taskId ? isListedUnindexed(projectId) : isListed(projectId),
    folder && eq(documents.folder, folder),
    featureId ? matchLinked(db, documents, featureId) : undefined,
    taskId ? eq(documents.taskId, taskId) : undefined,
  );
  return listNewest(
    db,
    condition,
    folder ? DOCUMENT_FOLDER_TIME : documents.createdAt,
    limit,
    offset,
  );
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
  return { counts, recent: listNewest(db, isRecent, documents.createdAt, RECENT_COUNT) };
}

/** In the order of `ids`. */
export function listDocumentsByIds(db: Database, ids: string[]): DocumentEntry[] {
  const entries = selectEntries(db).where(isInList(documents.id, ids)).all();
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

/** `text` has a document's name and tags. Most recently stored first. */
export function listSearchRows(
  db: Database,
  projectId: string,
  { beforeRowId, limit }: { beforeRowId: number; limit: number },
) {
  const rowId = sql<number>`rowid`;
  const text = sql<string>`name || ' ' || coalesce((select group_concat(value, ' ') from json_each(tags)), '')`;
  const query = db
    .select({
      rowId: rowId.as('rowId'),
      id: documents.id,
      folder: documents.folder,
      text: text.as('text'),
    })
    .from(documents)
    .where(and(lt(rowId, beforeRowId), isListedUnindexed(projectId)))
    .orderBy(desc(rowId))
    .limit(limit);
  return listPlainRows(db, query);
}
