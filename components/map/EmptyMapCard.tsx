import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconTile, Text } from '@/components/ui';
import { shadows } from '@/constants/theme';
import { useCurrentProject } from '@/hooks/useCurrentProject';

export function EmptyMapCard({ onDraw }: { onDraw(): void }) {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const isManager = role === 'manager';
  return (
    <View className="mx-gutter mb-1 gap-3.5 rounded-card bg-card p-4" style={shadows.floating}>
      <View className="flex-row items-center gap-3">
        <IconTile icon="map-outline" size={48} />
        <View className="flex-1">
          <Text role="heading" variant="headline">
            {t('map.empty.title')}
          </Text>
          <Text variant="caption" color="muted">
            {t(isManager ? 'map.empty.managerMessage' : 'map.empty.memberMessage')}
          </Text>
        </View>
      </View>
      {isManager && (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            size="small"
            icon="pencil"
            label={t('map.empty.draw')}
            onPress={onDraw}
            className="grow"
          />
          <Button
            size="small"
            variant="tinted"
            icon="download-outline"
            label={t('map.empty.import')}
            onPress={() => router.navigate(`/projects/${projectId}/import`)}
            className="grow"
          />
        </View>
      )}
    </View>
  );
}
