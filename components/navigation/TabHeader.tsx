import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useCurrentProject } from '@/hooks/useCurrentProject';

import { ProjectMenuButton } from './ProjectMenuButton';
import { ProjectSyncBadge } from './ProjectSyncBadge';

export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const { t } = useTranslation();
  const { project } = useCurrentProject();
  return (
    <View className="px-gutter pb-2">
      <View className="flex-row items-center justify-between gap-3">
        <Pressable
          role="button"
          aria-label={t('navigation.backToProjects')}
          onPress={() => router.dismissTo('/')}
          className="-ml-1 min-h-11 shrink flex-row items-center gap-0.5 active:opacity-60"
        >
          <Icon name="chevron-back" color="primary" />
          <Text
            variant="callout"
            weight="semibold"
            color="primary"
            numberOfLines={1}
            className="shrink"
          >
            {project.name}
          </Text>
        </Pressable>
        <ProjectSyncBadge projectId={project.id} />
      </View>
      <View className="flex-row items-center gap-2.5">
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
        <ProjectMenuButton />
      </View>
    </View>
  );
}
