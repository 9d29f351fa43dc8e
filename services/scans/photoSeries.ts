import { createPhotoDocument, type StoredPhoto } from '@/services/photos/storePhoto';

import { getDraftKey, resolveLink, type ScanContext, type SeriesDraft } from './scanDraft';

export const MAX_SERIES_BYTES = 2 * 1024 ** 3;
export const MIN_SERIES_PHOTO_COUNT = 2;

export class SeriesTooLargeError extends Error {
  readonly code = 'series_too_large';
}

export function getSeriesBytes(photos: StoredPhoto[]): number {
  return photos.reduce((sum, photo) => sum + photo.file.sizeBytes, 0);
}

/** Replaces the photo at `index`, or appends at `photos.length`. Throws over the size limit. */
export function putPhoto(photos: StoredPhoto[], index: number, photo: StoredPhoto): StoredPhoto[] {
  const nextPhotos = [...photos.slice(0, index), photo, ...photos.slice(index + 1)];
  const sizeBytes = getSeriesBytes(nextPhotos);
  if (sizeBytes > MAX_SERIES_BYTES) {
    throw new SeriesTooLargeError(`sizeBytes=${sizeBytes} exceeds ${MAX_SERIES_BYTES}.`);
  }
  return nextPhotos;
}

export function movePhoto(
  photos: StoredPhoto[],
  fromIndex: number,
  toIndex: number,
): StoredPhoto[] {
  const nextPhotos = [...photos];
  nextPhotos.splice(toIndex, 0, ...nextPhotos.splice(fromIndex, 1));
  return nextPhotos;
}

/** The cover carries the name of the series; the other photos add their number. */
export function getPhotoName(seriesName: string, index: number): string {
  return index === 0
    ? `${seriesName}.jpg`
    : `${seriesName} ${String(index + 1).padStart(3, '0')}.jpg`;
}

/** Saves all photos as one scan, in one transaction, and returns the scan's id. */
export function savePhotoSeries(context: ScanContext, draft: SeriesDraft): string {
  const { projectId, writer, drafts } = context;
  const [cover, ...otherPhotos] = draft.photos;
  if (!cover) throw new Error('draft.photos is empty.');
  const link = resolveLink(context, draft.link);

  function createPhoto(photo: StoredPhoto, sortOrder: number, scanId?: string) {
    const name = getPhotoName(draft.name, sortOrder);
    return createPhotoDocument(writer, projectId, photo, {
      ...link,
      folder: 'scans',
      name,
      sortOrder,
      scanId,
    });
  }

  return writer.transaction(() => {
    const scanId = writer.create('scan', projectId, {
      ...link,
      ...draft.position,
      documentId: createPhoto(cover, 0),
      format: 'photoset',
      capturedAt: draft.capturedAt,
    });
    otherPhotos.forEach((photo, index) => createPhoto(photo, index + 1, scanId));
    drafts.remove(getDraftKey(projectId));
    return scanId;
  });
}
