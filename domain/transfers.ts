export const LARGE_FILE_BYTES = 20 * 1024 * 1024;

export function requiresWifi(sizeBytes: number): boolean {
  return sizeBytes > LARGE_FILE_BYTES;
}
