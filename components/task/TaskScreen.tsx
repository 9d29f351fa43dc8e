import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityEntry } from '@/components/activity/ActivityEntry';
import { ReportCard } from '@/components/activity/ReportCard';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { ReturnSheet } from '@/components/review/ReturnSheet';
import { ReviewActions } from '@/components/review/ReviewActions';
import { ErrorState, Screen, StackHeader } from '@/components/ui';
import type { ActivityItem } from '@/db/queries/activity';
import type { ReportDetails } from '@/db/queries/fieldReports';
import type { TaskDetails } from '@/db/queries/taskDetails';
import type { FieldReport } from '@/db/types';
import { getPermissions } from '@/domain/permissions';
import { useActivity } from '@/hooks/useActivity';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useManualSync } from '@/hooks/useManualSync';
import { useTaskDetails } from '@/hooks/useWork';

import { TaskFooter } from './TaskFooter';
import { TaskMenu } from './TaskMenu';
import { TaskMissingScreen } from './TaskMissingScreen';
import { TaskOverview } from './TaskOverview';

function TaskTimeline({ details }: { details: TaskDetails }) {
  const { t } = useTranslation();
  const { task } = details;
  const { canManage, canContribute } = getPermissions(useCurrentProject().role);
  const activity = useActivity({ entity: 'task', id: task.id });
  const manualSync = useManualSync();
  const list = useRef<FlashListRef<ActivityItem>>(null);
  const [reportToReturn, setReportToReturn] = useState<FieldReport | null>(null);

  function renderReport(reportDetails: ReportDetails) {
    const { report } = reportDetails;
    const isReviewable = canManage && report.reviewState === 'pending';
    return (
      <ReportCard
        details={reportDetails}
        actions={isReviewable && <ReviewActions report={report} onReturn={setReportToReturn} />}
      />
    );
  }

  return (
    <Screen
      footer={
        <TaskFooter
          task={task}
          canContribute={canContribute}
          onCommentAdded={() => list.current?.scrollToIndex({ index: 0, animated: true })}
        />
      }
    >
      <StackHeader
        title={t('task.title')}
        actions={canContribute && <TaskMenu task={task} canManage={canManage} />}
      />
      <FlashList
        ref={list}
        data={activity.items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 12 }}
        ListHeaderComponent={<TaskOverview details={details} canContribute={canContribute} />}
        ListEmptyComponent={
          activity.error && <ErrorState error={activity.error} onRetry={activity.refetch} />
        }
        onEndReached={activity.loadMore}
        renderItem={({ item }) => (
          <View className="px-gutter pb-3">
            <ActivityEntry item={item} renderReport={renderReport} />
          </View>
        )}
        {...manualSync}
      />
      {reportToReturn && (
        <ReturnSheet report={reportToReturn} onClose={() => setReportToReturn(null)} />
      )}
    </Screen>
  );
}

export function TaskScreen({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const query = useTaskDetails(useCurrentProject().projectId, taskId);
  if (query.data === undefined) return <PendingScreen title={t('task.title')} query={query} />;
  return query.data ? <TaskTimeline details={query.data} /> : <TaskMissingScreen />;
}
