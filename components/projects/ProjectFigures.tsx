import { useTranslation } from 'react-i18next';

import { FigureRow, ProgressBar } from '@/components/ui';
import { useProjectBuiltLength } from '@/hooks/useBuiltLength';
import { useFormatter } from '@/hooks/useFormatter';
import { useProjectProgress } from '@/hooks/useProjects';

const LOADING_VALUE = '–';

export function ProjectFigures({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const { formatCompactLength, formatNumber, formatPercent } = useFormatter();
  const { data: figures } = useProjectProgress(projectId);
  const builtLengthM = useProjectBuiltLength(projectId);

  return (
    <>
      <FigureRow
        figures={[
          {
            label: t('projects.progress'),
            value: figures ? formatPercent(figures.progress) : LOADING_VALUE,
          },
          {
            label: t('projects.built'),
            value: builtLengthM === undefined ? LOADING_VALUE : formatCompactLength(builtLengthM),
          },
          {
            label: t('projects.overdue'),
            value: figures ? formatNumber(figures.overdueCount) : LOADING_VALUE,
            color: figures?.overdueCount ? 'danger' : 'ink',
          },
        ]}
      />
      <ProgressBar label={t('projects.progress')} percent={figures?.progress ?? 0} />
    </>
  );
}
