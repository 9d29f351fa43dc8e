import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Short fields side by side in equal widths, or stacked when large text would wrap a label. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isStacked = useHasLargeText();
  return (
    <View className={isStacked ? 'gap-4' : 'flex-row gap-2.5'}>
      {Children.map(
        children,
        (field) => field && <View className={isStacked ? '' : 'flex-1'}>{field}</View>,
      )}
    </View>
  );
}
