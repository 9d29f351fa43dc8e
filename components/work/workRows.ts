import type { PackageSummary, TaskGroup, TaskListItem } from '@/db/queries/work';

type RowContent =
  | { kind: 'package'; summary: PackageSummary; isExpanded: boolean; matchCount: number }
  | { kind: 'task'; task: TaskListItem; isFirst: boolean }
  | { kind: 'more'; workPackageId: string; loadedCount: number; remainingCount: number }
  | { kind: 'actions'; summary: PackageSummary };

/** `isLast` marks the row that closes its package's card. */
export type WorkRow = RowContent & { key: string; isLast: boolean };

function listPackageRows(group: TaskGroup, canManage: boolean): WorkRow[] {
  const { summary, matchCount, tasks } = group;
  const workPackageId = summary.workPackage.id;
  const rows: RowContent[] = [{ kind: 'package', summary, isExpanded: tasks !== null, matchCount }];
  if (tasks) {
    tasks.forEach((task, index) => rows.push({ kind: 'task', task, isFirst: index === 0 }));
    const loadedCount = tasks.length;
    const remainingCount = matchCount - loadedCount;
    if (remainingCount > 0) rows.push({ kind: 'more', workPackageId, loadedCount, remainingCount });
    if (canManage) rows.push({ kind: 'actions', summary });
  }
  return rows.map((row, index) => ({
    ...row,
    key: row.kind === 'task' ? row.task.id : `${row.kind}:${workPackageId}`,
    isLast: index === rows.length - 1,
  }));
}

/** Flattens the package cards into rows, so that the list virtualises tasks, not whole cards. */
export function listWorkRows(groups: TaskGroup[], canManage: boolean): WorkRow[] {
  return groups.flatMap((group) => listPackageRows(group, canManage));
}
