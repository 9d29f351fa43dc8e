import type { FilesAdapter } from '@/device/files/types';

const PNG_SIGNATURE = 0x89504e47;
const JPEG_SIGNATURE = 0xffd8;
/** Baseline, extended and progressive start-of-frame markers. */
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MAX_JPEG_SEGMENT_COUNT = 100;
/** Covers PNG's width and height, and a JPEG frame header. */
const READ_LENGTH = 24;

/** Reads the dimensions of a JPEG or PNG without decoding it. Null for any other content. */
export async function readPixelCount(
  files: FilesAdapter,
  { path, sizeBytes }: { path: string; sizeBytes: number },
): Promise<number | null> {
  async function readView(offset: number): Promise<DataView | null> {
    if (offset + READ_LENGTH > sizeBytes) return null;
    const bytes = await files.readBytes(path, { offset, length: READ_LENGTH });
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  const header = await readView(0);
  if (header?.getUint32(0) === PNG_SIGNATURE) return header.getUint32(16) * header.getUint32(20);
  if (header?.getUint16(0) !== JPEG_SIGNATURE) return null;

  let offset = 2;
  for (let index = 0; index < MAX_JPEG_SEGMENT_COUNT; index += 1) {
    const segment = await readView(offset);
    if (segment?.getUint8(0) !== 0xff) return null;
    if (JPEG_FRAME_MARKERS.includes(segment.getUint16(0))) {
      return segment.getUint16(5) * segment.getUint16(7);
    }
    offset += 2 + segment.getUint16(2);
  }
  return null;
}
