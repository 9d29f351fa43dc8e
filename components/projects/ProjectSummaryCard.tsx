import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProjectSyncPill } from '@/components/navigation/ProjectSyncBadge';
import { Card, IconButton, Pill, Skeleton, SkeletonGroup, StatusPill, Text } from '@/components/ui';
import type { ProjectWithRole } from '@/db/queries/projects';
import { useFormatter } from '@/hooks/useFormatter';

import { ProjectCover } from './ProjectCover';
import { ProjectFigures } from './ProjectFigures';

const MAX_LARGE_TITLE_LENGTH = 24;

interface ProjectSummaryCardProps {
  project: ProjectWithRole;
  onOpenMenu(): void;
}

export function ProjectSummaryCard({ project, onOpenMenu }: ProjectSummaryCardProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const syncPill = useProjectSyncPill(project.id);
  const period = project.endDate
    ? t('projects.until', { date: formatShortDate(project.endDate) })
    : t('projects.from', { date: formatShortDate(project.startDate) });

  return (
    <View className="pb-3.5">
      <Card onPress={() => router.navigate(`/projects/${project.id}/map`)}>
        <ProjectCover projectId={project.id} sector={project.sector} />
        <View className="gap-3 px-4 pb-4 pt-3">
          <View>
            <Text
              variant={project.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              numberOfLines={3}
            >
              {project.name}
            </Text>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="callout" color="muted">
                {`${t(`common.sector.${project.sector}`)} · ${period}`}
              </Text>
              <Pill {...syncPill} />
            </View>
          </View>
          <ProjectFigures projectId={project.id} />
        </View>
        <View className="absolute left-3 top-3 rounded-full border border-card">
          <StatusPill status={project.status} />
        </View>
      </Card>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('navigation.menu.title')}
        onPress={onOpenMenu}
        className="absolute right-2.5 top-2.5"
      />
    </View>
  );
}

export function ProjectListPlaceholder() {
  return (
    <SkeletonGroup>
      {[0, 1].map((index) => (
        <Card key={index} className="mb-3.5 gap-3 p-4">
          <Skeleton className="h-28" />
          <Skeleton className="h-6 w-3/5" />
          <Skeleton className="h-4 w-2/5" />
          <Skeleton className="h-12" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
