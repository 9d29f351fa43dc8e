import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DraftSection } from '@/components/report/DraftSection';
import { ReturnedReports } from '@/components/review/ReturnedReports';
import { Card, ListRow } from '@/components/ui';
import { getPermissions } from '@/domain/permissions';
import { usePendingReportCount } from '@/hooks/useActivity';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useReportDrafts } from '@/hooks/useReportSubjects';

/** What waits for the user: reports to review, returned reports and unsent drafts. */
export function WorkInbox() {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const { canManage, canContribute } = getPermissions(role);
  const { data: pendingCount = 0 } = usePendingReportCount(projectId);
  const { data: drafts = [] } = useReportDrafts(projectId);
  if (!canContribute) return null;

  return (
    <View className="px-gutter">
      {canManage && pendingCount > 0 && (
        <Card className="mb-3">
          <ListRow
            icon="document-text-outline"
            tone="warning"
            title={t('review.pendingCount', { count: pendingCount })}
            onPress={() => router.navigate(`/projects/${projectId}/review`)}
          />
        </Card>
      )}
      <ReturnedReports projectId={projectId} />
      {drafts.length > 0 && (
        <View className="pb-3 pt-1">
          <DraftSection
            drafts={drafts}
            onOpen={(target) =>
              router.navigate({ pathname: `/projects/${projectId}/report`, params: { ...target } })
            }
          />
        </View>
      )}
    </View>
  );
}
