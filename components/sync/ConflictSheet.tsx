import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Sheet, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserNames } from '@/hooks/useMembers';
import { usePendingItemAction } from '@/hooks/usePendingItemAction';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { PendingItem } from '@/services/sync/pendingItems';

import { getItemLabel } from './describeItem';
import { FieldValues } from './FieldValues';

interface ConflictSheetProps {
  item: PendingItem;
  conflict: NonNullable<PendingItem['conflict']>;
  onClose(): void;
}

export function ConflictSheet({ item, conflict, onClose }: ConflictSheetProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const theirName = useUserNames().get(conflict.theirUserId ?? '') ?? t('common.unknownUser');
  const { mutate, error, isPending, isSuccess } = usePendingItemAction(item);

  function getValues(side: 'mine' | 'theirs') {
    return Object.fromEntries(conflict.fields.map((field) => [field.name, field[side]]));
  }

  return (
    <Sheet
      visible
      title={t('sync.conflict.title')}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2.5">
          {(['keepMine', 'keepTheirs'] as const).map((action) => (
            <Button
              key={action}
              variant="tinted"
              label={t(`sync.conflict.${action}`)}
              disabled={isPending || isSuccess}
              onPress={() => mutate(action, { onSuccess: onClose })}
              className="flex-1"
            />
          ))}
        </View>
      }
    >
      <Text variant="callout" color="muted">
        {t('sync.conflict.message', { name: theirName, label: getItemLabel(item) })}
      </Text>
      <FieldValues
        caption={`${t('sync.conflict.yours')} · ${formatDayAndTime(item.changedAt)}`}
        values={getValues('mine')}
      />
      <FieldValues
        caption={`${theirName} · ${formatDayAndTime(conflict.theirChangedAt)}`}
        values={getValues('theirs')}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </Sheet>
  );
}
