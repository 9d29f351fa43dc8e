import { and, desc, eq } from 'drizzle-orm';

import { iterateOutbox } from '@/db/outbox';
import { findServerRow } from '@/db/patches';
import { getGroupFileTotals, listPendingEntries } from '@/db/queries/pending';
import { findRow } from '@/db/rows';
import { historyEntries, projects, uploads } from '@/db/schema';
import type { Database, OutboxItem, Upload } from '@/db/types';
import type { NetworkType } from '@/device/network/types';
import type { EntityName, Fields, Operation } from '@/domain/entities';
import { isEqualJson } from '@/domain/merge';

import { ErrorCode } from '../api/errors';
import { getUploadState, type UploadState } from '../uploads/uploadState';
import { Prerequisites } from './dependencies';

export type PendingState = UploadState | 'blocked' | 'conflict';

export interface Conflict {
  fields: { name: string; mine: unknown; theirs: unknown }[];
  theirUserId: string;
  theirChangedAt: string;
}

/** Something that the server does not have yet: an edit, or a new row with all its files. */
export interface PendingItem {
  key: string;
  projectId: string;
  projectName: string;
  entity: EntityName | 'file';
  entityId: string;
  op: Operation;
  label: string;
  changedAt: string;
  /** `blocked`: it needs an item that has failed or is in conflict. */
  state: PendingState;
  errorCode: string | null;
  /** The user's values. They stay readable after someone else has deleted the row. */
  payload: Fields;
  fileCount: number;
  uploadedFileCount: number;
  sizeBytes: number;
  sentBytes: number;
  conflict: Conflict | null;
  itemIds: string[];
  fileIds: string[];
}

export interface Activity {
  networkType: NetworkType;
  isPushing: boolean;
  activeFileId: string | null;
}

interface Group {
  key: string;
  items: OutboxItem[];
  uploads: Upload[];
}

type Subject = Pick<
  PendingItem,
  'projectId' | 'entity' | 'entityId' | 'op' | 'label' | 'changedAt' | 'payload'
>;

/** The state that needs the most attention comes first. */
const STATE_PRIORITY: PendingState[] = ['conflict', 'failed', 'blocked', 'sending', 'needsWifi'];

function listGroups(db: Database, outbox: OutboxItem[]): Group[] {
  const itemsById = new Map(outbox.map((item) => [item.id, item]));
  const uploadsById = new Map(
    db
      .select()
      .from(uploads)
      .all()
      .map((upload) => [upload.fileId, upload]),
  );
  const groups = new Map<string, Group>();
  for (const { key, itemId, fileId } of listPendingEntries(db)) {
    const group = groups.get(key) ?? { key, items: [], uploads: [] };
    groups.set(key, group);
    const item = itemId && itemsById.get(itemId);
    const upload = fileId && uploadsById.get(fileId);
    if (item) group.items.push(item);
    if (upload) group.uploads.push(upload);
  }
  return [...groups.values()];
}

function getItemStates(
  db: Database,
  outbox: OutboxItem[],
  activity: Activity,
): Map<string, PendingState> {
  const stuckItems = new Prerequisites();
  const states = new Map<string, PendingState>();
  for (const item of outbox) {
    let state: PendingState = activity.isPushing && item.attempts === 0 ? 'sending' : 'waiting';
    if (stuckItems.isNeededBy(item)) state = 'blocked';
    if (item.state !== 'pending') state = item.state;
    if (state === 'conflict' && findServerRow(db, item)?.isDeleted) state = 'failed';
    if (state !== 'sending' && state !== 'waiting') stuckItems.add(item);
    states.set(item.id, state);
  }
  return states;
}

/** The row that a group is named after. It may have been sent while its files have not. */
function getSubject(db: Database, { key, items, uploads: [upload] }: Group): Subject {
  const item = items.find(({ id, entityId }) => id === key || entityId === key);
  if (item && item.entity !== 'scan') return item;
  const base = { entityId: key, op: 'create', payload: {} } as const;
  const report = findRow(db, 'fieldReport', key);
  if (report)
    return {
      ...base,
      entity: 'fieldReport',
      projectId: report.projectId,
      label: report.subjectName,
      changedAt: report.capturedAt,
    };
  const scan = findRow(db, 'scan', key);
  const document = findRow(db, 'document', scan?.documentId ?? key);
  if (document)
    return {
      ...base,
      entity: scan ? 'scan' : 'document',
      projectId: document.projectId,
      label: document.name,
      changedAt: document.createdAt,
    };
  if (upload)
    return {
      ...base,
      entity: 'file',
      projectId: upload.projectId,
      label: upload.name,
      changedAt: upload.createdAt,
    };
  // A group without uploads has at least one item.
  return items[0] as OutboxItem;
}

function getConflict(db: Database, item: OutboxItem): Conflict | null {
  const theirs = findServerRow(db, item)?.row;
  if (!theirs) return null;
  const mine: Fields = findRow(db, item.entity, item.entityId) ?? item.payload;
  // The row names only its last editor, who may have changed another field.
  const theirEdit = db
    .select()
    .from(historyEntries)
    .where(and(eq(historyEntries.entityId, item.entityId), eq(historyEntries.op, 'update')))
    .orderBy(desc(historyEntries.changedAt))
    .all()
    .find((entry) =>
      item.conflictFields.some(
        (name) => isEqualJson(entry.changes[name]?.to, theirs[name]) && name in entry.changes,
      ),
    );
  return {
    fields: item.conflictFields.map((name) => ({ name, mine: mine[name], theirs: theirs[name] })),
    theirUserId: theirEdit?.userId ?? String(theirs.updatedBy),
    theirChangedAt: theirEdit?.changedAt ?? String(theirs.updatedAt),
  };
}

function getErrorCode({ items, uploads }: Group, state: PendingState): string | null {
  if (state === 'failed' && items[0]?.state === 'conflict') return ErrorCode.entityDeleted;
  const parts = [...items, ...uploads];
  const part =
    parts.find((part) => part.state === 'failed') ?? parts.find((part) => part.lastError);
  return part?.lastError ?? null;
}

function getFileProgress(db: Database, group: Group) {
  const total =
    group.uploads.length > 0 ? getGroupFileTotals(db, group.key) : { fileCount: 0, sizeBytes: 0 };
  const queuedBytes = group.uploads.reduce((sum, upload) => sum + upload.sizeBytes, 0);
  const queuedSentBytes = group.uploads.reduce((sum, upload) => sum + upload.sentBytes, 0);
  const fileCount = Math.max(total.fileCount, group.uploads.length);
  const sizeBytes = Math.max(total.sizeBytes, queuedBytes);
  return {
    fileCount,
    uploadedFileCount: fileCount - group.uploads.length,
    sizeBytes,
    sentBytes: sizeBytes - queuedBytes + queuedSentBytes,
  };
}

/** Oldest first. */
export function listPendingItems(db: Database, activity: Activity): PendingItem[] {
  const outbox = [...iterateOutbox(db)];
  const itemStates = getItemStates(db, outbox, activity);
  const projectNames = new Map(
    db
      .select({ id: projects.id, name: projects.name })
      .from(projects)
      .all()
      .map(({ id, name }) => [id, name]),
  );

  const describeGroup = (group: Group): PendingItem => {
    const { projectId, entity, entityId, op, label, changedAt, payload } = getSubject(db, group);
    const states = [
      ...group.items.map((item) => itemStates.get(item.id)),
      ...group.uploads.map((upload) =>
        getUploadState(upload, activity.networkType, activity.activeFileId),
      ),
    ];
    const state = STATE_PRIORITY.find((candidate) => states.includes(candidate)) ?? 'waiting';
    return {
      key: group.key,
      projectId,
      projectName: projectNames.get(projectId) ?? label,
      entity,
      entityId,
      op,
      label,
      changedAt,
      payload,
      state,
      errorCode: getErrorCode(group, state),
      ...getFileProgress(db, group),
      conflict: state === 'conflict' && group.items[0] ? getConflict(db, group.items[0]) : null,
      itemIds: group.items.map((item) => item.id),
      fileIds: group.uploads.map((upload) => upload.fileId),
    };
  };
  return listGroups(db, outbox)
    .map(describeGroup)
    .sort((left, right) => Date.parse(left.changedAt) - Date.parse(right.changedAt));
}
