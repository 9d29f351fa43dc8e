import { addDays, format, set, subDays } from 'date-fns';

import type { Account } from './apiClient';

/** A demo project and the people who work on it. */
export interface DemoProject {
  projectId: string;
  manager: Account;
  crewLeader: Account;
  splicer: Account;
  viewer: Account;
}

/** The demo's dates are relative to the day on which it is loaded. */
export function getDateInDays(dayOffset: number): string {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

export function getPastTimestamp(daysAgo: number): string {
  const time = { hours: 9 + (daysAgo % 6), minutes: (daysAgo * 17 + 25) % 60 };
  return set(subDays(new Date(), daysAgo), time).toISOString();
}
