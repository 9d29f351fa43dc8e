import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner, Button, Skeleton, SkeletonGroup } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import type { TaskSelection } from '@/db/queries/figures';
import { useFormatter } from '@/hooks/useFormatter';
import { describeCutoff, describePeriod, formatLengthChange } from '@/i18n/describePeriod';
import type {
  PackageFigures,
  ProjectFigures,
  TrendPoint,
} from '@/services/evaluation/projectFigures';
import type { ProjectEvidence } from '@/services/evaluation/projectEvidence';

import { CHART_CARD_PADDING, ChartPanel, ChartMessage } from './ChartPanel';
import { BuiltBars, hasLength } from './charts/BuiltBars';
import { PackageBars, VISIBLE_PACKAGE_COUNT } from './charts/PackageBars';
import { StatusDonut } from './charts/StatusDonut';
import { hasTrend, TrendChart } from './charts/TrendChart';
import { EvidenceSummary } from './EvidenceSummary';

const PACKAGE_PAGE_SIZE = 20;

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a skeleton rather than the previous period's data. */
function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  if (query.error) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    return <Banner tone="danger" message={t('common.loadFailed')} action={action} />;
  }
  if (query.data && !query.isPlaceholderData) return children(query.data);
  return (
    <SkeletonGroup>
      <Skeleton className="h-36" />
    </SkeletonGroup>
  );
}

interface ReportChartsProps {
  figures: ProjectFigures;
  trendQuery: UseQueryResult<TrendPoint[]>;
  evidenceQuery: UseQueryResult<ProjectEvidence>;
  onSelect(title: string, selection: TaskSelection): void;
}

export function ReportCharts({ figures, trendQuery, evidenceQuery, onSelect }: ReportChartsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const width = useWindowDimensions().width - 2 * (GUTTER + CHART_CARD_PADDING);
  const [packageLimit, setPackageLimit] = useState(VISIBLE_PACKAGE_COUNT);
  const { period, packages } = figures;
  const cutoff = describeCutoff(period.end, formatter);
  const measuredPackages = packages.filter(hasLength);
  const hasRoutes = figures.routeCount > 0;
  const selectPackage = ({ id, name }: PackageFigures) => onSelect(name, { workPackageId: id });
  const routeSummary = t('reports.built.summary', {
    built: formatter.formatNumber(figures.builtLengthM),
    planned: formatter.formatLength(figures.routeLengthM, 0),
  });

  return (
    <>
      {(hasRoutes || measuredPackages.length > 0) && (
        <ChartPanel
          title={t('reports.built.title')}
          summary={hasRoutes ? routeSummary : undefined}
          scope={cutoff}
        >
          {measuredPackages.length > 0 ? (
            <BuiltBars packages={measuredPackages} width={width} onSelect={selectPackage} />
          ) : (
            <ChartMessage message={t('reports.built.empty')} />
          )}
        </ChartPanel>
      )}
      <ChartPanel title={t('reports.status.title')} scope={cutoff}>
        {figures.taskCount > 0 ? (
          <StatusDonut
            figures={figures}
            onSelect={(status) => onSelect(t(`common.status.${status}`), { status })}
          />
        ) : (
          <ChartMessage message={t('reports.status.empty')} />
        )}
      </ChartPanel>
      {packages.length > 0 && (
        <ChartPanel title={t('reports.packages.title')} scope={cutoff}>
          <PackageBars packages={packages.slice(0, packageLimit)} onSelect={selectPackage} />
          {packages.length > packageLimit && (
            <Button
              size="small"
              variant="tinted"
              label={t('reports.packages.showMore', {
                count: Math.min(packages.length - packageLimit, PACKAGE_PAGE_SIZE),
              })}
              onPress={() => setPackageLimit(packageLimit + PACKAGE_PAGE_SIZE)}
            />
          )}
        </ChartPanel>
      )}
      {hasRoutes && (
        <>
          <ChartPanel
            title={t('reports.trend.title')}
            summary={formatLengthChange(figures.periodBuiltLengthM, formatter)}
            scope={describePeriod(period, formatter)}
          >
            <QueryContent query={trendQuery}>
              {(points) =>
                hasTrend(points) ? (
                  <TrendChart points={points} width={width} />
                ) : (
                  <ChartMessage message={t('reports.trend.empty')} />
                )
              }
            </QueryContent>
          </ChartPanel>
          <ChartPanel title={t('reports.evidence.title')} scope={cutoff}>
            <QueryContent query={evidenceQuery}>
              {(evidence) => <EvidenceSummary evidence={evidence} />}
            </QueryContent>
          </ChartPanel>
        </>
      )}
    </>
  );
}
