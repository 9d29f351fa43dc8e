import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';

export const CHART_CARD_PADDING = 16;

interface ChartPanelProps {
  title: string;
  /** The time that the figures refer to. */
  scope: string;
  summary?: string;
  children: ReactNode;
}

export function ChartPanel({ title, scope, summary, children }: ChartPanelProps) {
  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="caption" color="muted" tabular>
          {summary ? `${summary} · ${scope}` : scope}
        </Text>
      </View>
      {children}
    </Card>
  );
}

/** Stands in for a chart that has no data. */
export function ChartMessage({ message }: { message: string }) {
  return (
    <View className="rounded-control bg-page px-4 py-5">
      <Text variant="callout" color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
