import { lightFormat } from 'date-fns/lightFormat';

import type { CameraPhoto } from '@/device/camera/types';
import type { LocationFix } from '@/device/location/types';
import type { PhotoMetadata, PickedFile } from '@/device/pickers/types';
import { isRasterImage } from '@/domain/documents/fileKind';
import { toRecordedPosition } from '@/domain/position';

import type { FileStore, StoredFile } from '../files/fileStore';
import { FileRejectedError, findFileType, storePickedFile } from '../files/pickedFiles';
import type { DocumentFields, Writer } from '../writes/writer';

/** A temporary photo from the camera or the library. */
export type PhotoSource = PickedFile & PhotoMetadata;

/** Plain JSON, so a draft can hold it. */
export interface StoredPhoto extends PhotoMetadata {
  file: StoredFile;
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

/** Moves the unchanged original into the app's storage, where it survives a restart. */
export async function storePhoto(
  fileStore: FileStore,
  projectId: string,
  source: PhotoSource,
): Promise<StoredPhoto> {
  if (!isRasterImage(findFileType(source)?.mime ?? '')) {
    throw new FileRejectedError('unsupported_photo', source.name);
  }
  const { capturedAt, lat, lon, accuracyM } = source;
  const file = await storePickedFile(fileStore, projectId, source);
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
