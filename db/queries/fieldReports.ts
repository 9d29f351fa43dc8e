import { and, count, desc, eq, isNotNull, notInArray, type SQL } from 'drizzle-orm';

import type { ReviewState, SyncState } from '@/domain/entities';

import { isInList } from '../rows';
import { documents, fieldReports } from '../schema';
import type { Database, Document, FieldReport } from '../types';
import { createPage, type Page } from './paging';
import { reportSyncState } from './syncState';

export interface ReportDetails {
  report: FieldReport;
  syncState: SyncState;
  photos: Document[];
  hasCorrection: boolean;
}

/** Newest first. */
export function listReportDetails(
  db: Database,
  condition: SQL | undefined,
  limit: number,
  offset = 0,
): ReportDetails[] {
  const rows = db
    .select({ report: fieldReports, syncState: reportSyncState })
    .from(fieldReports)
    .where(condition)
    .orderBy(desc(fieldReports.capturedAt))
    .limit(limit)
    .offset(offset)
    .all();
  const reportIds = rows.map(({ report }) => report.id);
  const photos = db
    .select()
    .from(documents)
    .where(isInList(documents.fieldReportId, reportIds))
    .orderBy(documents.sortOrder)
    .all();
  const corrections = db
    .select({ reportId: fieldReports.correctsReportId })
    .from(fieldReports)
    .where(isInList(fieldReports.correctsReportId, reportIds))
    .all();

  return rows.map(({ report, syncState }) => ({
    report,
    syncState,
    photos: photos.filter((photo) => photo.fieldReportId === report.id),
    hasCorrection: corrections.some(({ reportId }) => reportId === report.id),
  }));
}

export function getReviewPage(
  db: Database,
  projectId: string,
  reviewState: ReviewState | 'all',
  limit: number,
  offset = 0,
): Page<ReportDetails> {
  const condition = and(
    eq(fieldReports.projectId, projectId),
    reviewState === 'all' ? undefined : eq(fieldReports.reviewState, reviewState),
  );
  return createPage(listReportDetails(db, condition, limit + 1, offset), limit);
}

export function countPendingReports(db: Database, projectId: string): number {
  const row = db
    .select({ reportCount: count() })
    .from(fieldReports)
    .where(and(eq(fieldReports.projectId, projectId), eq(fieldReports.reviewState, 'pending')))
    .get();
  return row?.reportCount ?? 0;
}

/** The returned reports of `authorId` that no report corrects yet, newest first. */
export function listUncorrectedReports(
  db: Database,
  projectId: string,
  authorId: string,
): FieldReport[] {
  const correctedIds = db
    .select({ id: fieldReports.correctsReportId })
    .from(fieldReports)
    .where(isNotNull(fieldReports.correctsReportId));
  return db
    .select()
    .from(fieldReports)
    .where(
      and(
        eq(fieldReports.projectId, projectId),
        eq(fieldReports.reviewState, 'returned'),
        eq(fieldReports.authorId, authorId),
        notInArray(fieldReports.id, correctedIds),
      ),
    )
    .orderBy(desc(fieldReports.capturedAt))
    .all();
}
