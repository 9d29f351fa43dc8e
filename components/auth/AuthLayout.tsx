import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Logo } from '@/components/brand/Logo';
import { createGridPath } from '@/components/brand/gridPath';
import { Screen, ScreenScroll, Text } from '@/components/ui';
import { colors, tones } from '@/constants/theme';

const GRID_HEIGHT = 320;
const COMPACT_WINDOW_HEIGHT = 720;

function DraftingGrid() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0"
      style={{ top: -insets.top }}
    >
      <Svg width={width} height={GRID_HEIGHT}>
        <Defs>
          <LinearGradient id="gridFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Path
          d={createGridPath(width, GRID_HEIGHT, 16)}
          stroke={tones.primary.fill}
          opacity={0.07}
        />
        <Path
          d={createGridPath(width, GRID_HEIGHT, 64)}
          stroke={tones.primary.fill}
          opacity={0.14}
        />
        <Rect width={width} height={GRID_HEIGHT} fill="url(#gridFade)" />
      </Svg>
    </View>
  );
}

interface AuthLayoutProps {
  title: string;
  message?: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: AuthLayoutProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Screen>
      <DraftingGrid />
      <ScreenScroll>
        <View className={`gap-4 px-2 ${isCompact ? 'pt-3' : 'pt-14'}`}>
          <Logo />
          <View className={`gap-2 pb-2 ${isCompact ? 'pt-1' : 'pt-11'}`}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            {message ? (
              <Text color="muted" className="max-w-80">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
      </ScreenScroll>
    </Screen>
  );
}
