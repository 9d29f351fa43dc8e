/** A JPEG signature followed by `text`: enough for the content check, but not decodable. */
export function createJpegBytes(text: string): Uint8Array {
  return Uint8Array.of(0xff, 0xd8, 0xff, ...new TextEncoder().encode(text));
}
