import { lightFormat } from 'date-fns/lightFormat';

import type { CameraPhoto } from '@/device/camera/types';
import type { LocationFix } from '@/device/location/types';
import type { PhotoMetadata, PickedFile } from '@/device/pickers/types';
import { isRasterImage } from '@/domain/documents/fileKind';
import { MAX_FILE_BYTES } from '@/domain/fileLimits';
import { toRecordedPosition } from '@/domain/position';

import type { FileStore, StoredFile } from '../files/fileStore';
import type { DocumentFields, Writer } from '../writes/writer';

const PHOTO_EXTENSION_PATTERN = /\.(jpe?g|png|hei[cf]|webp|tiff?)$/i;

/** A temporary photo from the camera or the library. */
export type PhotoSource = PickedFile & PhotoMetadata;

/** Plain JSON, so a draft can hold it. */
export interface StoredPhoto extends PhotoMetadata {
  file: StoredFile;
}

export class PhotoRejectedError extends Error {
  constructor(
    readonly code: 'unsupported_photo' | 'photo_too_large',
    { name, mime, sizeBytes }: PickedFile,
  ) {
    super(`Photo rejected: code=${code}, name=${name}, mime=${mime}, sizeBytes=${sizeBytes}`);
    this.name = 'PhotoRejectedError';
  }
}

export function describeCameraPhoto(
  photo: CameraPhoto,
  fix: LocationFix | null,
  capturedAt: Date,
): PhotoSource {
  return {
    uri: photo.uri,
    name: `IMG_${lightFormat(capturedAt, 'yyyyMMdd_HHmmss')}.jpg`,
    mime: 'image/jpeg',
    sizeBytes: null,
    capturedAt: capturedAt.toISOString(),
    ...toRecordedPosition(fix, capturedAt.getTime()),
  };
}

/** Like the server, trusts the extension and uses the MIME type only for a name without one. */
function isSupportedPhoto({ name, mime, sizeBytes }: PickedFile): boolean {
  if (sizeBytes === 0) return false;
  const hasExtension = /\.[a-z][a-z0-9]*$/i.test(name);
  return hasExtension ? PHOTO_EXTENSION_PATTERN.test(name) : isRasterImage(mime ?? '');
}

/** Moves the unchanged original into the app's storage, where it survives a restart. */
export async function storePhoto(
  fileStore: FileStore,
  projectId: string,
  source: PhotoSource,
): Promise<StoredPhoto> {
  if (!isSupportedPhoto(source)) throw new PhotoRejectedError('unsupported_photo', source);
  if ((source.sizeBytes ?? 0) > MAX_FILE_BYTES) {
    throw new PhotoRejectedError('photo_too_large', source);
  }
  const { uri, name, mime, capturedAt, lat, lon, accuracyM } = source;
  const file = await fileStore.importFile(projectId, { uri, name, mime: mime ?? 'image/jpeg' });
  return { file, capturedAt, lat, lon, accuracyM };
}

/** Creates the photo's document, by default in Photos, and queues its upload. */
export function createPhotoDocument(
  writer: Writer,
  projectId: string,
  { file, ...metadata }: StoredPhoto,
  fields: Partial<DocumentFields> = {},
): string {
  return writer.createDocument(projectId, file, { folder: 'photos', ...metadata, ...fields });
}
