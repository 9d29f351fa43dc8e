import { and, eq, notExists, type SQLWrapper } from 'drizzle-orm';

import { documents, exportJobs, localFiles, outboxItems, pinnedFiles, uploads } from '@/db/schema';

import type { UserContext } from '../context';

/** Removes the files and uploads of documents that were deleted or discarded. */
export async function removeOrphanedFiles(
  { store, device }: UserContext,
  projectId: string,
): Promise<void> {
  const { db } = store;
  // Discarding a queued delete restores its documents, which then need their files.
  const queuedDelete = db
    .select({ id: outboxItems.id })
    .from(outboxItems)
    .where(and(eq(outboxItems.projectId, projectId), eq(outboxItems.op, 'delete')))
    .get();
  if (queuedDelete) return;

  const isUnreferenced = (fileId: SQLWrapper) =>
    and(
      notExists(
        db.select({ id: documents.id }).from(documents).where(eq(documents.fileRef, fileId)),
      ),
      notExists(
        db.select({ id: exportJobs.id }).from(exportJobs).where(eq(exportJobs.fileRef, fileId)),
      ),
    );
  const orphans = db
    .select()
    .from(localFiles)
    .where(and(eq(localFiles.projectId, projectId), isUnreferenced(localFiles.fileId)))
    .all();

  for (const { fileId, path } of orphans) {
    store.transaction(() => {
      db.delete(uploads).where(eq(uploads.fileId, fileId)).run();
      db.delete(pinnedFiles).where(eq(pinnedFiles.fileId, fileId)).run();
      db.delete(localFiles).where(eq(localFiles.fileId, fileId)).run();
      store.markChanged('uploads', 'pinnedFiles', 'localFiles');
    });
    await device.files.remove(path);
  }
}
