import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  action,
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-control px-3"
      style={{ backgroundColor: tones[tone].tint }}
    >
      <Icon name={icon} size={18} color={tone} />
      <View className="flex-1 py-2.5">
        {title ? (
          <Text variant="callout" weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" weight={title ? 'normal' : 'semibold'} color={tone}>
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[35%] justify-center active:opacity-60"
        >
          <Text variant="caption" weight="bold" color={tone} className="text-right underline">
            {action.label}
          </Text>
        </Pressable>
      )}
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          color={tone}
          label={t('common.close')}
          onPress={onDismiss}
          className="-mx-2"
        />
      )}
    </View>
  );
}
