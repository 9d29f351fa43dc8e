import { countCodePoints, normalizeText } from '../text';

export const MAX_FILE_NAME_LENGTH = 255;

/** The server's pattern. The letter excludes the end of a date, as in "Minutes 11.01.2027". */
const EXTENSION_PATTERN = /\.\d?[a-z][a-z0-9]*$/i;

/** `suffix` is the extension with its dot, or empty. */
export function splitFileName(name: string): { stem: string; suffix: string } {
  const suffix = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - suffix.length), suffix };
}

/** Lowercase, without the dot; empty if `name` has none. */
export function getExtension(name: string): string {
  return splitFileName(name).suffix.slice(1).toLowerCase();
}

/** A name that the server accepts and that tells other apps the file's type. */
export function normalizeFileName(name: string, defaultExtension: string): string {
  const parts = splitFileName(normalizeText(name).normalize('NFC'));
  const suffix = parts.suffix || `.${defaultExtension}`;
  const maxStemLength = MAX_FILE_NAME_LENGTH - countCodePoints(suffix);
  return Array.from(parts.stem).slice(0, maxStemLength).join('') + suffix;
}
