import { useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

const FADE_HEIGHT = 28;

/** Keeps the dark status bar legible over labels and satellite imagery. */
export function StatusBarScrim() {
  const gradientId = useId();
  const height = useSafeAreaInsets().top + FADE_HEIGHT;
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.4" stopColor={colors.page} stopOpacity={0.9} />
            <Stop offset="1" stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
