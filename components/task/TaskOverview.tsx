import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressSteps } from '@/components/report/ProgressSteps';
import { Banner, Card, Pill, ProgressBar, SectionTitle, StatusPill, Text } from '@/components/ui';
import { formatDueDate } from '@/components/work/formatDueDate';
import type { TaskDetails } from '@/db/queries/taskDetails';
import type { Task } from '@/db/types';
import { isOverdue } from '@/domain/progress';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToday } from '@/hooks/useToday';
import { useUserName } from '@/hooks/useUserName';

import { StatusControl } from './StatusControl';
import { Attachments, FeatureLink } from './TaskLinks';
import { useTaskUpdate } from './useTaskUpdate';

interface TaskOverviewProps {
  details: TaskDetails;
  canContribute: boolean;
}

function DuePill({ task, dueDate }: { task: Task; dueDate: string }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const date = formatter.formatShortDate(dueDate);
  if (isOverdue(task, today)) {
    const label = `${formatDueDate(task, today, formatter)} · ${date}`;
    return <Pill tone="danger" icon="calendar-outline" label={label} />;
  }
  return <Pill icon="calendar-outline" label={t('work.due.on', { date })} />;
}

function ProgressCard({ details, canContribute }: TaskOverviewProps) {
  const { t } = useTranslation();
  const { formatLength, formatNumber, formatPercent } = useFormatter();
  const { task, feature, builtLengthM } = details;
  const { setProgress } = useTaskUpdate(task);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="figure" tabular>
          {formatPercent(task.progress)}
        </Text>
        {feature?.kind === 'route' && (
          <Text variant="callout" color="muted" className="shrink">
            {t('task.builtOfLength', {
              built: formatNumber(builtLengthM ?? 0, 1),
              length: formatLength(feature.lengthM ?? 0),
            })}
          </Text>
        )}
      </View>
      <ProgressBar height={8} percent={task.progress} label={t('task.form.progress')} />
      {canContribute && <ProgressSteps value={task.progress} onChange={setProgress} />}
    </Card>
  );
}

/** Everything above the timeline. */
export function TaskOverview({ details, canContribute }: TaskOverviewProps) {
  const { t } = useTranslation();
  const { task, workPackage, feature } = details;
  const assigneeName = useUserName(task.assigneeId);
  const isOffline = useIsOffline();
  return (
    <View className="gap-3 px-gutter">
      {isOffline && <Banner icon="cloud-offline" message={t('task.offline')} />}
      <View>
        <Text variant="caption" color="muted">
          {workPackage?.name}
        </Text>
        <Text selectable role="heading" variant="title">
          {task.title}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        {canContribute ? <StatusControl task={task} /> : <StatusPill status={task.status} />}
        {task.dueDate && <DuePill task={task} dueDate={task.dueDate} />}
        <Pill icon="person-outline" label={task.assigneeId ? assigneeName : t('task.unassigned')} />
      </View>
      {task.description ? (
        <Text selectable variant="callout">
          {task.description}
        </Text>
      ) : null}
      <ProgressCard details={details} canContribute={canContribute} />
      {feature && <FeatureLink feature={feature} />}
      <Attachments details={details} />
      <View className="pt-1">
        <SectionTitle title={t('activity.title')} />
      </View>
    </View>
  );
}
