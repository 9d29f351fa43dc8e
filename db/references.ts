import type { EntityName } from '@/domain/entities';

export interface Reference {
  /** Entity whose `field` holds the id of a `target` row. */
  entity: EntityName;
  field: string;
  target: EntityName;
  onDelete: 'cascade' | 'unlink';
}

/** Every reference between entities, with the server's rule for a deleted target. */
export const REFERENCES: readonly Reference[] = [
  { entity: 'unit', field: 'featureId', target: 'feature', onDelete: 'cascade' },
  { entity: 'task', field: 'workPackageId', target: 'workPackage', onDelete: 'cascade' },
  { entity: 'task', field: 'featureId', target: 'feature', onDelete: 'unlink' },
  { entity: 'comment', field: 'taskId', target: 'task', onDelete: 'cascade' },
  { entity: 'fieldReport', field: 'taskId', target: 'task', onDelete: 'unlink' },
  { entity: 'fieldReport', field: 'featureId', target: 'feature', onDelete: 'unlink' },
  { entity: 'fieldReport', field: 'correctsReportId', target: 'fieldReport', onDelete: 'unlink' },
  { entity: 'document', field: 'taskId', target: 'task', onDelete: 'unlink' },
  { entity: 'document', field: 'featureId', target: 'feature', onDelete: 'unlink' },
  { entity: 'document', field: 'fieldReportId', target: 'fieldReport', onDelete: 'cascade' },
  { entity: 'document', field: 'scanId', target: 'scan', onDelete: 'cascade' },
  { entity: 'scan', field: 'documentId', target: 'document', onDelete: 'cascade' },
  { entity: 'scan', field: 'taskId', target: 'task', onDelete: 'unlink' },
  { entity: 'scan', field: 'featureId', target: 'feature', onDelete: 'unlink' },
  { entity: 'measurement', field: 'scanId', target: 'scan', onDelete: 'cascade' },
];
