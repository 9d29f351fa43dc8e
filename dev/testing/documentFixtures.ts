import { randomUUID } from 'node:crypto';

import { upsertEntityRows } from '@/db/rows';
import type { Document } from '@/db/types';
import type { FilesAdapter } from '@/device/files/types';
import type { PickedFile } from '@/device/pickers/types';
import type { UserServices } from '@/services/createUserServices';

const TIMESTAMP = '2027-01-11T08:00:00.000Z';

/** A picker's result. A string `content` is written one byte per character. */
export async function createPickedFile(
  files: FilesAdapter,
  name: string,
  content: string | Uint8Array = '%PDF-1.7',
): Promise<PickedFile> {
  const bytes = typeof content === 'string' ? Buffer.from(content, 'latin1') : content;
  const path = `picked/${randomUUID()}`;
  await files.writeBytes(path, bytes);
  return { uri: files.getUri(path), name, mime: null, sizeBytes: bytes.length };
}

/** Stores rows as a pull does. By default each is a colleague's uploaded plan. */
export function seedDocuments(
  { db, writer }: UserServices,
  projectId: string,
  overrides: Partial<Document>[],
): string[] {
  const rows = overrides.map((fields) => ({
    id: randomUUID(),
    projectId,
    version: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    uploadedBy: randomUUID(),
    folder: 'plans',
    name: 'Plan.pdf',
    mime: 'application/pdf',
    sizeBytes: 1000,
    fileRef: randomUUID(),
    tags: [],
    isUploaded: true,
    ...fields,
  }));
  writer.transaction(() => upsertEntityRows(db, 'document', rows));
  return rows.map(({ id }) => id);
}
