import { and, eq, exists, gt, ne, or } from 'drizzle-orm';

import { LARGE_FILE_BYTES, requiresWifi } from '@/domain/transfers';

import { documents, projects, uploads } from './schema';
import type { Store } from './store';
import type { Database, Upload } from './types';

type NewUpload = Pick<
  Upload,
  'fileId' | 'projectId' | 'purpose' | 'path' | 'name' | 'mime' | 'sizeBytes' | 'sha256'
>;

export function insertUpload(store: Store, upload: NewUpload): void {
  const createdAt = new Date().toISOString();
  store.db
    .insert(uploads)
    .values({ ...upload, createdAt, requiresWifi: requiresWifi(upload.sizeBytes) })
    .run();
  store.markChanged('uploads');
}

export function findUpload(db: Database, fileId: string): Upload | undefined {
  return db.select().from(uploads).where(eq(uploads.fileId, fileId)).get();
}

export function hasPendingDocumentUpload(db: Database, projectId: string): boolean {
  const upload = db
    .select({ fileId: uploads.fileId })
    .from(uploads)
    .innerJoin(documents, eq(documents.fileRef, uploads.fileId))
    .where(and(eq(uploads.projectId, projectId), eq(uploads.state, 'pending')))
    .limit(1)
    .get();
  return upload !== undefined;
}

/** Uploads whose rows have reached the server. Small files come first, so no photo waits for a scan. */
export function listSendableUploads(
  db: Database,
  isOnWifi: boolean,
): Pick<Upload, 'fileId' | 'nextAttemptAt'>[] {
  const sentProject = db
    .select({ id: projects.id })
    .from(projects)
    .where(and(eq(projects.id, uploads.projectId), gt(projects.version, 0)));
  const sentDocument = db
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.fileRef, uploads.fileId), gt(documents.version, 0)));
  return db
    .select({ fileId: uploads.fileId, nextAttemptAt: uploads.nextAttemptAt })
    .from(uploads)
    .where(
      and(
        eq(uploads.state, 'pending'),
        isOnWifi ? undefined : eq(uploads.requiresWifi, false),
        exists(sentProject),
        or(ne(uploads.purpose, 'document'), exists(sentDocument)),
      ),
    )
    .orderBy(gt(uploads.sizeBytes, LARGE_FILE_BYTES), uploads.requiresWifi, uploads.sequence)
    .all();
}
