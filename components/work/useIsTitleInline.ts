import { useHasLargeText } from '@/hooks/useHasLargeText';

const MAX_INLINE_TITLE_LENGTH = 30;

/**
 * Whether `title` shares its line with a status or figure. A longer one gets the full width,
 * since its end often holds the house number.
 */
export function useIsTitleInline(title: string): boolean {
  return !useHasLargeText() && title.length <= MAX_INLINE_TITLE_LENGTH;
}
