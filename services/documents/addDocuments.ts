import type { Link } from '@/db/queries/links';
import type { PhotoMetadata, PickedFile } from '@/device/pickers/types';
import { getDefaultFolder } from '@/domain/documents/fileKind';
import type { Folder } from '@/domain/entities';

import type { FileStore } from '../files/fileStore';
import { storePickedFile } from '../files/pickedFiles';
import type { Writer } from '../writes/writer';

export type DocumentSource = PickedFile & Partial<PhotoMetadata>;

export interface Destination extends Partial<Link> {
  projectId: string;
  /** Defaults to the folder for the file's type. */
  folder?: Folder;
}

export interface AddResult {
  addedCount: number;
  failures: { name: string; error: unknown }[];
}

interface AddContext {
  fileStore: FileStore;
  writer: Writer;
}

/** Stores and queues the file, or rejects and leaves nothing behind. Resolves to the document id. */
export async function addDocument(
  { fileStore, writer }: AddContext,
  source: DocumentSource,
  { projectId, folder, featureId, taskId }: Destination,
): Promise<string> {
  const { capturedAt, lat, lon, accuracyM } = source;
  const file = await storePickedFile(fileStore, projectId, source);
  try {
    return writer.createDocument(projectId, file, {
      folder: folder ?? getDefaultFolder(file),
      featureId,
      taskId,
      capturedAt,
      lat,
      lon,
      accuracyM,
    });
  } catch (error) {
    await fileStore.discardFile(file);
    throw error;
  }
}

/** One failure does not stop the remaining `sources`. */
export async function addDocuments(
  context: AddContext,
  sources: DocumentSource[],
  destination: Destination,
): Promise<AddResult> {
  const failures: AddResult['failures'] = [];
  for (const source of sources) {
    await addDocument(context, source, destination).catch((error: unknown) =>
      failures.push({ name: source.name, error }),
    );
  }
  return { addedCount: sources.length - failures.length, failures };
}
