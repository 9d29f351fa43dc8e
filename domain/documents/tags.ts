import { normalizeText } from '../text';

export const MAX_TAG_COUNT = 50;
export const MAX_TAG_LENGTH = 200;

/** Splits at commas and semicolons. Of tags that differ only in case, the first is kept. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,;]/).map(normalizeText).filter(Boolean);
  const keys = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, index) => keys.indexOf(tag.toLowerCase()) === index);
}

export function formatTags(tags: readonly string[]): string {
  return tags.join(', ');
}
