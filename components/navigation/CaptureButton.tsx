import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ActionSheet, Icon, Text } from '@/components/ui';
import { shadows } from '@/constants/theme';
import { useCurrentProject } from '@/hooks/useCurrentProject';

const CAPTURE_ACTIONS = [
  { route: 'report', icon: 'create-outline', tone: 'primary' },
  { route: 'photo', icon: 'camera-outline', tone: 'success' },
  { route: 'scan', icon: 'cube-outline', tone: 'scan' },
] as const;

export function CaptureButton() {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('navigation.capture.title');
  return (
    <>
      <Pressable
        role="button"
        aria-label={title}
        onPress={() => setIsOpen(true)}
        className="h-full w-16 items-center active:opacity-80"
      >
        <View
          className="h-[58px] w-[58px] items-center justify-center rounded-full border-4 border-card bg-ink"
          style={shadows.raised}
        >
          <Icon name="add" size={28} color="white" />
        </View>
        <Text variant="micro" color="muted" allowFontScaling={false} className="mt-1">
          {title}
        </Text>
      </Pressable>
      <ActionSheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        actions={CAPTURE_ACTIONS.map(({ route, icon, tone }) => ({
          label: t(`navigation.capture.${route}`),
          description: t(`navigation.capture.${route}Description`),
          icon,
          tone,
          onPress: () => router.push(`/projects/${projectId}/${route}`),
        }))}
      />
    </>
  );
}
