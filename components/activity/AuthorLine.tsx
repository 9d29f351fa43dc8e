import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Text } from '@/components/ui';
import { useUserName } from '@/hooks/useUserName';

interface AuthorLineProps {
  userId: string;
  /** Falsy parts are skipped. */
  captionParts: (string | false | null)[];
  trailing?: ReactNode;
}

export function AuthorLine({ userId, captionParts, trailing }: AuthorLineProps) {
  const name = useUserName(userId);
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar name={name} size={36} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="callout" weight="semibold" numberOfLines={1} className="max-w-full">
            {name}
          </Text>
          {trailing}
        </View>
        <Text variant="caption" color="muted">
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
