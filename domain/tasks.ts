import type { TaskStatus } from './entities';

export const DUE_FILTERS = ['overdue', 'today', 'week'] as const;
export const MAX_NAME_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MAX_COMMENT_LENGTH = 2000;

export type DueFilter = (typeof DUE_FILTERS)[number];

export interface TaskFilter {
  assigneeId?: string;
  status?: TaskStatus;
  due?: DueFilter;
  workPackageId?: string;
  search?: string;
}

export function isFilterActive(filter: TaskFilter): boolean {
  return Object.values(filter).some(Boolean);
}

/** Progress starts an open task and reopens a done one; a blocked task stays blocked. */
export function getStatusForProgress<Status>(
  status: Status,
  progress: number,
): Status | 'in_progress' {
  const isResumed = (status === 'open' && progress > 0) || (status === 'done' && progress < 100);
  return isResumed ? 'in_progress' : status;
}

export function createFeatureTaskTitle(prefix: string, featureName: string): string {
  const title = `${prefix.trim()} ${featureName}`.trim();
  return Array.from(title).slice(0, MAX_NAME_LENGTH).join('');
}
