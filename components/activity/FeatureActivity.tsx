import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorState } from '@/components/ui';
import { useActivity } from '@/hooks/useActivity';

import { ActivityEntry } from './ActivityEntry';
import { ReportCard } from './ReportCard';

const INITIAL_ITEM_COUNT = 5;

/** A feature's history and its reports, including those of its tasks, for a parent that scrolls. */
export function FeatureActivity({ featureId }: { featureId: string }) {
  const { t } = useTranslation();
  const activity = useActivity({ entity: 'feature', id: featureId }, INITIAL_ITEM_COUNT);
  if (activity.error) return <ErrorState error={activity.error} onRetry={activity.refetch} />;
  return (
    <View className="gap-2.5 pb-2">
      {activity.items.map((item) => (
        <ActivityEntry
          key={item.id}
          item={item}
          renderReport={(details) => (
            <ReportCard
              details={details}
              showsSubject={details.report.taskId !== null}
              className="border border-border"
            />
          )}
        />
      ))}
      {activity.hasMore && (
        <Button
          size="small"
          variant="tinted"
          label={t('activity.showOlder')}
          onPress={activity.loadMore}
        />
      )}
    </View>
  );
}
