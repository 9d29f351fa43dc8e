import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MIN_PADDING = 12;

/** The padding that keeps content clear of the home bar, unless the keyboard covers the bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return isKeyboardVisible ? MIN_PADDING : Math.max(insets.bottom + 4, MIN_PADDING);
}
