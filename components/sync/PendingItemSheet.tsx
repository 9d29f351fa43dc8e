import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, confirmAction, ProgressBar, Sheet, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNetworkType } from '@/hooks/useNetworkType';
import { usePendingItemAction } from '@/hooks/usePendingItemAction';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { PendingItem } from '@/services/sync/pendingItems';

import { ConflictSheet } from './ConflictSheet';
import {
  describeItemState,
  getItemLabel,
  getItemTitle,
  getUploadPercent,
  isTargetDeleted,
} from './describeItem';
import { FieldValues } from './FieldValues';

interface PendingItemSheetProps {
  item: PendingItem;
  onClose(): void;
}

function useDiscard({ item, onClose }: PendingItemSheetProps) {
  const { t } = useTranslation();
  const { mutate, error } = usePendingItemAction(item);

  async function requestDiscard() {
    const isConfirmed = await confirmAction({
      title: t('sync.discard.title'),
      message: t('sync.discard.message', { title: getItemTitle(item) }),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) mutate('discard', { onSuccess: onClose });
  }

  return { requestDiscard, discardError: error };
}

function OwnValues({ item }: { item: PendingItem }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const values = Object.entries(item.payload).filter(
    ([, value]) => item.op === 'update' || (value !== null && value !== ''),
  );
  return (
    <FieldValues
      caption={`${t('sync.conflict.yours')} · ${formatDayAndTime(item.changedAt)}`}
      values={Object.fromEntries(values)}
    />
  );
}

function DeletedTargetSheet({ item, onClose }: PendingItemSheetProps) {
  const { t } = useTranslation();
  const { requestDiscard, discardError } = useDiscard({ item, onClose });
  const message =
    item.op === 'update'
      ? t('sync.deleted.message', { label: getItemLabel(item) })
      : t('sync.deleted.parentMessage');
  return (
    <Sheet
      visible
      title={t('sync.deleted.title')}
      subtitle={message}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            variant="dangerTinted"
            label={t('common.discard')}
            onPress={requestDiscard}
            className="flex-1"
          />
          <Button label={t('sync.deleted.keep')} onPress={onClose} className="flex-1" />
        </View>
      }
    >
      <OwnValues item={item} />
      <Text variant="caption" color="muted">
        {t('sync.deleted.copyHint')}
      </Text>
      {discardError && <Banner tone="danger" message={getErrorMessage(discardError)} />}
    </Sheet>
  );
}

function UnsentItemSheet({ item, onClose }: PendingItemSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOffline = useIsOffline();
  const { requestDiscard, discardError } = useDiscard({ item, onClose });
  const { mutate, error: sendError } = usePendingItemAction(item);
  const sendAction = item.state === 'needsWifi' ? 'sendNow' : 'retry';
  const hasNetwork = useNetworkType() !== 'none';
  const canSend =
    item.state === 'waiting' ? hasNetwork : item.state === 'failed' || item.state === 'needsWifi';
  const percent = getUploadPercent(item);
  const error = discardError ?? sendError;

  return (
    <Sheet
      visible
      title={getItemTitle(item)}
      subtitle={item.projectName}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            variant="dangerTinted"
            label={t('common.discard')}
            disabled={item.state === 'sending'}
            onPress={requestDiscard}
            className="flex-1"
          />
          <Button
            label={t(item.state === 'failed' ? 'sync.retry' : 'sync.sendNow')}
            disabled={!canSend}
            onPress={() => mutate(sendAction, { onSuccess: onClose })}
            className="flex-1"
          />
        </View>
      }
    >
      <Banner
        tone={item.state === 'failed' ? 'danger' : 'warning'}
        message={describeItemState(item, isOffline, formatter)}
      />
      {percent !== null && <ProgressBar label={t('sync.uploadProgress')} percent={percent} />}
      <OwnValues item={item} />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </Sheet>
  );
}

export function PendingItemSheet({ item, onClose }: PendingItemSheetProps) {
  if (item.conflict)
    return <ConflictSheet item={item} conflict={item.conflict} onClose={onClose} />;
  if (isTargetDeleted(item)) return <DeletedTargetSheet item={item} onClose={onClose} />;
  return <UnsentItemSheet item={item} onClose={onClose} />;
}
