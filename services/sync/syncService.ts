import { eq } from 'drizzle-orm';

import { findItem, updateItem } from '@/db/outbox';
import { findProjectState } from '@/db/projectStates';
import { isInList } from '@/db/rows';
import { documents, removalNotices } from '@/db/schema';
import { INITIAL_RETRY_STATE } from '@/domain/backoff';

import type { UserContext } from '../context';
import { removeOrphanedFiles } from '../files/orphans';
import type { UploadQueue } from '../uploads/uploadQueue';
import type { Writer } from '../writes/writer';
import { deleteDiscardedRows, recordDiscardedRow } from './discardedRows';
import type { PendingItem } from './pendingItems';
import { deleteProjectRows, isProjectUnsent } from './removal';
import { discardItems, keepMine, keepTheirs } from './resolutions';
import type { SyncEngine } from './syncEngine';
import { writeUnsentData } from './unsentData';

/** What the user can do about sync and its pending items. */
export class SyncService {
  readonly status: SyncEngine['status'];

  constructor(
    private readonly context: UserContext,
    private readonly engine: SyncEngine,
    private readonly uploadQueue: UploadQueue,
    private readonly writer: Writer,
  ) {
    this.status = engine.status;
  }

  /** Pushes and pulls rows. Never rejects; `status` has the outcome. */
  syncNow(): Promise<void> {
    return this.engine.requestFullSync();
  }

  /** Like `syncNow`, and also waits for the uploads that can run now. */
  async syncWithFiles(): Promise<void> {
    await this.syncNow();
    await this.uploadQueue.worker.request();
    await this.engine.worker.request();
  }

  retry({ itemIds, fileIds }: PendingItem): void {
    const { store } = this.context;
    store.transaction(() => {
      for (const id of itemIds) {
        if (findItem(store.db, id)?.state === 'conflict') continue;
        updateItem(store, id, INITIAL_RETRY_STATE);
      }
      fileIds.forEach((fileId) => this.uploadQueue.retry(fileId));
    });
    void this.engine.worker.request();
  }

  /** Overrides the Wi-Fi rule for the item's files. */
  sendNow({ fileIds }: PendingItem): void {
    this.context.store.transaction(() =>
      fileIds.forEach((fileId) => this.uploadQueue.allowCellular(fileId)),
    );
  }

  discard(item: PendingItem): void {
    const { store, device } = this.context;
    this.discardRows(item);
    const cleanup = findProjectState(store.db, item.projectId)
      ? removeOrphanedFiles(this.context, item.projectId)
      : this.context.fileStore.removeProjectDirectory(item.projectId);
    cleanup.catch(device.crashReporter.captureError);
    void this.engine.worker.request();
  }

  resolveConflict({ itemIds }: PendingItem, choice: 'mine' | 'theirs'): void {
    const resolve = choice === 'mine' ? keepMine : keepTheirs;
    itemIds.forEach((id) => resolve(this.context.store, id));
    void this.engine.worker.request();
  }

  writeUnsentData(): ReturnType<typeof writeUnsentData> {
    return writeUnsentData(this.context);
  }

  dismissRemovalNotice(projectId: string): void {
    const { store } = this.context;
    store.db.delete(removalNotices).where(eq(removalNotices.projectId, projectId)).run();
    store.markChanged('removalNotices');
  }

  private discardRows({ projectId, entity, op, itemIds, fileIds }: PendingItem): void {
    const { store } = this.context;
    // `item` may be older than the outbox: the project may have been sent since.
    if (entity === 'project' && op === 'create' && isProjectUnsent(store.db, projectId)) {
      return deleteProjectRows(store, projectId);
    }
    store.transaction(() => {
      discardItems(store, itemIds);
      store.db
        .select({ id: documents.id })
        .from(documents)
        .where(isInList(documents.fileRef, fileIds))
        .all()
        .forEach(({ id }) =>
          recordDiscardedRow(store.db, { projectId, entity: 'document', entityId: id }),
        );
      fileIds.forEach((fileId) => this.uploadQueue.cancel(fileId));
      deleteDiscardedRows(this.context, this.writer, projectId);
    });
  }
}
