import { createHash, randomUUID } from 'node:crypto';

import { findRow } from '@/db/rows';
import type { Document } from '@/db/types';

import type { createSignedInServices } from './services';

type Context = Pick<
  Awaited<ReturnType<typeof createSignedInServices>>,
  'server' | 'colleague' | 'projectId' | 'user'
>;

/** A colleague's document that is synced to the phone, while its file is only on the server. */
export async function createRemoteDocument(
  { server, colleague, projectId, user }: Context,
  fields: Partial<Document> = {},
): Promise<Document> {
  const bytes = Buffer.alloc(fields.sizeBytes ?? 1000);
  const fileRef = randomUUID();
  server.files.write(fileRef, bytes);
  const { id } = server.rows.create(colleague, 'document', projectId, {
    folder: 'plans',
    name: 'Plan.pdf',
    mime: 'application/pdf',
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    fileRef,
    ...fields,
  });
  server.rows.setFields(id, { isUploaded: fields.isUploaded ?? true });
  await user.sync.syncNow();
  return findRow(user.db, 'document', id)!;
}
