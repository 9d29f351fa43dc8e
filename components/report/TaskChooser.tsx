import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  ListRow,
  ListSection,
  ListSkeleton,
  Pill,
  Screen,
  ScreenScroll,
  SearchField,
  StackHeader,
} from '@/components/ui';
import { getFeatureCaption } from '@/components/work/getFeatureCaption';
import { statusTones } from '@/constants/statusTones';
import type { TaskChoice } from '@/db/queries/reportSubjects';
import type { Position } from '@/domain/geometry/types';
import type { ReportTarget } from '@/domain/report';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { usePosition } from '@/hooks/usePosition';
import { TASK_CHOICE_LIMIT, useReportDrafts, useTaskChoices } from '@/hooks/useReportSubjects';

import { DraftSection } from './DraftSection';

interface TaskChooserProps {
  projectId: string;
  onChoose(target: ReportTarget): void;
}

/** The first fix only, so that rows do not move under the user's thumb. */
function useOrigin(): Position | null {
  const [origin, setOrigin] = useState<Position | null>(null);
  const { fix } = usePosition({ shouldPrompt: true, isEnabled: origin === null });
  if (fix && !origin) setOrigin([fix.lon, fix.lat]);
  return origin;
}

interface TaskSectionProps {
  title: string;
  tasks: TaskChoice[];
  onChoose(target: ReportTarget): void;
}

function TaskSection({ title, tasks, onChoose }: TaskSectionProps) {
  const { t } = useTranslation();
  const { formatCompactLength } = useFormatter();
  if (tasks.length === 0) return null;
  const footer = tasks.length === TASK_CHOICE_LIMIT ? t('report.chooser.more') : undefined;
  return (
    <ListSection title={title} footer={footer}>
      {tasks.map(({ id, status, distanceM, ...task }) => (
        <ListRow
          key={id}
          icon="checkbox-outline"
          tone={statusTones[status]}
          title={task.title}
          subtitle={[getFeatureCaption(task), t(`common.status.${status}`)]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            distanceM === null ? undefined : (
              <Pill icon="navigate" label={formatCompactLength(distanceM)} />
            )
          }
          onPress={() => onChoose({ taskId: id })}
        />
      ))}
    </ListSection>
  );
}

export function TaskChooser({ projectId, onChoose }: TaskChooserProps) {
  const { t } = useTranslation();
  const origin = useOrigin();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText.trim());
  const { data: drafts = [] } = useReportDrafts(projectId);
  const choices = useTaskChoices(projectId, origin, search);
  const isFirstSync = useIsFirstSync();

  function renderTasks() {
    if (choices.isError) return <ErrorState error={choices.error} onRetry={choices.refetch} />;
    if (!choices.data) return <ListSkeleton />;
    const { assigned, others } = choices.data;
    if (assigned.length + others.length > 0) {
      const assignedTitle = t(origin ? 'report.chooser.mineNearest' : 'report.chooser.mine');
      return (
        <>
          <TaskSection title={assignedTitle} tasks={assigned} onChoose={onChoose} />
          <TaskSection title={t('report.chooser.others')} tasks={others} onChoose={onChoose} />
        </>
      );
    }
    if (isFirstSync) return <ListSkeleton />;
    return search ? (
      <EmptyState
        icon="search"
        title={t('report.chooser.noMatchTitle')}
        message={t('report.chooser.noMatchMessage')}
      />
    ) : (
      <EmptyState
        icon="checkbox-outline"
        title={t('report.chooser.emptyTitle')}
        message={t('report.chooser.emptyMessage')}
        action={{
          label: t('report.chooser.openMap'),
          onPress: () => router.dismissTo(`/projects/${projectId}/map`),
        }}
      />
    );
  }

  return (
    <Screen>
      <StackHeader leading="close" title={t('report.chooser.title')} />
      <ScreenScroll>
        <SearchField
          label={t('report.chooser.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!search && <DraftSection drafts={drafts} onOpen={onChoose} />}
        {renderTasks()}
      </ScreenScroll>
    </Screen>
  );
}
