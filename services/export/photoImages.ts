import type { Document } from '@/db/types';
import { DiskFullError } from '@/device/files/errors';
import type { HeadlessDevice } from '@/device/types';

import type { DownloadService } from '../downloads/downloadService';

/** About 280 dpi at the printed width of 58 mm. */
const IMAGE_OPTIONS = { maxEdge: 640, quality: 0.6 };
const DOWNLOAD_TIMEOUT_MS = 30_000;

interface PhotoImageOptions {
  device: Pick<HeadlessDevice, 'files' | 'imageResizer'>;
  downloads: DownloadService;
  /** A path for one resized image at a time. */
  temporaryPath: string;
  /** Called before each photo; an error that it throws ends the work. */
  onPhoto(index: number): void;
}

/** Each photo's local path, or null if it is not on the phone and did not arrive in time. */
async function fetchPhotoPaths(downloads: DownloadService, photos: Document[]) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), DOWNLOAD_TIMEOUT_MS);
  });
  const paths = await Promise.all(
    photos.map((photo) => Promise.race([downloads.getThumbnail(photo).catch(() => null), timeout])),
  );
  clearTimeout(timer);
  return paths;
}

/** Returns null for an image that cannot be decoded; one damaged photo must not stop the report. */
async function encodeImage(path: string, { device, temporaryPath }: PhotoImageOptions) {
  const { files, imageResizer } = device;
  try {
    const { uri } = await imageResizer.resizeImage(files.getUri(path), IMAGE_OPTIONS);
    await files.importFile(uri, temporaryPath);
    return `data:image/jpeg;base64,${await files.readBase64(temporaryPath)}`;
  } catch (error) {
    if (error instanceof DiskFullError) throw error;
    return null;
  }
}

/** A small data URI, or null, by document id. Only one original is decoded at a time. */
export async function loadPhotoImages(
  photos: Document[],
  options: PhotoImageOptions,
): Promise<Map<string, string | null>> {
  const paths = await fetchPhotoPaths(options.downloads, photos);
  const images = new Map<string, string | null>();
  for (const [index, photo] of photos.entries()) {
    options.onPhoto(index);
    const path = paths[index];
    images.set(photo.id, path ? await encodeImage(path, options) : null);
  }
  return images;
}
