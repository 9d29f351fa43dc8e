import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Text, type IconName } from '@/components/ui';
import type { ProjectWithRole } from '@/db/queries/projects';
import { getPermissions } from '@/domain/permissions';

interface ProjectMenuProps {
  project: ProjectWithRole;
  onClose(): void;
}

export function ProjectMenu({ project, onClose }: ProjectMenuProps) {
  const { t } = useTranslation();
  const { canManage } = getPermissions(project.role);
  const basePath = `/projects/${project.id}`;

  function createAction(label: string, icon: IconName, path: string) {
    return { label, icon, onPress: () => router.push(path) };
  }

  return (
    <ActionSheet
      visible
      title={project.name}
      subtitle={`${t(`common.sector.${project.sector}`)} · ${t(`common.role.${project.role}`)}`}
      onClose={onClose}
      actions={[
        canManage && createAction(t('navigation.menu.edit'), 'create-outline', `${basePath}/edit`),
        canManage && createAction(t('review.title'), 'document-text-outline', `${basePath}/review`),
        canManage && createAction(t('members.title'), 'people-outline', `${basePath}/members`),
        createAction(t('settings.offlineMaps'), 'map-outline', `${basePath}/offline-maps`),
        canManage &&
          createAction(t('navigation.menu.import'), 'download-outline', `${basePath}/import`),
        createAction(t('navigation.menu.gisExport'), 'share-outline', `${basePath}/gis-export`),
        createAction(t('settings.title'), 'sync-outline', '/settings'),
      ]}
    >
      {project.description ? (
        <Text variant="callout" numberOfLines={4}>
          {project.description}
        </Text>
      ) : null}
    </ActionSheet>
  );
}
