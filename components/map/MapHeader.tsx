import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ProjectMenuButton } from '@/components/navigation/ProjectMenuButton';
import { ProjectSyncBadge } from '@/components/navigation/ProjectSyncBadge';
import { IconButton, Text } from '@/components/ui';
import { shadows } from '@/constants/theme';
import { useCurrentProject } from '@/hooks/useCurrentProject';

export const MAP_HEADER_HEIGHT = 48;
/** Below this width the sync badge's label would crowd out the project's name. */
const MIN_LABELLED_WIDTH = 390;

export function MapHeader() {
  const { t } = useTranslation();
  const { project } = useCurrentProject();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
      <View
        className="flex-1 flex-row items-center rounded-full bg-card pr-2.5"
        style={[shadows.raised, { minHeight: MAP_HEADER_HEIGHT }]}
      >
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => router.dismissTo('/')}
        />
        <Text role="heading" weight="semibold" numberOfLines={1} className="-ml-1 mr-2 flex-1">
          {project.name}
        </Text>
        <ProjectSyncBadge
          projectId={project.id}
          isCompact={width / fontScale < MIN_LABELLED_WIDTH}
        />
      </View>
      <ProjectMenuButton />
    </View>
  );
}
