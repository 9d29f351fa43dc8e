import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { findRow } from '../rows';
import { documents, scans } from '../schema';
import type { Database } from '../types';
import { getLatestBuiltLength } from './progress';

const ATTACHMENT_PREVIEW_COUNT = 3;

/** A report's photos belong to its card, and the photos of a series count as their scan. */
function listLatestAttachments(db: Database, taskId: string) {
  return db
    .select({ document: documents, scanId: scans.id, totalCount: sql<number>`count(*) over ()` })
    .from(documents)
    .leftJoin(scans, eq(scans.documentId, documents.id))
    .where(
      and(eq(documents.taskId, taskId), isNull(documents.fieldReportId), isNull(documents.scanId)),
    )
    .orderBy(desc(documents.createdAt))
    .limit(ATTACHMENT_PREVIEW_COUNT)
    .all();
}

export function getTaskDetails(db: Database, projectId: string, taskId: string) {
  const task = findRow(db, 'task', taskId);
  if (task?.projectId !== projectId) return null;
  const { featureId } = task;
  const attachments = listLatestAttachments(db, taskId);
  return {
    task,
    workPackage: findRow(db, 'workPackage', task.workPackageId) ?? null,
    feature: featureId ? (findRow(db, 'feature', featureId) ?? null) : null,
    builtLengthM: getLatestBuiltLength(db, projectId, { taskId, featureId }),
    attachments,
    attachmentCount: attachments[0]?.totalCount ?? 0,
  };
}

export type TaskDetails = NonNullable<ReturnType<typeof getTaskDetails>>;
