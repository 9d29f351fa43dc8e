import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ListSection } from './List';

const PULSE_DURATION_MS = 800;

/** Announces loading once and pulses the Skeleton blocks inside it. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible aria-busy aria-label={t('common.loading')} style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

/** `className` gives the block its size. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded-lg bg-border ${className}`} />;
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <ListSection>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-16 flex-row items-center gap-3 px-3.5">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
        ))}
      </ListSection>
    </SkeletonGroup>
  );
}
