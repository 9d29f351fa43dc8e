import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListRow, showErrorToast, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePendingItemAction } from '@/hooks/usePendingItemAction';
import type { PendingItem } from '@/services/sync/pendingItems';

import {
  describeItemState,
  getItemIcon,
  getItemTitle,
  getUploadPercent,
  hasProblem,
  isRetryable,
} from './describeItem';

function QuickAction({ item }: { item: PendingItem }) {
  const { t } = useTranslation();
  const { mutate } = usePendingItemAction(item);
  if (isRetryable(item)) {
    return (
      <IconButton
        variant="tinted"
        icon="refresh"
        label={t('sync.retry')}
        onPress={() => mutate('retry', { onError: showErrorToast })}
      />
    );
  }
  return (
    <Button
      variant="plain"
      size="small"
      label={t('sync.sendNow')}
      onPress={() => mutate('sendNow', { onError: showErrorToast })}
      className="-mx-3 max-w-[40%]"
    />
  );
}

export function PendingItemRow({ item, onPress }: { item: PendingItem; onPress(): void }) {
  const formatter = useFormatter();
  const isOffline = useIsOffline();
  const hasQuickAction = item.state === 'needsWifi' || isRetryable(item);
  const percent = item.state === 'sending' ? getUploadPercent(item) : null;

  return (
    <ListRow
      {...getItemIcon(item)}
      title={getItemTitle(item)}
      subtitle={describeItemState(item, isOffline, formatter)}
      subtitleColor={hasProblem(item) ? 'danger' : 'muted'}
      onPress={onPress}
      trailing={
        percent === null ? undefined : (
          <Text weight="semibold" tabular>
            {formatter.formatPercent(percent)}
          </Text>
        )
      }
      action={hasQuickAction && <QuickAction item={item} />}
    />
  );
}
