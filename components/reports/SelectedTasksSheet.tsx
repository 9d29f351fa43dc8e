import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { Divider, EmptyState, ErrorState, ListRow, Sheet, StatusPill } from '@/components/ui';
import type { TaskSelection } from '@/db/queries/figures';
import type { Period } from '@/domain/period';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useSelectedTasks } from '@/hooks/useFigures';
import { useFormatter } from '@/hooks/useFormatter';
import { describeCutoff, describePeriod } from '@/i18n/describePeriod';

const PAGE_SIZE = 100;

interface SelectedTasksSheetProps {
  title: string;
  period: Period;
  selection: TaskSelection;
  onClose(): void;
}

/** The tasks behind a figure, in the state they had on the period's last day. */
export function SelectedTasksSheet({ title, period, selection, onClose }: SelectedTasksSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { projectId } = useCurrentProject();
  const { height } = useWindowDimensions();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: tasks, error, refetch } = useSelectedTasks(projectId, period.end, selection, limit);
  const subtitle =
    selection.builtSince === undefined
      ? t('reports.tasks.asOf', { cutoff: describeCutoff(period.end, formatter) })
      : t('reports.tasks.built', { period: describePeriod(period, formatter) });

  return (
    <Sheet visible scrollable={false} title={title} subtitle={subtitle} onClose={onClose}>
      <View className="shrink" style={{ height: height * 0.55 }}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <FlashList
            data={tasks}
            keyExtractor={(task) => task.id}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              tasks && (
                <EmptyState
                  icon="checkbox-outline"
                  title={t('reports.tasks.emptyTitle')}
                  message={t('reports.tasks.emptyMessage')}
                />
              )
            }
            onEndReached={() => {
              if (tasks?.length === limit) setLimit(limit * 2);
            }}
            renderItem={({ item: task }) => (
              <ListRow
                flush
                title={task.title}
                subtitle={`${task.featureName ?? task.packageName ?? ''} · ${formatter.formatPercent(task.progress)}`}
                trailing={<StatusPill status={task.status} />}
                onPress={() => {
                  onClose();
                  router.navigate(`/projects/${projectId}/tasks/${task.id}`);
                }}
              />
            )}
          />
        )}
      </View>
    </Sheet>
  );
}
