import type { EntityRows } from '@/db/types';
import type { EntityName } from '@/domain/entities';

interface RequiredFields {
  project: 'name' | 'sector' | 'startDate';
  membership: 'invitedEmail' | 'role';
  feature: 'kind' | 'name' | 'geometry';
  unit: 'featureId' | 'name';
  workPackage: 'name';
  task: 'workPackageId' | 'title';
  fieldReport: never;
  comment: 'taskId' | 'body';
  document: 'folder' | 'name' | 'mime' | 'sizeBytes' | 'fileRef';
  scan: 'documentId' | 'format' | 'capturedAt';
  measurement: 'scanId' | 'kind' | 'start' | 'end' | 'valueM';
  export: 'kind';
}

export type UpdatePayload<Entity extends EntityName> = Partial<EntityRows[Entity]>;
export type CreatePayload<Entity extends EntityName> = UpdatePayload<Entity> &
  Pick<EntityRows[Entity], RequiredFields[Entity] & keyof EntityRows[Entity]>;
