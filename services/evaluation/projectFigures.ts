import {
  findFirstReportTime,
  getRouteTotals,
  getTaskFigures,
  getPlannedLength,
  listPackageTaskFigures,
  type TaskFigures,
} from '@/db/queries/figures';
import {
  getProjectBuiltLength,
  listPackageBuiltLengths,
  type Progress,
} from '@/db/queries/progress';
import { listWorkPackages } from '@/db/queries/work';
import { getCutoff, getDayStart, sampleDays, shiftDay, type Period } from '@/domain/period';
import { getLocalDate } from '@/domain/progress';

import type { SlicedReader } from './slicedReader';

const MAX_TREND_POINT_COUNT = 11;
const NO_PROGRESS: Progress = { progress: 0, taskCount: 0, doneCount: 0, overdueCount: 0 };

export interface PackageFigures extends Progress {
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
  const taskFigures = await reader.runQuery((db) => getTaskFigures(db, projectId, cutoff));
  const routeTotals = await reader.runQuery((db) => getRouteTotals(db, projectId, cutoff));
  const progressRows = await reader.runQuery((db) => listPackageTaskFigures(db, projectId, cutoff));
  const lengthRows = await reader.runQuery((db) => listPackageBuiltLengths(db, projectId, cutoff));
  const builtLengthM = await reader.runQuery((db) => getProjectBuiltLength(db, projectId, cutoff));
  const initialLengthM = await reader.runQuery((db) =>
    period.start ? getProjectBuiltLength(db, projectId, { before: getDayStart(period.start) }) : 0,
  );

  const progressById = new Map(progressRows.map((row) => [row.workPackageId, row]));
  const lengthsById = new Map(lengthRows.map((row) => [row.workPackageId, row.builtLengthM]));
  const packages: PackageFigures[] = [];
  for (const workPackage of await reader.runQuery((db) => listWorkPackages(db, projectId))) {
    const { id, name } = workPackage;
    packages.push({
      ...(progressById.get(id) ?? NO_PROGRESS),
      id,
      name,
      builtLengthM: lengthsById.get(id) ?? 0,
      plannedLengthM: await reader.runQuery((db) => getPlannedLength(db, workPackage)),
    });
  }
  const periodBuiltLengthM = builtLengthM - initialLengthM;
  return { ...taskFigures, ...routeTotals, period, packages, builtLengthM, periodBuiltLengthM };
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
  const points: TrendPoint[] = [];
  for (const day of sampleDays(shiftDay(firstDay, -1), period.end, MAX_TREND_POINT_COUNT)) {
    const builtLengthM = await reader.runQuery((db) =>
      getProjectBuiltLength(db, projectId, getCutoff(day)),
    );
    points.push({ day, builtLengthM });
  }
  return points;
}
