import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenScroll,
  SectionTitle,
  StackHeader,
  Text,
} from '@/components/ui';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useNetworkType } from '@/hooks/useNetworkType';
import { useOfflineAreas, useTileSource } from '@/hooks/useOfflineAreas';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { AreaPicker } from './AreaPicker';
import { OfflineAreaCard } from './OfflineAreaCard';

export function OfflineMapsScreen() {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const isOffline = useNetworkType() === 'none';
  const { data: areas, error, refetch } = useOfflineAreas(projectId);
  const sourceQuery = useTileSource();
  const source = isOffline ? null : (sourceQuery.data ?? null);
  const isUnconfigured = sourceQuery.data === null;
  const [isChoosing, setIsChoosing] = useState(false);

  if (isChoosing && source && areas) {
    return <AreaPicker source={source} savedAreas={areas} onClose={() => setIsChoosing(false)} />;
  }

  function renderAreas() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!areas) return <ListSkeleton rowCount={2} />;
    if (areas.length === 0) {
      const state = isUnconfigured ? 'noSource' : 'empty';
      return (
        <EmptyState
          icon={isUnconfigured ? 'cloud-offline-outline' : 'map-outline'}
          title={t(`map.offline.${state}Title`)}
          message={t(`map.offline.${state}Message`)}
        />
      );
    }
    return (
      <View>
        <SectionTitle title={t('map.offline.saved')} />
        <View className="gap-2.5">
          {areas.map((area) => (
            <OfflineAreaCard key={area.id} area={area} source={source} />
          ))}
          {isUnconfigured && <Banner message={t('map.offline.noSourceMessage')} />}
          <Text variant="caption" color="muted" className="px-1">
            {[...new Set(areas.map((area) => area.attribution))].join(' · ')}
          </Text>
        </View>
      </View>
    );
  }

  const chooseButton = (
    <Button
      icon="crop"
      label={t('map.offline.choose')}
      loading={sourceQuery.isLoading}
      disabled={!source}
      onPress={() => setIsChoosing(true)}
    />
  );

  return (
    <Screen footer={!isUnconfigured && chooseButton}>
      <StackHeader title={t('map.offline.title')} />
      <ScreenScroll bottomSpace={24}>
        {isOffline && (
          <Banner icon="cloud-offline-outline" message={t('map.offline.noConnection')} />
        )}
        {!isOffline && sourceQuery.error && (
          <Banner
            tone="danger"
            message={getErrorMessage(sourceQuery.error)}
            action={{ label: t('common.retry'), onPress: sourceQuery.refetch }}
          />
        )}
        {renderAreas()}
      </ScreenScroll>
    </Screen>
  );
}
