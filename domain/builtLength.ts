import { END_OF_TIME } from './period';

/** A report that gives a total so far for a task or, without `taskId`, for the route itself. */
export interface LengthReport {
  taskId: string | null;
  capturedAt: string;
  builtLengthM: number;
}

/** A route's built length at every cutoff after `startAt`, up to and including `endAt`. */
export interface BuiltLengthSpan {
  startAt: string;
  endAt: string;
  builtLengthM: number;
}

/**
 * A route's built length over time, from its `reports` in the order of capture. It is the largest
 * of the tasks' latest totals, so that digging and then blowing fibre count once.
 */
export function computeBuiltLengthSpans(reports: LengthReport[]): BuiltLengthSpan[] {
  const totalsByTask = new Map<string | null, number>();
  const spans: BuiltLengthSpan[] = [];
  for (const report of reports) {
    totalsByTask.set(report.taskId, report.builtLengthM);
    const builtLengthM = Math.max(...totalsByTask.values());
    const previous = spans.at(-1);
    if (previous?.builtLengthM === builtLengthM) continue;
    if (previous) previous.endAt = report.capturedAt;
    spans.push({ startAt: report.capturedAt, endAt: END_OF_TIME, builtLengthM });
  }
  return spans;
}

/** A route's built length after all its `reports`, which are in the order of capture. */
export function computeBuiltLength(reports: LengthReport[]): number {
  return computeBuiltLengthSpans(reports).at(-1)?.builtLengthM ?? 0;
}
