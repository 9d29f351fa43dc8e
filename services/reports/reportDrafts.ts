import { listDraftValues } from '@/db/queries/reportSubjects';
import type { Database } from '@/db/types';
import type { ReportSubject, ReportTarget, ReportValues } from '@/domain/report';

import type { StoredPhoto } from '../photos/storePhoto';

type NumberFieldName = 'progress' | 'builtLengthM' | 'depthM';

/** Numbers are kept as typed, so that an unfinished or invalid entry survives too. */
export type ReportInput = Omit<ReportValues, NumberFieldName> & Record<NumberFieldName, string>;

export interface ReportDraft {
  target: ReportTarget;
  subject: ReportSubject;
  /** Only what the user changed; the other fields follow the task's current values. */
  changes: Partial<ReportInput>;
  photos: StoredPhoto[];
  updatedAt: string;
}

function getKeyPrefix(projectId: string): string {
  return `reportDraft/${projectId}/`;
}

export function getReportDraftKey(projectId: string, target: ReportTarget): string {
  return getKeyPrefix(projectId) + (target.correctsReportId ?? target.taskId ?? target.featureId);
}

/** Newest first. */
export function listReportDrafts(db: Database, projectId: string): ReportDraft[] {
  return listDraftValues<ReportDraft>(db, getKeyPrefix(projectId)).sort((a, b) =>
    b.updatedAt.localeCompare(a.updatedAt),
  );
}
