import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

import { getLocalDate } from './progress';

/** Local calendar days as `YYYY-MM-DD`, both inclusive. `start` is null for all time. */
export interface Period {
  start: string | null;
  end: string;
}

/** The end of one day. */
export interface Cutoff {
  day: string;
  /** The ISO 8601 instant at which `day` ends; undefined for today, whose state is the current one. */
  before?: string;
}

/** Later than any ISO 8601 instant in the data, so the state before it is the current one. */
export const END_OF_TIME = '9999-12-31T23:59:59.999Z';

export function shiftDay(day: string, dayCount: number): string {
  return getLocalDate(addDays(parseISO(day), dayCount));
}

export function getDayStart(day: string): string {
  return parseISO(day).toISOString();
}

export function getCutoff(day: string, today = getLocalDate()): Cutoff {
  return day < today ? { day, before: getDayStart(shiftDay(day, 1)) } : { day };
}

/** The `dayCount` days that end with `today`. */
export function getRecentPeriod(dayCount: number, today: string): Period {
  return { start: shiftDay(today, 1 - dayCount), end: today };
}

/** At most `maxCount` days at even distances, including `firstDay` and `lastDay`. */
export function sampleDays(firstDay: string, lastDay: string, maxCount: number): string[] {
  const dayCount = differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay));
  const stepCount = Math.min(dayCount, maxCount - 1);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    shiftDay(firstDay, index && Math.round((index * dayCount) / stepCount)),
  );
}
