import { findFirstReportTime, getRouteTotals } from '@/db/queries/figures';
import { getCachedPackageBuiltLengths, listCachedBuiltLengths } from '@/db/queries/routeLengths';
import { listWorkPackages } from '@/db/queries/work';
import { getCutoff, getDayStart, sampleDays, shiftDay, type Period } from '@/domain/period';
import { getLocalDate } from '@/domain/progress';

import { loadPackageRouteLengths, refreshRouteLengths } from './builtLengths';
import type { SlicedReader } from './slicedReader';
import { loadTaskFigures, NO_TASKS, type TaskFigures } from './taskFigures';

const MAX_TREND_POINT_COUNT = 11;

export interface PackageFigures extends TaskFigures {
  id: string;
  name: string;
  builtLengthM: number;
  plannedLengthM: number;
}

/** All values are as of the end of `period`, except `periodBuiltLengthM`. */
export interface ProjectFigures extends TaskFigures {
  period: Period;
  packages: PackageFigures[];
  routeCount: number;
  routeLengthM: number;
  builtLengthM: number;
  /** Negative if a report in the period corrected an earlier total downwards. */
  periodBuiltLengthM: number;
}

export interface TrendPoint {
  day: string;
  /** The project's total at the end of `day`. */
  builtLengthM: number;
}

export async function loadProjectFigures(
  reader: SlicedReader,
  projectId: string,
  period: Period,
): Promise<ProjectFigures> {
  const cutoff = getCutoff(period.end);
  const { project, byPackage } = await loadTaskFigures(reader, projectId, cutoff);
  const routeTotals = await reader.runQuery((db) => getRouteTotals(db, projectId, cutoff));

  const routeLengths = await loadPackageRouteLengths(reader, projectId);
  const cutoffs = period.start ? [cutoff.before, getDayStart(period.start)] : [cutoff.before];
  const [builtLengthM = 0, initialLengthM = 0] = await reader.runQuery((db) =>
    listCachedBuiltLengths(db, projectId, cutoffs),
  );
  const builtLengths = await reader.runQuery((db) =>
    getCachedPackageBuiltLengths(db, projectId, cutoff.before),
  );

  const workPackages = await reader.runQuery((db) => listWorkPackages(db, projectId));
  const packages = workPackages.map(({ id, name, plannedLengthM }) => ({
    ...(byPackage.get(id) ?? NO_TASKS),
    id,
    name,
    builtLengthM: builtLengths.get(id) ?? 0,
    plannedLengthM: plannedLengthM ?? routeLengths.get(id) ?? 0,
  }));
  const periodBuiltLengthM = builtLengthM - initialLengthM;
  return { ...project, ...routeTotals, period, packages, builtLengthM, periodBuiltLengthM };
}

/** Begins with the day before `period`, so that the line's rise is the length built in it. */
export async function loadBuiltTrend(
  reader: SlicedReader,
  projectId: string,
  period: Period,
): Promise<TrendPoint[]> {
  const firstReportTime = await reader.runQuery((db) => findFirstReportTime(db, projectId));
  const firstReportDay = firstReportTime ? getLocalDate(new Date(firstReportTime)) : period.end;
  const firstDay = period.start ?? (firstReportDay < period.end ? firstReportDay : period.end);
  const days = sampleDays(shiftDay(firstDay, -1), period.end, MAX_TREND_POINT_COUNT);
  const cutoffs = days.map((day) => getCutoff(day).before);
  await refreshRouteLengths(reader, projectId);
  const lengthsM = await reader.runQuery((db) => listCachedBuiltLengths(db, projectId, cutoffs));
  return days.map((day, index) => ({ day, builtLengthM: lengthsM[index]! }));
}
