import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Text } from '@/components/ui';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useProjectSyncStatus } from '@/hooks/useSync';

/** Says that the tabs show only part of the project until its first pull is complete. */
export function FirstSyncNotice() {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const { firstSyncProgress } = useProjectSyncStatus(projectId);
  const isOffline = useIsOffline();
  if (firstSyncProgress === null) return null;

  const message = t(isOffline ? 'navigation.firstSync.offline' : 'navigation.firstSync.loading');
  return (
    <View pointerEvents="none">
      <Card className="gap-2 px-4 py-3">
        <Text variant="caption" weight="semibold">
          {message}
        </Text>
        <ProgressBar label={message} percent={firstSyncProgress * 100} />
      </Card>
    </View>
  );
}
