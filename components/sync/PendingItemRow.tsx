import { useTranslation } from 'react-i18next';

import { Button, ListRow, showErrorToast, Text } from '@/components/ui';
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

function getQuickAction(item: PendingItem) {
  if (item.state === 'needsWifi') return 'sendNow';
  return isRetryable(item) ? 'retry' : null;
}

export function PendingItemRow({ item, onPress }: { item: PendingItem; onPress(): void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOffline = useIsOffline();
  const { mutate } = usePendingItemAction(item);
  const quickAction = getQuickAction(item);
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
      action={
        quickAction && (
          <Button
            variant="plain"
            size="small"
            label={t(`sync.${quickAction}`)}
            onPress={() => mutate(quickAction, { onError: showErrorToast })}
            className="-mx-3"
          />
        )
      }
    />
  );
}
