import axios, { isAxiosError } from 'axios';

const TILE_TIMEOUT_MS = 20_000;
/** PNG, JPEG and WebP. */
const IMAGE_SIGNATURES = [
  [0x89, 0x50, 0x4e, 0x47],
  [0xff, 0xd8, 0xff],
  [0x52, 0x49, 0x46, 0x46],
];

export class TileError extends Error {
  constructor(
    readonly reason: 'connection' | 'source',
    message: string,
  ) {
    super(message);
  }
}

/**
 * Resolves to null where the source has no tile. The request carries no token: the source is
 * another server.
 */
export async function fetchTile(url: string, signal: AbortSignal): Promise<Uint8Array | null> {
  const response = await axios
    .get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      timeout: TILE_TIMEOUT_MS,
      validateStatus: null,
      signal,
    })
    .catch((error: unknown) => {
      throw isAxiosError(error) ? new TileError('connection', error.message) : error;
    });
  if (response.status === 404 || response.status === 204) return null;
  const bytes = new Uint8Array(response.data);
  const isImage = IMAGE_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  // A captive portal answers 200 with its own page.
  if (response.status !== 200 || !isImage) {
    throw new TileError('source', `Tile request returned status ${response.status} and no image.`);
  }
  return bytes;
}
