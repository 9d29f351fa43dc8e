import type { RecordedPosition } from '@/domain/position';
import type { ReportSubject, ReportValues } from '@/domain/report';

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
  { writer, drafts }: Pick<UserServices, 'writer' | 'drafts'>,
  { projectId, subject, values, position, photos, draftKey }: NewReport,
): string {
  const links = { taskId: subject.taskId, featureId: subject.feature?.id ?? null };
  return writer.transaction(() => {
    const fieldReportId = writer.create('fieldReport', projectId, {
      ...links,
      ...values,
      ...position,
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
