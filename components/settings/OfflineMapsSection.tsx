import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useOfflineAreas } from '@/hooks/useOfflineAreas';
import { useProjects } from '@/hooks/useProjects';

function ProjectMapsRow({ projectId, name }: { projectId: string; name: string }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { data: areas } = useOfflineAreas(projectId);
  const readyAreas = areas?.filter(({ state }) => state === 'ready') ?? [];
  const size = formatBytes(readyAreas.reduce((sum, area) => sum + area.sizeBytes, 0));
  const summary =
    readyAreas.length > 0
      ? t('settings.savedAreas', { count: readyAreas.length, size })
      : t('map.offline.emptyTitle');
  return (
    <ListRow
      icon="map-outline"
      tone={readyAreas.length > 0 ? 'success' : 'neutral'}
      title={name}
      subtitle={areas && summary}
      onPress={() => router.push(`/projects/${projectId}/offline-maps`)}
    />
  );
}

export function OfflineMapsSection() {
  const { t } = useTranslation();
  const { data: projects = [] } = useProjects();
  if (projects.length === 0) return null;
  return (
    <ListSection title={t('settings.offlineMaps')}>
      {projects.map(({ id, name }) => (
        <ProjectMapsRow key={id} projectId={id} name={name} />
      ))}
    </ListSection>
  );
}
