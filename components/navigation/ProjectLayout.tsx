import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FirstLoadState } from '@/components/projects/FirstLoadState';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenScroll,
  StackHeader,
} from '@/components/ui';
import { CurrentProjectContext } from '@/hooks/useCurrentProject';
import { useProject } from '@/hooks/useProjects';
import { useSyncStatus } from '@/hooks/useSync';

import { STACK_SCREEN_OPTIONS } from './screenOptions';

function MissingProjectState({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const { hasLoadedProjects } = useSyncStatus();
  if (isLoading) return <ListSkeleton />;
  if (!hasLoadedProjects) return <FirstLoadState />;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('navigation.projectGone.title')}
      message={t('navigation.projectGone.message')}
      action={{ label: t('navigation.backToProjects'), onPress: () => router.dismissTo('/') }}
    />
  );
}

export function ProjectLayout() {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { data: project, isPending, error, refetch } = useProject(projectId);

  if (project) {
    return (
      <CurrentProjectContext value={project}>
        <Stack screenOptions={STACK_SCREEN_OPTIONS} />
      </CurrentProjectContext>
    );
  }
  return (
    <Screen>
      <StackHeader title={t('common.appName')} onBack={() => router.dismissTo('/')} />
      <ScreenScroll>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <MissingProjectState isLoading={isPending} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
