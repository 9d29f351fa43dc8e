import { randomUUID } from 'node:crypto';

import { REFERENCES } from '@/db/references';
import {
  ENTITY_NAMES,
  type EntityName,
  type Fields,
  type Operation,
  type Role,
} from '@/domain/entities';
import { getChangedFields, pickFields } from '@/domain/merge';
import type { Account } from '@/services/api/generated';

import { HttpError } from './http';

export type FakeRow = Fields & { id: string; version: number };

export interface FakeItem {
  id: string;
  projectId: string;
  entity: EntityName;
  entityId: string;
  op: Operation;
  baseVersion?: number;
  payload: Fields;
}

interface StoredRow {
  entity: EntityName;
  projectId: string;
  cursor: number;
  isDeleted: boolean;
  row: FakeRow;
}

const SERVER_DEFAULTS: Partial<Record<EntityName, Fields>> = {
  project: { description: '', endDate: null, status: 'planning', evidenceIntervalM: 50 },
  membership: { state: 'invited', invitedEmail: null },
  task: { status: 'open', progress: 0, weight: 1, order: 0, description: '' },
  fieldReport: { reviewState: 'pending' },
  document: { isUploaded: false, hasThumbnail: false },
  export: { state: 'queued', progress: 0 },
};

/** The server's rows in memory: versions, cursors, replays and cascades, without role checks. */
export class FakeRows {
  pageSize = 2000;
  private storedRows = new Map<string, StoredRow>();
  private appliedResults = new Map<string, FakeRow | null>();
  private historyEntries: Fields[] = [];
  private cursor = 0;

  constructor(private readonly accounts: Account[]) {}

  createBackup(): () => void {
    const storedRows = new Map([...this.storedRows].map(([id, stored]) => [id, { ...stored }]));
    const appliedResults = new Map(this.appliedResults);
    const historyEntries = [...this.historyEntries];
    return () => {
      this.storedRows = storedRows;
      this.appliedResults = appliedResults;
      this.historyEntries = historyEntries;
      storedRows.forEach((stored) => (stored.cursor = ++this.cursor));
    };
  }

  find(id: unknown): FakeRow | undefined {
    const stored = this.storedRows.get(String(id));
    return stored?.isDeleted ? undefined : stored?.row;
  }

  list(entity: EntityName): FakeRow[] {
    return [...this.storedRows.values()]
      .filter((stored) => stored.entity === entity && !stored.isDeleted)
      .map(({ row }) => row);
  }

  createProject(owner: Account, values: Fields = {}, projectId: string = randomUUID()): string {
    const project = { name: 'Pipe Lane', sector: 'water', startDate: '2027-01-04', ...values };
    this.create(owner, 'project', projectId, project, projectId);
    this.addMember(projectId, owner, 'manager');
    return projectId;
  }

  addMember(projectId: string, account: Account, role: Role): FakeRow {
    return this.create(account, 'membership', projectId, {
      userId: account.id,
      email: account.email,
      role,
      state: 'active',
    });
  }

  create(
    author: Account,
    entity: EntityName,
    projectId: string,
    values: Fields,
    id: string = randomUUID(),
  ): FakeRow {
    const now = new Date().toISOString();
    const authors = {
      createdBy: author.id,
      authorId: author.id,
      uploadedBy: author.id,
      updatedBy: author.id,
    };
    const row = {
      ...SERVER_DEFAULTS[entity],
      ...values,
      ...authors,
      id,
      projectId,
      version: 1,
      createdAt: now,
      updatedAt: now,
    };
    this.storedRows.set(id, { entity, projectId, cursor: ++this.cursor, isDeleted: false, row });
    if (entity === 'fieldReport') this.applyReport(author, row);
    return row;
  }

  update(author: Account, id: string, values: Fields): FakeRow {
    const { entity, projectId, row } = this.requireStoredRow(id);
    const isDoneTask = entity === 'task' && (values.status ?? row.status) === 'done';
    const changedFields = getChangedFields(row, isDoneTask ? { ...values, progress: 100 } : values);
    const changes = Object.fromEntries(
      Object.entries(changedFields).map(([name, to]) => [name, { from: row[name], to }]),
    );
    const changedAt = new Date().toISOString();
    this.historyEntries.push({
      id: randomUUID(),
      projectId,
      entity,
      entityId: id,
      op: 'update',
      changes,
      userId: author.id,
      changedAt,
    });
    return this.setFields(id, {
      ...changedFields,
      version: row.version + 1,
      updatedAt: changedAt,
      updatedBy: author.id,
    });
  }

  /** Moves the cursor but not the version, like the server does for `isUploaded`. */
  setFields(id: string, values: Fields): FakeRow {
    const stored = this.requireStoredRow(id);
    stored.row = { ...stored.row, ...values };
    stored.cursor = ++this.cursor;
    return stored.row;
  }

  remove(author: Account, id: string): void {
    const stored = this.storedRows.get(id);
    if (!stored || stored.isDeleted) return;
    stored.isDeleted = true;
    stored.cursor = ++this.cursor;
    for (const { entity, field, onDelete } of REFERENCES) {
      for (const row of this.list(entity).filter((candidate) => candidate[field] === id)) {
        if (onDelete === 'cascade') this.remove(author, row.id);
        else this.update(author, row.id, { [field]: null });
      }
    }
  }

  requireMembership(user: Account, projectId: unknown): FakeRow {
    const membership = this.list('membership').find(
      (row) => row.projectId === projectId && row.userId === user.id,
    );
    if (!membership || !this.find(projectId)) throw new HttpError(403, 'membership_required');
    return membership;
  }

  applyItem(user: Account, item: FakeItem): FakeRow | null {
    if (!this.appliedResults.has(item.id))
      this.appliedResults.set(item.id, this.applyNewItem(user, item));
    return this.appliedResults.get(item.id) ?? null;
  }

  listProjects(user: Account): Fields[] {
    return this.list('membership')
      .filter((row) => row.userId === user.id && this.find(row.projectId))
      .map(({ projectId, role }) => ({
        ...this.find(projectId),
        role,
        cursor: this.listChanges(String(projectId), 0).at(-1)?.cursor,
      }));
  }

  getSyncPage(projectId: string, since: number): Fields {
    const pending = this.listChanges(projectId, since);
    const page = pending.slice(0, this.pageSize);
    const getRows = (entity: EntityName) =>
      page.filter((stored) => stored.entity === entity && !stored.isDeleted).map(({ row }) => row);
    return {
      cursor: page.at(-1)?.cursor ?? since,
      latestCursor: pending.at(-1)?.cursor ?? since,
      hasMore: pending.length > page.length,
      changes: {
        users: this.accounts.map(({ id, displayName }) => ({ id, displayName })),
        ...Object.fromEntries(ENTITY_NAMES.map((entity) => [`${entity}s`, getRows(entity)])),
      },
      removed: page
        .filter(({ isDeleted }) => isDeleted)
        .map(({ entity, row }) => ({ entity, id: row.id })),
    };
  }

  getHistoryPage(projectId: string, since: number): Fields {
    const entries = this.historyEntries.filter((entry) => entry.projectId === projectId);
    return { cursor: entries.length, hasMore: false, entries: entries.slice(since) };
  }

  private listChanges(projectId: string, since: number): StoredRow[] {
    return [...this.storedRows.values()]
      .filter((stored) => stored.projectId === projectId && stored.cursor > since)
      .sort((left, right) => left.cursor - right.cursor);
  }

  private requireStoredRow(id: string): StoredRow {
    const stored = this.storedRows.get(id);
    if (!stored) throw new HttpError(404, 'not_found');
    if (stored.isDeleted) throw new HttpError(410, 'entity_deleted');
    return stored;
  }

  private applyNewItem(user: Account, item: FakeItem): FakeRow | null {
    const { entity, entityId, projectId } = item;
    if (entity === 'project' && item.op === 'create') {
      if (this.find(entityId)) throw new HttpError(422, 'already_exists');
      return this.requireStoredRow(this.createProject(user, item.payload, projectId)).row;
    }
    this.requireMembership(user, projectId);
    if (item.op === 'delete') {
      if (!this.storedRows.has(entityId)) throw new HttpError(404, 'not_found');
      this.remove(user, entityId);
      return null;
    }
    const values = this.resolveReferences(entity, item.payload);
    if (item.op === 'create') {
      if (this.find(entityId)) throw new HttpError(422, 'already_exists');
      const invitation = entity === 'membership' && { email: values.invitedEmail };
      return this.create(user, entity, projectId, { ...values, ...invitation }, entityId);
    }
    const { row } = this.requireStoredRow(entityId);
    if (row.version !== item.baseVersion)
      throw new HttpError(409, 'version_conflict', { current: row });
    return this.update(user, entityId, values);
  }

  private resolveReferences(entity: EntityName, payload: Fields): Fields {
    const values = { ...payload };
    for (const { field, onDelete } of REFERENCES.filter(
      (reference) => reference.entity === entity,
    )) {
      if (!payload[field] || this.find(payload[field])) continue;
      if (!this.storedRows.has(String(payload[field])))
        throw new HttpError(422, 'reference_not_found');
      if (onDelete === 'cascade') throw new HttpError(410, 'parent_deleted');
      values[field] = null;
    }
    return values;
  }

  private applyReport(author: Account, report: FakeRow): void {
    const subject = this.find(report.taskId ?? report.featureId);
    const names = (report.taskId ? ['status', 'progress'] : ['status']).filter(
      (name) => report[name] != null,
    );
    if (subject && names.length > 0) this.update(author, subject.id, pickFields(report, names));
  }
}
