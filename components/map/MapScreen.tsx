import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ErrorState, Screen, Text } from '@/components/ui';
import { tones } from '@/constants/theme';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFeatureIndex } from '@/hooks/useFeatureIndex';

import { MapHeader } from './MapHeader';
import { MeasuredView } from './MeasuredView';
import { ProjectMap } from './ProjectMap';

export function MapScreen() {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const { snapshot, error, retry } = useFeatureIndex(projectId);

  if (snapshot && !error) {
    return (
      <MeasuredView className="flex-1">
        {(size) => <ProjectMap key={projectId} snapshot={snapshot} size={size} />}
      </MeasuredView>
    );
  }
  return (
    <Screen>
      <View className="px-gutter pt-1.5">
        <MapHeader />
      </View>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <View aria-busy className="flex-1 items-center justify-center gap-3 pb-24">
          <ActivityIndicator color={tones.primary.fill} />
          <Text variant="callout" color="muted">
            {t('map.loading')}
          </Text>
        </View>
      )}
    </Screen>
  );
}
