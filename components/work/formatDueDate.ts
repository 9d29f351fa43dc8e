import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { Task } from '@/db/types';
import { i18n } from '@/i18n';
import type { Formatter } from '@/i18n/format';

/** Null for a task that is done or has no due date. */
export function formatDueDate(
  { dueDate, status }: Pick<Task, 'dueDate' | 'status'>,
  today: string,
  { formatShortDate }: Formatter,
): string | null {
  if (dueDate === null || status === 'done') return null;
  const dayCount = differenceInCalendarDays(parseISO(dueDate), parseISO(today));
  if (dayCount < 0) return i18n.t('work.due.overdue', { count: -dayCount });
  if (dayCount === 0) return i18n.t('work.due.today');
  if (dayCount === 1) return i18n.t('work.due.tomorrow');
  return i18n.t('work.due.on', { date: formatShortDate(dueDate) });
}
