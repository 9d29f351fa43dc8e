import { listSelectedTasks, type TaskSelection } from '@/db/queries/figures';
import { LENGTH_TABLES } from '@/db/queries/routeLengths';
import { getCutoff, type Period } from '@/domain/period';
import { loadBuiltTrend, loadProjectFigures } from '@/services/evaluation/projectFigures';

import { useEvaluationQuery } from './useEvaluationQuery';
import { useLocalQuery } from './useLocalQuery';

const FIGURE_TABLES = [
  'tasks',
  'workPackages',
  'features',
  'fieldReports',
  'historyEntries',
] as const;

export function useProjectFigures(projectId: string, period: Period) {
  return useEvaluationQuery({
    queryKey: ['projectFigures', projectId, period],
    tables: FIGURE_TABLES,
    queryFn: (reader) => loadProjectFigures(reader, projectId, period),
  });
}

export function useBuiltTrend(projectId: string, period: Period, enabled: boolean) {
  return useEvaluationQuery({
    queryKey: ['builtTrend', projectId, period],
    tables: LENGTH_TABLES,
    queryFn: (reader) => loadBuiltTrend(reader, projectId, period),
    enabled,
  });
}

export function useSelectedTasks(
  projectId: string,
  day: string,
  selection: TaskSelection,
  limit: number,
) {
  return useLocalQuery({
    queryKey: ['selectedTasks', projectId, day, selection, limit],
    tables: FIGURE_TABLES,
    queryFn: (db) => listSelectedTasks(db, projectId, getCutoff(day), selection, limit),
    keepPrevious: true,
  });
}
