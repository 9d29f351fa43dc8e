import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconButton, ListRow, ListSection, showErrorToast } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useDevice, useUserServices } from '@/hooks/useServices';
import { usePendingItems, useSyncStatus } from '@/hooks/useSync';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { PendingItem } from '@/services/sync/pendingItems';

import { isRetryable, sortByUrgency } from './describeItem';
import { PendingItemRow } from './PendingItemRow';
import { PendingItemSheet } from './PendingItemSheet';

const MAX_VISIBLE_ITEM_COUNT = 5;

const STATUS_STYLES = {
  synced: { icon: 'checkmark-circle', tone: 'success' },
  syncing: { icon: 'sync', tone: 'primary' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
  failed: { icon: 'alert-circle', tone: 'warning' },
  pending: { icon: 'cloud-upload', tone: 'warning' },
} as const;

function SyncStatusCard({ pendingCount }: { pendingCount: number }) {
  const { t } = useTranslation();
  const { sync } = useUserServices();
  const { formatDayAndTime } = useFormatter();
  const { isSyncing, lastSyncedAt, lastErrorCode } = useSyncStatus();
  const isOffline = useIsOffline();

  function getStatus() {
    if (isOffline) return 'offline';
    if (isSyncing) return 'syncing';
    if (pendingCount > 0) return 'pending';
    return lastErrorCode ? 'failed' : 'synced';
  }
  const status = getStatus();

  return (
    <>
      <ListSection>
        <ListRow
          {...STATUS_STYLES[status]}
          title={t(`sync.status.${status}`)}
          subtitle={
            lastSyncedAt
              ? t('sync.status.lastSync', { time: formatDayAndTime(lastSyncedAt) })
              : t('sync.status.neverSynced')
          }
          action={
            <IconButton
              variant="tinted"
              icon="refresh"
              label={t('sync.syncNow')}
              disabled={isSyncing}
              onPress={() => sync.syncNow()}
            />
          }
        />
      </ListSection>
      {lastErrorCode && !isOffline ? (
        <Banner message={t('sync.state.retrying', { reason: getErrorMessage(lastErrorCode) })} />
      ) : null}
    </>
  );
}

export function SyncSection() {
  const { t } = useTranslation();
  const { sync } = useUserServices();
  const { sharing } = useDevice();
  const { data: items, error } = usePendingItems();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const share = useMutation({
    mutationFn: async () => sharing.shareFile(await sync.writeUnsentData()),
    onError: showErrorToast,
  });

  const retryAll = useMutation({
    mutationFn: async (failedItems: PendingItem[]) =>
      failedItems.forEach((item) => sync.retry(item)),
    onError: showErrorToast,
  });

  if (!items) return error && <Banner tone="danger" message={getErrorMessage(error)} />;
  const retryableItems = items.filter(isRetryable);
  const openItem = items.find(({ key }) => key === openKey);
  return (
    <>
      <SyncStatusCard pendingCount={items.length} />
      {items.length > 0 && (
        <>
          <ListSection title={`${t('sync.pending.title')} · ${items.length}`}>
            {retryableItems.length > 1 && (
              <ListRow
                icon="refresh"
                title={t('sync.pending.retryAll', { count: retryableItems.length })}
                trailing={false}
                onPress={() => retryAll.mutate(retryableItems)}
              />
            )}
            {sortByUrgency(items)
              .slice(0, MAX_VISIBLE_ITEM_COUNT)
              .map((item) => (
                <PendingItemRow key={item.key} item={item} onPress={() => setOpenKey(item.key)} />
              ))}
            {items.length > MAX_VISIBLE_ITEM_COUNT && (
              <ListRow
                icon="list-outline"
                tone="neutral"
                title={t('sync.pending.showAll', { count: items.length })}
                onPress={() => router.navigate('/unsent')}
              />
            )}
          </ListSection>
          <ListSection>
            <ListRow
              icon="share-outline"
              title={t('sync.pending.share')}
              subtitle={t('sync.pending.shareDescription')}
              onPress={() => !share.isPending && share.mutate()}
            />
          </ListSection>
        </>
      )}
      {openItem && <PendingItemSheet item={openItem} onClose={() => setOpenKey(null)} />}
    </>
  );
}
