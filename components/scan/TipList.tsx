import { View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';

export function TipList({ tips }: { tips: { icon: IconName; text: string }[] }) {
  return (
    <View className="gap-2.5">
      {tips.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-3">
          <IconTile icon={icon} tone="scan" />
          <Text variant="callout" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
