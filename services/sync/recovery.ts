import { and, eq, min, notExists } from 'drizzle-orm';

import { ENTITY_TABLE_NAMES } from '@/db/entityTables';
import { deleteItems, hasQueuedItem, listRowUpdates, resetFailures } from '@/db/outbox';
import { restartRowAsUnsent, storePulledDeletions, storePulledRows } from '@/db/patches';
import { updateProjectState } from '@/db/projectStates';
import { findLocalPath } from '@/db/queries/localFiles';
import { listRows } from '@/db/rows';
import { documents, historyEntries, localFiles, outboxItems, uploads } from '@/db/schema';
import type { Store } from '@/db/store';
import { markRowsUnconfirmed, takeUnconfirmedIds } from '@/db/unconfirmedRows';
import { insertUpload } from '@/db/uploads';
import { ENTITY_NAMES, FEATURE_STATUSES, type EntityName, type Fields } from '@/domain/entities';

import { ErrorCode } from '../api/errors';
import { getLastRestore } from '../api/generated';
import { zLastRestore } from '../api/generated/zod.gen';
import { validateResponse } from '../api/responses';
import type { UserContext } from '../context';
import { getLabel, parseCreatePayload } from '../writes/payloads';

const DROPPED_ENTITIES: EntityName[] = ['membership', 'export'];
/** Rows that stay on the device even if it cannot resend them, because it may hold the last copy. */
const KEPT_ENTITIES: EntityName[] = ['project', 'fieldReport', 'document', 'scan', 'measurement'];

interface LostRow {
  entity: EntityName;
  row: Fields & { id: string; createdAt: string };
}

/** Resolves to the time of the server's last restore from a backup, or null. */
export async function fetchRestoredAt({ client }: UserContext): Promise<string | null> {
  return validateResponse(zLastRestore, (await getLastRestore({ client })).data).restoredAt;
}

/** Restarts the pull. Rows that it does not deliver again were lost by the server. */
export function startRecovery(store: Store, projectId: string): void {
  markRowsUnconfirmed(store.db, projectId);
  store.db.delete(historyEntries).where(eq(historyEntries.projectId, projectId)).run();
  store.markChanged('historyEntries');
  updateProjectState(store, projectId, {
    isRecovering: true,
    cursor: 0,
    historyCursor: 0,
    historySyncedCursor: 0,
  });
}

/** Queues the user's own lost rows and files again. Call it inside a transaction. */
export function finishRecovery(context: UserContext, projectId: string): void {
  const { store } = context;
  const resentRows: LostRow[] = [];
  for (const entity of ENTITY_NAMES) {
    const rows = listRows(store.db, entity, takeUnconfirmedIds(store.db, projectId, entity));
    rows.sort((left, right) => left.createdAt.localeCompare(right.createdAt));
    const otherRows: LostRow['row'][] = [];
    for (const row of rows) {
      if (canResendRow(context, { entity, row })) resentRows.push({ entity, row });
      else otherRows.push(row);
    }
    if (KEPT_ENTITIES.includes(entity)) {
      storePulledRows(store, entity, otherRows.map(createUnsentRow));
    } else {
      const ids = otherRows.map(({ id }) => id);
      storePulledDeletions(store, entity, ids);
    }
    store.markChanged(ENTITY_TABLE_NAMES[entity]);
  }
  queueLostRows(context, projectId, resentRows);
  queueLostFiles(context, projectId);
  resetFailures(store, projectId, [ErrorCode.referenceNotFound, ErrorCode.notFound]);
  updateProjectState(store, projectId, { isRecovering: false });
}

function createUnsentRow(row: LostRow['row']): LostRow['row'] {
  return { ...row, version: 0, isUploaded: false, hasThumbnail: false };
}

/** The server takes the author from the session, so only the author's device resends a row. */
function canResendRow({ store, userId }: UserContext, { entity, row }: LostRow): boolean {
  const isOwnRow = (row.authorId ?? row.uploadedBy ?? row.createdBy) === userId;
  const lacksFile = entity === 'document' && !findLocalPath(store.db, String(row.fileRef));
  return !DROPPED_ENTITIES.includes(entity) && isOwnRow && !row.importId && !lacksFile;
}

function createPayload({ entity, row }: LostRow): Fields {
  // A report whose task was deleted still holds a task status, which a feature cannot take.
  const hasOrphanedStatus =
    entity === 'fieldReport' &&
    !row.taskId &&
    !FEATURE_STATUSES.some((status) => status === row.status);
  return parseCreatePayload(entity, hasOrphanedStatus ? { ...row, status: null } : row);
}

/** The items precede the whole outbox, whose items may need these rows. */
function queueLostRows({ store, device }: UserContext, projectId: string, lostRows: LostRow[]) {
  const { db } = store;
  const isSeriesPhoto = ({ entity, row }: LostRow) => entity === 'document' && row.scanId !== null;
  const orderedRows = [
    ...lostRows.filter((lostRow) => !isSeriesPhoto(lostRow)),
    ...lostRows.filter(isSeriesPhoto),
  ].filter(({ row }) => !hasQueuedItem(db, row.id, 'create'));
  const first = db
    .select({ sequence: min(outboxItems.sequence) })
    .from(outboxItems)
    .get();
  const firstSequence = (first?.sequence ?? 0) - orderedRows.length;

  for (const [index, { entity, row }] of orderedRows.entries()) {
    const item = { id: device.ids.createUuid(), projectId, entity, entityId: row.id };
    db.insert(outboxItems)
      .values({
        ...item,
        sequence: firstSequence + index,
        op: 'create',
        label: getLabel(row),
        changedAt: row.createdAt,
        payload: createPayload({ entity, row }),
      })
      .run();
    // The payload already includes the row's queued updates.
    deleteItems(
      store,
      listRowUpdates(db, row.id).map(({ id }) => id),
    );
    restartRowAsUnsent(store, item, createUnsentRow(row));
  }
  store.markChanged('outboxItems');
}

/** Also covers a document that the backup holds from before its file arrived. */
function queueLostFiles({ store, userId }: UserContext, projectId: string): void {
  const { db } = store;
  const upload = db
    .select({ fileId: uploads.fileId })
    .from(uploads)
    .where(eq(uploads.fileId, documents.fileRef));
  const files = db
    .select({
      fileId: localFiles.fileId,
      path: localFiles.path,
      sizeBytes: localFiles.sizeBytes,
      mime: documents.mime,
      sha256: documents.sha256,
    })
    .from(documents)
    .innerJoin(localFiles, eq(localFiles.fileId, documents.fileRef))
    .where(
      and(
        eq(documents.projectId, projectId),
        eq(documents.uploadedBy, userId),
        eq(documents.isUploaded, false),
        notExists(upload),
      ),
    )
    .groupBy(localFiles.fileId)
    .all();
  for (const { sha256, ...file } of files) {
    // The path keeps the extension that decides the type; the document may have been renamed.
    const name = file.path.slice(file.path.lastIndexOf('/') + 1);
    if (sha256) insertUpload(store, { ...file, name, sha256, projectId, purpose: 'document' });
  }
}
