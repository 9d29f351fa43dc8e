const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
/** The server strips these as whitespace, and `String.trim` does not. */
const SEPARATOR_CONTROLS = /[\x1C-\x1F\x85]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Removes NUL and replaces lone surrogates, neither of which PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATES, (match) => (match.length === 2 ? match : REPLACEMENT_CHARACTER));
}

/** The form in which text is stored: sanitized and trimmed. */
export function normalizeText(text: string): string {
  return sanitizeText(text).replace(SEPARATOR_CONTROLS, ' ').trim();
}

/** Length as the server measures it. `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Applies `normalizeText` to every string of a JSON value and drops undefined properties. */
export function normalizeJson(value: unknown): unknown {
  if (typeof value === 'string') return normalizeText(value);
  if (Array.isArray(value)) return value.map(normalizeJson);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, item]) => item !== undefined)
      .map(([key, item]) => [sanitizeText(key), normalizeJson(item)]),
  );
}
