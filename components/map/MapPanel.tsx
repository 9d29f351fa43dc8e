import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';

interface MapPanelProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  label: string;
  children: ReactNode;
}

/** A sheet along the bottom edge that leaves the map usable. */
export function MapPanel({ label, style, onLayout, children }: MapPanelProps) {
  const paddingBottom = useBottomPadding();
  return (
    <View
      role="region"
      aria-label={label}
      onLayout={onLayout}
      className="shrink rounded-t-sheet bg-card"
      style={[shadows.floating, { paddingBottom }, style]}
    >
      {children}
    </View>
  );
}
