import { and, eq, notExists, type SQLWrapper } from 'drizzle-orm';

import { findProjectState } from '@/db/projectStates';
import {
  documents,
  exportJobs,
  keyValues,
  localFiles,
  outboxItems,
  pinnedFiles,
  uploads,
} from '@/db/schema';
import type { Database } from '@/db/types';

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

function listUnreferencedPaths(db: Database, paths: string[]): string[] {
  const files = [localFiles, uploads].flatMap((table) =>
    db.select({ path: table.path }).from(table).all(),
  );
  const recordedPaths = new Set(files.map(({ path }) => path));
  const draftsJson = JSON.stringify(db.select({ value: keyValues.value }).from(keyValues).all());
  return paths.filter((path) => !recordedPaths.has(path) && !draftsJson.includes(path));
}

/** Removes what a crash left behind: the files of a wiped project, and files never queued. */
export async function removeAbandonedFiles({
  store,
  fileStore,
  device: { files },
}: Pick<UserContext, 'store' | 'fileStore' | 'device'>): Promise<void> {
  for (const { name: projectId } of await files.listDirectory(fileStore.getProjectsDirectory())) {
    if (!findProjectState(store.db, projectId)) {
      await files.remove(fileStore.getUnsentArchivePath());
      await fileStore.removeProjectDirectory(projectId);
      continue;
    }
    const directory = fileStore.getFilesDirectory(projectId);
    const paths = (await files.listDirectory(directory)).map(({ name }) => `${directory}/${name}`);
    for (const path of listUnreferencedPaths(store.db, paths)) {
      if (!fileStore.isCreatedSinceLaunch(path)) await files.remove(path);
    }
  }
}
