import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, StackHeader } from '@/components/ui';
import { useBottomPadding } from '@/hooks/useBottomPadding';

type DarkScreenProps = ComponentProps<typeof StackHeader> & {
  children: ReactNode;
  /** Content of the white panel at the bottom. */
  panel?: ReactNode;
};

export function DarkScreen({ children, panel, ...headerProps }: DarkScreenProps) {
  const paddingBottom = useBottomPadding();
  return (
    <Screen dark>
      <StatusBar style="light" />
      <StackHeader dark {...headerProps} />
      <View className={`flex-1 overflow-hidden ${panel ? 'mb-1.5 rounded-sheet' : ''}`}>
        {children}
      </View>
      {panel && (
        <View
          className="shrink gap-3 rounded-t-sheet bg-card px-gutter pt-5"
          style={{ paddingBottom }}
        >
          {panel}
        </View>
      )}
    </Screen>
  );
}
