import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_PADDING = 12;

/** The padding that keeps content clear of the home bar, unless the keyboard covers the bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isKeyboardVisible ? MIN_PADDING : Math.max(insets.bottom + 4, MIN_PADDING);
}
