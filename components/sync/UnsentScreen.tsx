import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, EmptyState, ErrorState, ListSkeleton, Screen, StackHeader } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useManualSync } from '@/hooks/useManualSync';
import { usePendingItems } from '@/hooks/useSync';

import { sortByUrgency } from './describeItem';
import { PendingItemRow } from './PendingItemRow';
import { PendingItemSheet } from './PendingItemSheet';

/** Every pending item; Sync & settings shows only the first few. */
export function UnsentScreen() {
  const { t } = useTranslation();
  const { data: items = [], isPending, error, refetch } = usePendingItems();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const openItem = items.find(({ key }) => key === openKey);
  const refreshProps = useManualSync();
  const paddingBottom = useBottomPadding();

  function renderEmptyState() {
    if (isPending) return <ListSkeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('sync.status.synced')}
        message={t('sync.pending.emptyMessage')}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('sync.pending.title')} />
      <FlashList
        data={sortByUrgency(items)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <View className="py-1">
            <Card>
              <PendingItemRow item={item} onPress={() => setOpenKey(item.key)} />
            </Card>
          </View>
        )}
        ListEmptyComponent={renderEmptyState()}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        {...refreshProps}
      />
      {openItem && <PendingItemSheet item={openItem} onClose={() => setOpenKey(null)} />}
    </Screen>
  );
}
