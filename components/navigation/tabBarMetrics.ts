import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_ROW_HEIGHT = 68;
/** How far the Capture button rises above the bar. */
export const CAPTURE_BUTTON_RISE = 22;

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** The bottom padding that keeps a tab's content clear of the floating bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + TAB_ROW_HEIGHT + CAPTURE_BUTTON_RISE + 8;
}
