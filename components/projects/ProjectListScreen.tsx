import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProjectMenu } from '@/components/navigation/ProjectMenu';
import { EmptyState, ErrorState, Screen, ScreenScroll } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import type { ProjectWithRole } from '@/db/queries/projects';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useManualSync } from '@/hooks/useManualSync';
import { useProjects } from '@/hooks/useProjects';
import { useCurrentUser } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSync';

import { FirstLoadState } from './FirstLoadState';
import { ProjectSummaryCard, ProjectListPlaceholder } from './ProjectSummaryCard';
import { filterProjects, NO_FILTER, ProjectFilters } from './ProjectFilters';
import { openNewProject, ProjectListNotices, ProjectListTopBar } from './ProjectListHeader';

function NoProjectsState() {
  const { t } = useTranslation();
  const { canCreateProjects, email } = useCurrentUser();
  const { hasLoadedProjects } = useSyncStatus();
  const { refreshing, onRefresh } = useManualSync();

  if (!hasLoadedProjects) return <FirstLoadState />;
  if (canCreateProjects) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('projects.empty.title')}
        message={t('projects.empty.manager')}
        action={{ icon: 'add', label: t('projects.new'), onPress: openNewProject }}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title={t('projects.empty.title')}
      message={t('projects.empty.member', { email })}
      action={{
        variant: 'tinted',
        label: t('projects.empty.refresh'),
        loading: refreshing,
        onPress: onRefresh,
      }}
    />
  );
}

function ProjectList({ projects }: { projects: ProjectWithRole[] }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  const menuProject = projects.find(({ id }) => id === menuProjectId);
  const refreshProps = useManualSync();
  const paddingBottom = useBottomPadding();

  return (
    <>
      <FlashList
        data={filterProjects(projects, filter)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProjectSummaryCard project={item} onOpenMenu={() => setMenuProjectId(item.id)} />
        )}
        ListHeaderComponent={
          <View className="gap-2.5 pb-2.5 pt-1.5">
            <ProjectListNotices />
            <ProjectFilters projects={projects} filter={filter} onChange={setFilter} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('projects.noMatch.title')}
            message={t('projects.noMatch.message')}
            action={{
              variant: 'tinted',
              label: t('projects.noMatch.reset'),
              onPress: () => setFilter(NO_FILTER),
            }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        {...refreshProps}
      />
      {menuProject && <ProjectMenu project={menuProject} onClose={() => setMenuProjectId(null)} />}
    </>
  );
}

export function ProjectListScreen() {
  const { canCreateProjects } = useCurrentUser();
  const { data: projects, isPending, error, refetch } = useProjects();
  const refreshProps = useManualSync();
  const hasProjects = projects !== undefined && projects.length > 0;

  return (
    <Screen>
      <ProjectListTopBar showsNewProject={canCreateProjects && hasProjects} />
      {hasProjects ? (
        <ProjectList projects={projects} />
      ) : (
        <ScreenScroll {...refreshProps}>
          <ProjectListNotices />
          {isPending && <ProjectListPlaceholder />}
          {error && <ErrorState error={error} onRetry={refetch} />}
          {!isPending && !error && <NoProjectsState />}
        </ScreenScroll>
      )}
    </Screen>
  );
}
