import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/map/camera';

interface MeasuredViewProps {
  className: string;
  children(size: Size): ReactNode;
}

/** Renders its children once its size is known. A hidden screen's size of zero is ignored. */
export function MeasuredView({ className, children }: MeasuredViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map-container"
      className={`overflow-hidden bg-neutral-tint ${className}`}
      onLayout={({ nativeEvent: { layout } }) => {
        const hasChanged = layout.width !== size?.width || layout.height !== size.height;
        if (hasChanged && layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && <View style={StyleSheet.absoluteFill}>{children(size)}</View>}
    </View>
  );
}
