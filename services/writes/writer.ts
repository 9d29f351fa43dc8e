import { eq, inArray, sum } from 'drizzle-orm';

import { computePatches, type Change } from '@/db/effects';
import { addPatches } from '@/db/patches';
import { findRow, upsertRows } from '@/db/rows';
import { documents, localFiles, outboxItems, projectStates, uploads } from '@/db/schema';
import type { Store } from '@/db/store';
import type { EntityRows, OutboxItem } from '@/db/types';
import { insertUpload } from '@/db/uploads';
import type { IdAdapter } from '@/device/system/types';
import type { EntityName, Fields, FilePurpose } from '@/domain/entities';
import { getChangedFields, pickFields } from '@/domain/merge';
import { normalizeText } from '@/domain/text';
import { requiresWifi } from '@/domain/transfers';

import type { CurrentUser } from '../auth/session';
import type { StoredFile } from '../files/fileStore';
import { RowNotFoundError } from './errors';
import {
  getLabel,
  parseCreatePayload,
  parseUpdatePayload,
  type CreatePayload,
  type UpdatableEntity,
  type UpdatePayload,
} from './payloads';

export type DocumentFields = Omit<
  CreatePayload<'document'>,
  'name' | 'mime' | 'sizeBytes' | 'fileRef' | 'sha256'
> & { name?: string };

type NewItem = Change &
  Pick<OutboxItem, 'id' | 'label'> &
  Partial<Pick<OutboxItem, 'baseVersion' | 'baseValues'>>;

interface WriterOptions {
  store: Store;
  ids: IdAdapter;
  user: Pick<CurrentUser, 'id' | 'email'>;
  /** Called for each queued item or file, possibly inside a transaction. */
  onWrite(): void;
}

function getProjectId(row: EntityRows[EntityName]): string {
  return 'projectId' in row ? row.projectId : row.id;
}

/** Every local change: each method writes rows and their outbox item in one transaction. */
export class Writer {
  private readonly store: Store;

  constructor(private readonly options: WriterOptions) {
    this.store = options.store;
  }

  /** Makes several writes atomic. `operation` must be synchronous. */
  transaction<Result>(operation: () => Result): Result {
    return this.store.transaction(operation);
  }

  createProject(payload: CreatePayload<'project'>): string {
    const { ids, user } = this.options;
    const projectId = ids.createUuid();
    this.transaction(() => {
      this.store.db.insert(projectStates).values({ projectId, role: 'manager' }).run();
      this.store.markChanged('projectStates');
      const item = this.createRowItem('project', projectId, projectId, payload);
      this.enqueueItems([item]);
      // Stands in for the membership that the server creates, until that one is pulled.
      const id = ids.createUuid();
      const timestamps = { createdAt: item.changedAt, updatedAt: item.changedAt };
      const fields = {
        id,
        projectId,
        userId: user.id,
        email: user.email,
        role: 'manager',
        state: 'active',
        ...timestamps,
      };
      addPatches(this.store, [
        { itemId: item.id, projectId, entity: 'membership', entityId: id, op: 'create', fields },
      ]);
    });
    return projectId;
  }

  create<Entity extends Exclude<EntityName, 'project'>>(
    entity: Entity,
    projectId: string,
    payload: CreatePayload<Entity>,
    id = this.options.ids.createUuid(),
  ): string {
    this.transaction(() => {
      this.requireRow('project', projectId);
      const fields = entity === 'fieldReport' ? this.completeReport(payload) : payload;
      this.enqueueItems([this.createRowItem(entity, projectId, id, fields)]);
    });
    return id;
  }

  /** Like `create` for each payload, with a constant number of SQL statements. */
  createTasks(projectId: string, payloads: CreatePayload<'task'>[]): void {
    this.transaction(() => {
      this.requireRow('project', projectId);
      this.enqueueItems(
        payloads.map((payload) =>
          this.createRowItem('task', projectId, this.options.ids.createUuid(), payload),
        ),
      );
    });
  }

  /**
   * Queues the fields of `changes` that differ from `original`, the row as the user saw it when
   * they began to edit. It defaults to the current row.
   */
  update<Entity extends UpdatableEntity>(
    entity: Entity,
    id: string,
    changes: UpdatePayload<Entity>,
    original?: EntityRows[Entity],
  ): void {
    this.transaction(() => {
      const row = original ?? this.requireRow(entity, id);
      const payload = getChangedFields(row, parseUpdatePayload(entity, changes));
      const fieldNames = Object.keys(payload);
      if (fieldNames.length === 0) return;
      const item = this.createItem({
        projectId: getProjectId(row),
        entity,
        entityId: id,
        op: 'update',
        payload,
        label: getLabel({ ...row, ...payload }),
        baseVersion: row.version,
        baseValues: pickFields(row, fieldNames),
      });
      this.enqueueItems([item]);
    });
  }

  remove(entity: Exclude<EntityName, 'fieldReport' | 'comment'>, id: string): void {
    this.transaction(() => {
      const row = findRow(this.store.db, entity, id);
      if (!row) return;
      const item = this.createItem({
        projectId: getProjectId(row),
        entity,
        entityId: id,
        op: 'delete',
        payload: {},
        label: getLabel(row),
      });
      this.enqueueItems([item]);
    });
  }

  /** Creates a document and queues its file. Returns the document's id. */
  createDocument(projectId: string, file: StoredFile, fields: DocumentFields): string {
    const { fileId, path, name, mime, sizeBytes, sha256 } = file;
    return this.transaction(() => {
      const payload = {
        ...fields,
        name: fields.name ?? name,
        mime,
        sizeBytes,
        sha256,
        fileRef: fileId,
      };
      const documentId = this.create('document', projectId, payload);
      this.store.db.insert(localFiles).values({ fileId, projectId, path, sizeBytes }).run();
      this.store.markChanged('localFiles');
      this.queueUpload(projectId, file, 'document');
      if (fields.scanId) this.applyWifiRuleToSeries(fields.scanId);
      return documentId;
    });
  }

  queueUpload(projectId: string, file: StoredFile, purpose: FilePurpose): void {
    insertUpload(this.store, { ...file, name: normalizeText(file.name), projectId, purpose });
    this.options.onWrite();
  }

  /** The photos of a series are small, but count as one file for the Wi-Fi rule. */
  private applyWifiRuleToSeries(scanId: string): void {
    const { db } = this.store;
    const isInSeries = eq(documents.scanId, scanId);
    const series = db
      .select({ sizeBytes: sum(documents.sizeBytes).mapWith(Number) })
      .from(documents)
      .where(isInSeries)
      .get();
    if (!requiresWifi(series?.sizeBytes ?? 0)) return;
    const fileIds = db.select({ fileId: documents.fileRef }).from(documents).where(isInSeries);
    db.update(uploads).set({ requiresWifi: true }).where(inArray(uploads.fileId, fileIds)).run();
  }

  private requireRow<Entity extends EntityName>(entity: Entity, id: string): EntityRows[Entity] {
    const row = findRow(this.store.db, entity, id);
    if (!row) throw new RowNotFoundError(entity, id);
    return row;
  }

  /** A report is saved even if its task or feature was deleted while the form was open. */
  private completeReport(report: Fields): Fields {
    const { db } = this.store;
    const task = report.taskId ? findRow(db, 'task', String(report.taskId)) : undefined;
    const featureId = task?.featureId ?? report.featureId;
    const feature = featureId ? findRow(db, 'feature', String(featureId)) : undefined;
    return {
      ...report,
      featureId,
      capturedAt: report.capturedAt ?? new Date().toISOString(),
      subjectName: task?.title ?? report.subjectName ?? feature?.name,
    };
  }

  private createRowItem(
    entity: EntityName,
    projectId: string,
    entityId: string,
    fields: Fields,
  ): NewItem {
    const payload = parseCreatePayload(entity, fields);
    return this.createItem({
      projectId,
      entity,
      entityId,
      op: 'create',
      payload,
      label: getLabel(payload),
    });
  }

  private createItem(values: Omit<NewItem, 'id' | 'changedAt'>): NewItem {
    return { ...values, id: this.options.ids.createUuid(), changedAt: new Date().toISOString() };
  }

  /** The effects of all `items` are computed from the same rows, so none may depend on another. */
  private enqueueItems(items: NewItem[]): void {
    const { user, onWrite } = this.options;
    const { db } = this.store;
    upsertRows(db, outboxItems, items);
    this.store.markChanged('outboxItems');
    const patches = items.flatMap((item) =>
      computePatches(db, item, user.id).map((patch) => ({
        ...patch,
        itemId: item.id,
        projectId: item.projectId,
      })),
    );
    addPatches(this.store, patches);
    onWrite();
  }
}
