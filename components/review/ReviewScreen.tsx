import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportCard } from '@/components/activity/ReportCard';
import { ListPlaceholder } from '@/components/navigation/ListPlaceholder';
import { ManagersOnlyScreen } from '@/components/navigation/ManagersOnlyScreen';
import { Chip, ChipRow, EmptyState, Screen, StackHeader } from '@/components/ui';
import type { FieldReport } from '@/db/types';
import { getPermissions } from '@/domain/permissions';
import { usePendingReportCount, useReviewList } from '@/hooks/useActivity';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useManualSync } from '@/hooks/useManualSync';

import { ReturnSheet } from './ReturnSheet';
import { ReviewActions } from './ReviewActions';

const FILTERS = ['pending', 'returned', 'approved', 'all'] as const;

type ReviewFilter = (typeof FILTERS)[number];

function ReviewList({ filter }: { filter: ReviewFilter }) {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const reports = useReviewList(projectId, filter);
  const manualSync = useManualSync();
  const paddingBottom = useBottomPadding();
  const [reportToReturn, setReportToReturn] = useState<FieldReport | null>(null);

  const emptyState = (
    <ListPlaceholder query={reports}>
      <EmptyState
        icon={filter === 'pending' ? 'checkmark-done' : 'document-text-outline'}
        tone={filter === 'pending' ? 'success' : 'primary'}
        title={t(`review.empty.${filter}.title`)}
        message={t(`review.empty.${filter}.message`)}
      />
    </ListPlaceholder>
  );

  return (
    <>
      <FlashList
        data={reports.items}
        keyExtractor={({ report }) => report.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: 6, paddingBottom }}
        ListEmptyComponent={<View className="px-gutter">{emptyState}</View>}
        onEndReached={reports.loadMore}
        renderItem={({ item }) => (
          <ReportCard
            showsSubject
            details={item}
            actions={<ReviewActions report={item.report} onReturn={setReportToReturn} />}
            className="mx-gutter mb-3"
          />
        )}
        {...manualSync}
      />
      {reportToReturn && (
        <ReturnSheet report={reportToReturn} onClose={() => setReportToReturn(null)} />
      )}
    </>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const { data: pendingCount } = usePendingReportCount(projectId);
  const [filter, setFilter] = useState<ReviewFilter>('pending');
  if (!getPermissions(role).canManage) return <ManagersOnlyScreen title={t('review.title')} />;

  return (
    <Screen>
      <StackHeader title={t('review.title')} />
      <View className="px-gutter">
        <ChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(value === 'all' ? 'common.all' : `common.status.${value}`)}
              count={value === 'pending' && pendingCount ? pendingCount : undefined}
              selected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </View>
      <ReviewList key={filter} filter={filter} />
    </Screen>
  );
}
