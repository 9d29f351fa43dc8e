import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { findRow } from '../rows';
import { comments, fieldReports, historyEntries } from '../schema';
import type { Comment, Database, HistoryEntry } from '../types';
import { createPage, listReportDetails, type Page, type ReportDetails } from './fieldReports';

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

/** Reports, comments and changes, newest first. The subject's creation is always the last item. */
export function getActivityPage(
  db: Database,
  { entity, id }: ActivitySubject,
  limit: number,
): Page<ActivityItem> {
  const subject = findRow(db, entity, id);
  if (!subject) return { items: [], hasMore: false };

  const reportCondition =
    entity === 'task'
      ? eq(fieldReports.taskId, id)
      : and(eq(fieldReports.projectId, subject.projectId), eq(fieldReports.featureId, id));
  const reports = listReportDetails(db, reportCondition, limit).map((details): ActivityItem => ({
    kind: 'report',
    id: details.report.id,
    occurredAt: details.report.capturedAt,
    details,
  }));
  const items = [...reports, ...listComments(db, id, limit), ...listChanges(db, id, limit)];
  items.sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt));
  items.push({ kind: 'creation', id, occurredAt: subject.createdAt, userId: subject.createdBy });
  return createPage(items, limit);
}
