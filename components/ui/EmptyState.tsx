import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center px-6 py-10">
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      <Text variant="callout" color="muted" className="mt-2 max-w-72 text-center">
        {message}
      </Text>
      {action && <Button size="small" className="mt-5 min-w-32" {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
