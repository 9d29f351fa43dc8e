import type { Period } from '@/domain/period';
import { getLocalDate } from '@/domain/progress';

import { i18n } from '.';
import type { Formatter } from './format';

/** 13 Dec 2026 – 11 Jan 2027 */
export function describePeriod({ start, end }: Period, { formatDate }: Formatter): string {
  if (start === null) return i18n.t('reports.period.until', { day: formatDate(end) });
  return start === end ? formatDate(end) : `${formatDate(start)} – ${formatDate(end)}`;
}

/** "as of today" or "as of 4 Jan" */
export function describeCutoff(day: string, { formatShortDate }: Formatter): string {
  return day === getLocalDate()
    ? i18n.t('reports.period.asOfToday')
    : i18n.t('reports.period.asOf', { day: formatShortDate(day) });
}

/** +860 m */
export function formatLengthChange(lengthM: number, { formatLength }: Formatter): string {
  const roundedM = Math.round(lengthM);
  const sign = ['−', '', '+'][Math.sign(roundedM) + 1];
  return `${sign}${formatLength(Math.abs(roundedM))}`;
}
