import { and, Column, is, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import type { EntityName, Fields } from '@/domain/entities';

import type { BulkPatch } from './bulkPatches';
import { getEntityTable } from './entityTables';
import type { Patch, RowKey } from './patches';
import { REFERENCES, type Reference } from './references';
import { findRow, isInList, listRowIds } from './rows';
import type { Database, OutboxItem } from './types';

/** The part of an outbox item that determines its local effects. */
export type Change = Pick<
  OutboxItem,
  'projectId' | 'entity' | 'entityId' | 'op' | 'payload' | 'changedAt'
>;

const CREATOR_FIELDS: Partial<Record<EntityName, string>> = {
  fieldReport: 'authorId',
  comment: 'authorId',
  document: 'uploadedBy',
};

/** Predicts what the server does with `change`, as patches on local rows. */
export function computePatches(
  db: Database,
  change: Change,
  userId: string,
): (Patch | BulkPatch)[] {
  switch (change.op) {
    case 'create':
      return computeCreatePatches(db, change, userId);
    case 'update':
      return [computeUpdatePatch(db, change, change.payload, change.changedAt, userId)];
    case 'delete':
      return computeDeletePatches(db, change.projectId, change.entity, [change.entityId]);
  }
}

function computeCreatePatches(db: Database, change: Change, userId: string): Patch[] {
  const { entity, entityId, payload, changedAt } = change;
  const fields = {
    ...payload,
    ...(entity === 'task' && payload.status === 'done' && { progress: 100 }),
    ...(entity === 'membership' && { email: payload.invitedEmail }),
    ...(entity === 'scan' && { capturedAt: payload.capturedAt ?? changedAt }),
    id: entityId,
    projectId: change.projectId,
    createdAt: changedAt,
    updatedAt: changedAt,
    updatedBy: userId,
    [CREATOR_FIELDS[entity] ?? 'createdBy']: userId,
  };
  const reportPatches = entity === 'fieldReport' ? computeReportPatches(db, payload, userId) : [];
  return [{ entity, entityId, op: 'create', fields }, ...reportPatches];
}

function computeReportPatches(db: Database, report: Fields, userId: string): Patch[] {
  const entity = report.taskId ? 'task' : 'feature';
  const entityId = String(report.taskId ?? report.featureId);
  const capturedAt = String(report.capturedAt);
  const changes = {
    ...(report.status != null && { status: report.status }),
    ...(report.progress != null && entity === 'task' && { progress: report.progress }),
  };
  const subject = findRow(db, entity, entityId);
  if (!subject || Object.keys(changes).length === 0) return [];
  const isOutdated =
    subject.statusChangedAt !== null &&
    Date.parse(capturedAt) < Date.parse(subject.statusChangedAt);
  return isOutdated
    ? []
    : [computeUpdatePatch(db, { entity, entityId }, changes, capturedAt, userId)];
}

function computeUpdatePatch(
  db: Database,
  { entity, entityId }: RowKey,
  changes: Fields,
  changedAt: string,
  userId: string,
): Patch {
  const fields: Fields = { ...changes, updatedAt: changedAt, updatedBy: userId };
  if ('status' in changes || 'progress' in changes) {
    fields.statusChangedAt = changedAt;
    const isDoneTask =
      entity === 'task' && (changes.status ?? findRow(db, entity, entityId)?.status) === 'done';
    if (isDoneTask) fields.progress = 100;
  }
  if ('reviewState' in changes) {
    fields.reviewedBy = userId;
    fields.reviewedAt = changedAt;
  }
  return { entity, entityId, op: 'update', fields };
}

/** Names the project only if the field's index needs it; SQLite would otherwise scan the project. */
function listReferringIds(
  db: Database,
  projectId: string,
  { entity, field }: Reference,
  targetIds: string[],
): string[] {
  const hasOwnIndex = getTableConfig(getEntityTable(entity)).indexes.some(
    ({ config: { columns } }) => is(columns[0], Column) && columns[0].name === field,
  );
  const isReferring = isInList(sql.identifier(field), targetIds);
  const isInProject = hasOwnIndex ? undefined : sql`projectId = ${projectId}`;
  return listRowIds(db, entity, and(isReferring, isInProject));
}

function computeDeletePatches(
  db: Database,
  projectId: string,
  entity: EntityName,
  entityIds: string[],
): BulkPatch[] {
  const dependantPatches = REFERENCES.filter(({ target }) => target === entity).flatMap(
    (reference): BulkPatch[] => {
      const referringIds = listReferringIds(db, projectId, reference, entityIds);
      if (referringIds.length === 0) return [];
      if (reference.onDelete === 'cascade') {
        return computeDeletePatches(db, projectId, reference.entity, referringIds);
      }
      const fields = { [reference.field]: null };
      return [{ entity: reference.entity, entityIds: referringIds, op: 'update', fields }];
    },
  );
  return [{ entity, entityIds, op: 'delete', fields: {} }, ...dependantPatches];
}
