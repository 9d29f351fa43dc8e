import { sql } from 'drizzle-orm';

import type { SyncState } from '@/domain/entities';

import type { TableName } from '../types';

/** Tables that the expressions below read. */
export const SYNC_STATE_TABLES = [
  'outboxItems',
  'uploads',
  'documents',
] as const satisfies TableName[];

// These name their tables explicitly: in a query without joins Drizzle omits table prefixes,
// which would bind a correlated column to the subquery's table.

const hasDocumentFailed = sql`(
  exists (select 1 from outboxItems where entityId = documents.id and op = 'create' and state = 'failed')
  or exists (select 1 from uploads where fileId = documents.fileRef and state = 'failed'))`;

/** Select from `documents`. */
export const documentSyncState = sql<SyncState>`case
  when documents.isUploaded then 'synced'
  when ${hasDocumentFailed} then 'failed'
  when documents.version = 0 then 'local'
  else 'uploading' end`;

/** Select from `fieldReports`. A report is synced once the server has its row and every photo. */
export const reportSyncState = sql<SyncState>`case
  when fieldReports.version = 0
    and exists (select 1 from outboxItems where entityId = fieldReports.id and state = 'failed') then 'failed'
  when exists (select 1 from documents
    where fieldReportId = fieldReports.id and not isUploaded and ${hasDocumentFailed}) then 'failed'
  when fieldReports.version = 0 then 'local'
  when exists (select 1 from documents where fieldReportId = fieldReports.id and not isUploaded) then 'uploading'
  else 'synced' end`;
