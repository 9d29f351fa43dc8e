import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { findRow } from '../rows';
import { comments, fieldReports, historyEntries } from '../schema';
import type { Comment, Database, HistoryEntry } from '../types';
import { listReportDetails, type ReportDetails } from './fieldReports';
import { createPage, type Page } from './paging';

export interface ActivitySubject {
  entity: 'task' | 'feature';
  id: string;
}

export type ActivityItem = { id: string; occurredAt: string } & (
  | { kind: 'report'; details: ReportDetails }
  | { kind: 'comment'; comment: Comment }
  | { kind: 'change'; entry: HistoryEntry }
  | { kind: 'creation'; userId: string | null }
);

function listComments(db: Database, taskId: string, limit: number): ActivityItem[] {
  return db
    .select()
    .from(comments)
    .where(eq(comments.taskId, taskId))
    .orderBy(desc(comments.createdAt))
    .limit(limit)
    .all()
    .map((comment) => ({
      kind: 'comment',
      id: comment.id,
      occurredAt: comment.createdAt,
      comment,
    }));
}

/** Omits reordering, and a report's effects, which its card already shows. */
function listChanges(db: Database, entityId: string, limit: number): ActivityItem[] {
  return db
    .select()
    .from(historyEntries)
    .where(
      and(
        eq(historyEntries.entityId, entityId),
        isNull(historyEntries.fieldReportId),
        sql`json_remove(${historyEntries.changes}, '$.order') <> '{}'`,
      ),
    )
    .orderBy(desc(historyEntries.changedAt))
    .limit(limit)
    .all()
    .map((entry) => ({ kind: 'change', id: entry.id, occurredAt: entry.changedAt, entry }));
}

/** Without the subquery, SQLite would scan the project's reports in the order of their time. */
function matchFeatureReports(projectId: string, featureId: string): SQL {
  return sql`rowid in (
    select rowid from fieldReports where projectId = ${projectId} and featureId = ${featureId})`;
}

/** Reports, comments and changes, newest first. The subject's creation is always the last item. */
export function getActivityPage(
  db: Database,
  { entity, id }: ActivitySubject,
  limit: number,
  offset = 0,
): Page<ActivityItem> {
  const subject = findRow(db, entity, id);
  if (!subject) return { items: [], hasMore: false };

  const reportCondition =
    entity === 'task' ? eq(fieldReports.taskId, id) : matchFeatureReports(subject.projectId, id);
  // Any one source may hold all items up to the page's end.
  const endIndex = offset + limit;
  const reports = listReportDetails(db, reportCondition, endIndex).map((details): ActivityItem => ({
    kind: 'report',
    id: details.report.id,
    occurredAt: details.report.capturedAt,
    details,
  }));
  const items = [...reports, ...listComments(db, id, endIndex), ...listChanges(db, id, endIndex)];
  items.sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt));
  items.push({ kind: 'creation', id, occurredAt: subject.createdAt, userId: subject.createdBy });
  return createPage(items.slice(offset), limit);
}
