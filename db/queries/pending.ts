import { sql } from 'drizzle-orm';

import type { Database } from '../types';

/** One outbox item or upload. Entries with the same `key` are one thing to the user. */
export interface PendingEntry {
  key: string;
  itemId: string | null;
  fileId: string | null;
}

export interface PendingCounts {
  pendingCount: number;
  failedCount: number;
  conflictCount: number;
}

// Photos belong to their report or scan, a model to its scan, and a PDF to its export.
const pendingEntries = sql`
  select
    iif(item.op = 'create', coalesce(documents.fieldReportId, documents.scanId, scans.id, item.entityId), item.id) as key,
    item.projectId, item.state, item.id as itemId, null as fileId
  from outboxItems as item
  left join documents on documents.id = item.entityId
  left join scans on scans.documentId = documents.id
  union all
  select
    coalesce(documents.fieldReportId, documents.scanId, scans.id, documents.id, exportJobs.id, uploads.fileId),
    uploads.projectId, uploads.state, null, uploads.fileId
  from uploads
  left join documents on documents.fileRef = uploads.fileId
  left join scans on scans.documentId = documents.id
  left join exportJobs on exportJobs.pdfFileId = uploads.fileId
  where uploads.purpose <> 'document' or documents.id is not null`;

export function listPendingEntries(db: Database): PendingEntry[] {
  return db.all<PendingEntry>(sql`select key, itemId, fileId from (${pendingEntries})`);
}

export function countPending(db: Database, projectId: string): PendingCounts {
  const [counts] = db.all<PendingCounts>(sql`
    select
      count(distinct key) as pendingCount,
      count(distinct key) filter (where state = 'failed') as failedCount,
      count(distinct key) filter (where state = 'conflict') as conflictCount
    from (${pendingEntries})
    where projectId = ${projectId}`);
  return counts ?? { pendingCount: 0, failedCount: 0, conflictCount: 0 };
}

/** All files of the report or scan `key`, those already uploaded included. */
export function getGroupFileTotals(
  db: Database,
  key: string,
): { fileCount: number; sizeBytes: number } {
  const [totals] = db.all<{ fileCount: number; sizeBytes: number }>(sql`
    select count(*) as fileCount, total(sizeBytes) as sizeBytes
    from documents
    where fieldReportId = ${key} or scanId = ${key} or id = (select documentId from scans where id = ${key})`);
  return totals ?? { fileCount: 0, sizeBytes: 0 };
}
