import { findProjectState } from '@/db/projectStates';
import { getPermissions } from '@/domain/permissions';
import type { RecordedPosition } from '@/domain/position';
import { listReportStatuses, type ReportSubject, type ReportValues } from '@/domain/report';

import type { UserServices } from '../createUserServices';
import { createPhotoDocument, type StoredPhoto } from '../photos/storePhoto';

export interface NewReport {
  projectId: string;
  subject: ReportSubject;
  values: ReportValues;
  position: RecordedPosition;
  photos: StoredPhoto[];
  draftKey: string;
}

/** Queues the report with its photos and removes its draft, all or nothing. Returns its id. */
export function saveReport(
  { db, writer, drafts }: Pick<UserServices, 'db' | 'writer' | 'drafts'>,
  { projectId, subject, values, position, photos, draftKey }: NewReport,
): string {
  const links = { taskId: subject.taskId, featureId: subject.feature?.id ?? null };
  const { canManage } = getPermissions(findProjectState(db, projectId)?.role);
  // A draft may predate its task's deletion or a lower role. The server would refuse its status.
  const status = listReportStatuses(subject, canManage).find((value) => value === values.status);
  return writer.transaction(() => {
    const fieldReportId = writer.create('fieldReport', projectId, {
      ...links,
      ...values,
      ...position,
      status: status ?? null,
      subjectName: subject.name,
      correctsReportId: subject.correctedReport?.id ?? null,
      photoCount: photos.length,
    });
    photos.forEach((photo, sortOrder) =>
      createPhotoDocument(writer, projectId, photo, { ...links, fieldReportId, sortOrder }),
    );
    drafts.remove(draftKey);
    return fieldReportId;
  });
}
