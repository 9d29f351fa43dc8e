import type { FilesAdapter } from '@/device/files/types';
import type { PickedFile } from '@/device/pickers/types';
import { isRasterImage } from '@/domain/documents/fileKind';
import { getExtension, normalizeFileName } from '@/domain/documents/fileName';
import { HEADER_BYTES, matchesSignature } from '@/domain/documents/signatures';
import { normalizeText } from '@/domain/text';

import { zFileRules } from '../api/generated/zod.gen';
import type { FileStore, StoredFile } from './fileStore';
import { readPixelCount } from './pixelCount';

/** The schema's defaults are the server's table of accepted types. */
const FILE_RULES = zFileRules.parse({});
const SHAPEFILE_EXTENSIONS = ['shp', 'shx', 'dbf', 'prj', 'cpg'];

export type FileType = (typeof FILE_RULES.types)[number];

export class FileRejectedError extends Error {
  override name = 'FileRejectedError';

  constructor(
    readonly code:
      | 'unsupported_file_type'
      | 'unsupported_photo'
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
export function findFileType({ name, mime }: PickedFile): FileType | undefined {
  const extension = getExtension(normalizeText(name));
  return FILE_RULES.types.find((type) =>
    extension ? type.extension === extension : type.mime === mime,
  );
}

function requireFileType(source: PickedFile): FileType {
  const fileType = findFileType(source);
  if (fileType) return fileType;
  const isShapefile = SHAPEFILE_EXTENSIONS.includes(getExtension(source.name));
  throw new FileRejectedError(
    isShapefile ? 'shapefile_not_zipped' : 'unsupported_file_type',
    source.name,
  );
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

/** Stores a file that the server will accept, or rejects and leaves nothing behind. */
export async function storePickedFile(
  fileStore: FileStore,
  projectId: string,
  source: PickedFile,
): Promise<StoredFile> {
  const type = requireFileType(source);
  validateSize(source, type);
  const name = normalizeFileName(source.name, type.extension);
  const file = await fileStore.importFile(projectId, { uri: source.uri, name, mime: type.mime });
  try {
    // A picker may report no size.
    validateSize(file, type);
    await validateContent(fileStore.device.files, file, type);
    return file;
  } catch (error) {
    await fileStore.discardFile(file);
    throw error;
  }
}
