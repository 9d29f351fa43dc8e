import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile, ProgressBar, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const STATE_STYLES = {
  waiting: { icon: 'time-outline', tone: 'warning' },
  working: { icon: 'cog-outline', tone: 'primary' },
  ready: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

interface ExportStatusProps {
  state: keyof typeof STATE_STYLES;
  title: string;
  message: string;
  /** From 0 to 100; shows a bar. */
  percent?: number;
  /** Buttons, laid out in a row. */
  children?: ReactNode;
}

export function ExportStatus({ state, title, message, percent, children }: ExportStatusProps) {
  const isFailed = state === 'failed';
  return (
    <View className="gap-3">
      <View
        role={isFailed ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-row items-center gap-3"
      >
        <IconTile {...STATE_STYLES[state]} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color={isFailed ? 'danger' : 'muted'} tabular>
            {message}
          </Text>
        </View>
      </View>
      {percent !== undefined && <ProgressBar percent={percent} label={message} tone="primary" />}
      {children ? <View className="flex-row flex-wrap gap-2.5">{children}</View> : null}
    </View>
  );
}
