import {
  listChangedTaskIds,
  listPastTaskSums,
  listUnchangedTaskSums,
  type TaskSums,
} from '@/db/queries/figures';
import type { Progress } from '@/db/queries/progress';
import type { TaskStatus } from '@/domain/entities';
import type { Cutoff } from '@/domain/period';

import type { SlicedReader } from './slicedReader';

const TASK_BATCH_SIZE = 500;

export interface TaskFigures extends Progress {
  statusCounts: Record<TaskStatus, number>;
}

function combineSums(rows: TaskSums[]): TaskFigures {
  const getTotal = (key: keyof TaskSums) => rows.reduce((total, row) => total + row[key], 0);
  const statusCounts = {
    done: getTotal('done'),
    in_progress: getTotal('in_progress'),
    blocked: getTotal('blocked'),
    open: getTotal('open'),
  };
  return {
    progress: rows.length > 0 ? getTotal('weightedProgress') / getTotal('weight') : 0,
    taskCount: Object.values(statusCounts).reduce((total, count) => total + count),
    doneCount: statusCounts.done,
    overdueCount: getTotal('overdueCount'),
    statusCounts,
  };
}

export const NO_TASKS = combineSums([]);

/** The figures at `cutoff` for the project, and for each package that had tasks. */
export async function loadTaskFigures(reader: SlicedReader, projectId: string, cutoff: Cutoff) {
  const rows = await reader.runQuery((db) => listUnchangedTaskSums(db, projectId, cutoff));
  const { before } = cutoff;
  if (before) {
    // Reconstructing a task from its history takes too long to do for all of them in one query.
    await reader.runInBatches(
      await reader.runQuery((db) => listChangedTaskIds(db, projectId, before)),
      (db, taskIds) => rows.push(...listPastTaskSums(db, taskIds, cutoff)),
      TASK_BATCH_SIZE,
    );
  }
  const rowsByPackage = new Map<string, TaskSums[]>();
  for (const row of rows) {
    rowsByPackage.set(row.workPackageId, [...(rowsByPackage.get(row.workPackageId) ?? []), row]);
  }
  const byPackage = new Map([...rowsByPackage].map(([id, sums]) => [id, combineSums(sums)]));
  return { project: combineSums(rows), byPackage };
}
