import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTabBarInset } from '@/components/navigation/tabBarMetrics';
import { TabHeader } from '@/components/navigation/TabHeader';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ErrorState,
  Screen,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { createWorkParams } from '@/components/work/workParams';
import type { TaskSelection } from '@/db/queries/figures';
import { getCutoff } from '@/domain/period';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useProjectEvidence } from '@/hooks/useEvidence';
import { useBuiltTrend, useProjectFigures } from '@/hooks/useFigures';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useManualSync } from '@/hooks/useManualSync';
import { useToday } from '@/hooks/useToday';

import { ExportSheet } from './export/ExportSheet';
import { KeyFigures } from './KeyFigures';
import { PeriodSelector, resolvePeriod, type PeriodChoice } from './PeriodSelector';
import { ReportCharts } from './ReportCharts';
import { SelectedTasksSheet } from './SelectedTasksSheet';

function ReportsSkeleton() {
  return (
    <SkeletonGroup>
      <View className="gap-4">
        {['h-8', 'h-36', 'h-36'].map((heightClassName, index) => (
          <Card key={index} className="gap-3 p-4">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className={heightClassName} />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}

function EmptyReports({ isPast }: { isPast: boolean }) {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const variant = isPast ? 'past' : role === 'manager' ? 'manager' : 'member';
  const action = {
    label: t('reports.empty.action'),
    onPress: () => router.navigate(`/projects/${projectId}/work`),
  };
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t(isPast ? 'reports.empty.pastTitle' : 'reports.empty.title')}
      message={t(`reports.empty.${variant}`)}
      action={variant === 'manager' ? action : undefined}
    />
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const today = useToday();
  const bottomSpace = useTabBarInset();
  const manualSync = useManualSync();
  const isFirstSync = useIsFirstSync();
  const [choice, setChoice] = useState<PeriodChoice>('month');
  const [isExporting, setIsExporting] = useState(false);
  const [taskList, setTaskList] = useState<{ title: string; selection: TaskSelection } | null>(
    null,
  );
  const period = resolvePeriod(choice, today);
  const isPast = period.end < today;

  // The cards at the top load first; the slower ones below follow.
  const figuresQuery = useProjectFigures(projectId, period);
  const figures = figuresQuery.data;
  const hasFigures = figures !== undefined && !figuresQuery.isPlaceholderData;
  const trendQuery = useBuiltTrend(projectId, period, hasFigures);
  const evidenceQuery = useProjectEvidence({
    before: getCutoff(period.end, today).before,
    enabled: hasFigures,
  });

  /** The Work tab filters only the current state, so other selections open in a sheet. */
  function showTasks(title: string, selection: TaskSelection) {
    if (isPast || selection.builtSince !== undefined) return setTaskList({ title, selection });
    const { status, workPackageId, isOverdue } = selection;
    const params = createWorkParams({
      status,
      workPackageId,
      due: isOverdue ? 'overdue' : undefined,
    });
    router.navigate({ pathname: `/projects/${projectId}/work`, params });
  }

  function renderContent() {
    if (figuresQuery.error) {
      return <ErrorState error={figuresQuery.error} onRetry={figuresQuery.refetch} />;
    }
    if (!figures) return <ReportsSkeleton />;
    if (figures.taskCount === 0 && figures.routeCount === 0) {
      return isFirstSync ? <ReportsSkeleton /> : <EmptyReports isPast={isPast} />;
    }
    return (
      <>
        <KeyFigures figures={figures} onSelect={showTasks} />
        <ReportCharts {...{ figures, trendQuery, evidenceQuery }} onSelect={showTasks} />
      </>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('reports.title')}
        actions={
          <Button
            size="small"
            icon="share-outline"
            label={t('reports.export.open')}
            onPress={() => setIsExporting(true)}
          />
        }
      />
      <View className="-mt-1 px-gutter">
        <PeriodSelector choice={choice} today={today} onChange={setChoice} />
      </View>
      <ScreenScroll {...manualSync} bottomSpace={bottomSpace}>
        {isFirstSync && <Banner message={t('reports.incomplete')} />}
        {renderContent()}
      </ScreenScroll>
      {taskList && (
        <SelectedTasksSheet {...taskList} period={period} onClose={() => setTaskList(null)} />
      )}
      {isExporting && <ExportSheet period={period} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
