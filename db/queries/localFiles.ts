import { and, eq, inArray, notExists, or, sql, type SQL } from 'drizzle-orm';

import { documents, localFiles, pinnedFiles, projectStates } from '../schema';
import type { Database, Document } from '../types';

/** True if the user keeps the file offline, by itself or with all plans of its project. */
function isPinned(fileId: SQL): SQL {
  return sql`(
    exists (select 1 from pinnedFiles where pinnedFiles.fileId = ${fileId})
    or exists (select 1 from documents as plan join projectStates as state using (projectId)
      where plan.fileRef = ${fileId} and plan.folder = 'plans' and state.keepsPlansOffline))`;
}

const retention = sql<'unsent' | 'pinned' | 'cache'>`case
  when exists (select 1 from uploads where uploads.fileId = localFiles.fileId) then 'unsent'
  when exists (select 1 from documents where fileRef = localFiles.fileId and not isUploaded) then 'unsent'
  when ${isPinned(sql`localFiles.fileId`)} then 'pinned'
  else 'cache' end`;

export function findLocalPath(db: Database, fileId: string): string | null {
  return db.select().from(localFiles).where(eq(localFiles.fileId, fileId)).get()?.path ?? null;
}

export function isFilePinned(db: Database, fileId: string): boolean {
  return db.all(sql`select 1 where ${isPinned(sql`${fileId}`)}`).length > 0;
}

/** Documents to keep offline that the server has and this device has not. */
export function listMissingPinnedDocuments(db: Database): Document[] {
  const localFile = db
    .select({ fileId: localFiles.fileId })
    .from(localFiles)
    .where(eq(localFiles.fileId, documents.fileRef));
  const pinnedIds = db.select({ fileId: pinnedFiles.fileId }).from(pinnedFiles);
  const pinnedProjectIds = db
    .select({ projectId: projectStates.projectId })
    .from(projectStates)
    .where(eq(projectStates.keepsPlansOffline, true));
  const isPinnedPlan = and(
    inArray(documents.projectId, pinnedProjectIds),
    eq(documents.folder, 'plans'),
  );
  return db
    .select()
    .from(documents)
    .where(
      and(
        or(inArray(documents.fileRef, pinnedIds), isPinnedPlan),
        eq(documents.isUploaded, true),
        notExists(localFile),
      ),
    )
    .orderBy(documents.sizeBytes)
    .all();
}

/** Removes the records of files that the server has and the user has not pinned; returns their paths. */
export function deleteCachedFileRows(db: Database): string[] {
  return db
    .delete(localFiles)
    .where(eq(retention, 'cache'))
    .returning({ path: localFiles.path })
    .all()
    .map(({ path }) => path);
}

export function sumLocalFileBytes(db: Database): Record<'unsent' | 'pinned' | 'cache', number> {
  const totals = { unsent: 0, pinned: 0, cache: 0 };
  db.select({
    retention: retention.as('retention'),
    bytes: sql<number>`total(${localFiles.sizeBytes})`,
  })
    .from(localFiles)
    .groupBy(sql`retention`)
    .all()
    .forEach((row) => (totals[row.retention] = row.bytes));
  return totals;
}
