import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Banner, Button, IconButton } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUserServices } from '@/hooks/useServices';
import { useRemovalNotices } from '@/hooks/useSync';

/** Below this width the New project button has no room for its label. */
const MIN_LABELLED_WIDTH = 390;

export function openNewProject(): void {
  router.navigate('/projects/new');
}

export function ProjectListTopBar({ showsNewProject }: { showsNewProject: boolean }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const newProjectProps = {
    icon: 'add',
    label: t('projects.new'),
    onPress: openNewProject,
  } as const;
  return (
    <View className="flex-row items-center justify-between px-gutter py-2">
      <Logo />
      <View className="flex-row items-center gap-2">
        {showsNewProject &&
          (width / fontScale >= MIN_LABELLED_WIDTH ? (
            <Button size="small" {...newProjectProps} />
          ) : (
            <IconButton variant="filled" {...newProjectProps} />
          ))}
        <IconButton
          icon="person-outline"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </View>
  );
}

export function ProjectListNotices() {
  const { t } = useTranslation();
  const { sync } = useUserServices();
  const { data: notices = [] } = useRemovalNotices();
  const isOffline = useIsOffline();
  return (
    <>
      {isOffline && <Banner icon="cloud-offline" message={t('projects.offline')} />}
      {notices.map(({ projectId, projectName, unsentCount }) => (
        <Banner
          key={projectId}
          tone={unsentCount > 0 ? 'danger' : 'primary'}
          title={t('projects.removed.title', { name: projectName })}
          message={
            unsentCount > 0
              ? `${t('projects.removed.message')} ${t('projects.removed.unsent', { count: unsentCount })}`
              : t('projects.removed.message')
          }
          onDismiss={() => sync.dismissRemovalNotice(projectId)}
        />
      ))}
    </>
  );
}
