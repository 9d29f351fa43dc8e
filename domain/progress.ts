import { lightFormat } from 'date-fns/lightFormat';

import type { TaskStatus } from './entities';

/** The calendar date in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(date = new Date()): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function isOverdue(
  task: { dueDate: string | null; status: TaskStatus },
  today: string,
): boolean {
  return task.dueDate !== null && task.dueDate < today && task.status !== 'done';
}

/** Rounds a percentage for display. Unfinished work never rounds up to 100. */
export function roundProgress(progress: number): number {
  return progress < 100 ? Math.min(99, Math.round(progress)) : 100;
}
