import { z } from 'zod';

import type { EntityName, Fields } from '@/domain/entities';
import { normalizeJson } from '@/domain/text';

import * as schemas from '../api/generated/zod.gen';
import { InvalidPayloadError } from './errors';

const CREATE_SCHEMAS = {
  project: schemas.zProjectCreate,
  membership: schemas.zMembershipCreate,
  feature: schemas.zFeatureCreate,
  unit: schemas.zUnitCreate,
  workPackage: schemas.zWorkPackageCreate,
  task: schemas.zTaskCreate,
  fieldReport: schemas.zFieldReportCreate,
  comment: schemas.zCommentCreate,
  document: schemas.zDocumentCreate,
  scan: schemas.zScanCreate,
  measurement: schemas.zMeasurementCreate,
  export: schemas.zExportCreate,
} satisfies Record<EntityName, z.ZodObject>;

const UPDATE_SCHEMAS = {
  project: schemas.zProjectUpdate,
  membership: schemas.zMembershipUpdate,
  feature: schemas.zFeatureUpdate,
  unit: schemas.zUnitUpdate,
  workPackage: schemas.zWorkPackageUpdate,
  task: schemas.zTaskUpdate,
  fieldReport: schemas.zFieldReportUpdate,
  document: schemas.zDocumentUpdate,
  scan: schemas.zScanUpdate,
} satisfies Partial<Record<EntityName, z.ZodObject>>;

export type UpdatableEntity = keyof typeof UPDATE_SCHEMAS;
export type CreatePayload<Entity extends EntityName> = z.input<(typeof CREATE_SCHEMAS)[Entity]>;
export type UpdatePayload<Entity extends UpdatableEntity> = z.input<
  (typeof UPDATE_SCHEMAS)[Entity]
>;

/** Applies the server's own schemas before an item is queued, while the user can still fix it. */
function parsePayload(entity: EntityName, schema: z.ZodType<Fields>, payload: unknown): Fields {
  const result = schema.safeParse(normalizeJson(payload));
  if (!result.success) throw new InvalidPayloadError(entity, z.prettifyError(result.error));
  return result.data;
}

export function parseCreatePayload(entity: EntityName, payload: unknown): Fields {
  return parsePayload(entity, CREATE_SCHEMAS[entity], payload);
}

export function parseUpdatePayload(entity: UpdatableEntity, payload: unknown): Fields {
  return parsePayload(entity, UPDATE_SCHEMAS[entity], payload);
}

/** Names an outbox item after its row. */
export function getLabel(row: Fields): string {
  const names = [row.title, row.name, row.subjectName, row.email, row.invitedEmail, row.body];
  return String(names.find(Boolean) ?? '');
}
