import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const SMALL_PHONE_MAX_HEIGHT = 700;
const SMALL_PHONE_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function usePreviewInsets(): EdgeInsets {
  const { height } = useWindowDimensions();
  return height <= SMALL_PHONE_MAX_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
}

export function BrowserSafeAreaProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={usePreviewInsets()}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
