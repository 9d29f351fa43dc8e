import type { Link } from '@/db/queries/links';
import type { FilesAdapter } from '@/device/files/types';
import type { PhotoMetadata, PickedFile } from '@/device/pickers/types';
import { getDefaultFolder, isRasterImage } from '@/domain/documents/fileKind';
import { getExtension, normalizeFileName } from '@/domain/documents/fileName';
import { HEADER_BYTES, matchesSignature } from '@/domain/documents/signatures';
import type { Folder } from '@/domain/entities';
import { normalizeText } from '@/domain/text';

import { zFileRules } from '../api/generated/zod.gen';
import type { FileStore, StoredFile } from '../files/fileStore';
import type { Writer } from '../writes/writer';
import { readPixelCount } from './pixelCount';

/** The schema's defaults are the server's table of accepted types. */
const FILE_RULES = zFileRules.parse({});

type FileType = (typeof FILE_RULES.types)[number];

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
  files: FilesAdapter;
  fileStore: FileStore;
  writer: Writer;
}

export class FileRejectedError extends Error {
  override name = 'FileRejectedError';

  constructor(
    readonly code:
      | 'unsupported_file_type'
      | 'shapefile_not_zipped'
      | 'empty_file'
      | 'file_too_large'
      | 'file_content_mismatch'
      | 'image_too_large',
    fileName: string,
  ) {
    super(`File rejected: code=${code}, name=${fileName}`);
  }
}

/** Like the server, trusts the extension and uses the MIME type only for a name without one. */
function requireFileType({ name, mime }: PickedFile): FileType {
  const extension = getExtension(normalizeText(name));
  const fileType = FILE_RULES.types.find((type) =>
    extension ? type.extension === extension : type.mime === mime,
  );
  if (fileType) return fileType;
  const code = extension === 'shp' ? 'shapefile_not_zipped' : 'unsupported_file_type';
  throw new FileRejectedError(code, name);
}

function validateSize({ name, sizeBytes }: Pick<PickedFile, 'name' | 'sizeBytes'>, type: FileType) {
  if (sizeBytes === 0) throw new FileRejectedError('empty_file', name);
  if ((sizeBytes ?? 0) > type.maxBytes) throw new FileRejectedError('file_too_large', name);
}

async function validateContent(files: FilesAdapter, file: StoredFile, type: FileType) {
  const length = Math.min(HEADER_BYTES, file.sizeBytes);
  const header = await files.readBytes(file.path, { offset: 0, length });
  if (!matchesSignature(type.extension, header)) {
    throw new FileRejectedError('file_content_mismatch', file.name);
  }
  const pixelCount = isRasterImage(type.mime) ? await readPixelCount(files, file) : null;
  if ((pixelCount ?? 0) > FILE_RULES.maxImagePixels) {
    throw new FileRejectedError('image_too_large', file.name);
  }
}

/** Stores and queues the file, or rejects and leaves nothing behind. Resolves to the document id. */
export async function addDocument(
  { files, fileStore, writer }: AddContext,
  source: DocumentSource,
  { projectId, folder, featureId, taskId }: Destination,
): Promise<string> {
  const type = requireFileType(source);
  validateSize(source, type);
  const { uri, capturedAt, lat, lon, accuracyM } = source;
  const name = normalizeFileName(source.name, type.extension);
  const file = await fileStore.importFile(projectId, { uri, name, mime: type.mime });
  try {
    // A picker may report no size.
    validateSize(file, type);
    await validateContent(files, file, type);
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
