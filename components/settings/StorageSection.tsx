import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  confirmAction,
  FigureRow,
  ListRow,
  ListSection,
  showErrorToast,
  showToast,
} from '@/components/ui';
import { useStorageUsage } from '@/hooks/useFiles';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserServices } from '@/hooks/useServices';

export function StorageSection() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { downloads } = useUserServices();
  const { data: usage } = useStorageUsage();
  const clearCache = useMutation({
    mutationFn: () => downloads.clearCache(),
    onSuccess: () => showToast(t('settings.storage.cleared')),
    onError: showErrorToast,
  });

  async function requestClear() {
    const isConfirmed = await confirmAction({
      title: t('settings.storage.clearTitle'),
      message: t('settings.storage.clearMessage'),
      confirmLabel: t('settings.storage.clear'),
    });
    if (isConfirmed) clearCache.mutate();
  }

  return (
    <ListSection title={t('settings.storage.title')}>
      <View className="p-4">
        <FigureRow
          figures={(['unsent', 'pinned', 'cache'] as const).map((kind) => ({
            label: t(`settings.storage.${kind}`),
            value: usage ? formatBytes(usage[`${kind}Bytes`]) : '–',
          }))}
        />
      </View>
      <ListRow
        icon="trash-bin-outline"
        tone="neutral"
        title={t('settings.storage.clear')}
        subtitle={t('settings.storage.clearDescription')}
        onPress={requestClear}
      />
    </ListSection>
  );
}
