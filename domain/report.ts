import {
  FEATURE_STATUSES,
  TASK_STATUSES,
  type FeatureKind,
  type FeatureStatus,
  type LayingMethod,
  type Surface,
  type TaskStatus,
} from './entities';

export const MAX_REPORT_PHOTO_COUNT = 50;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_BUILT_LENGTH_M = 1_000_000;
/** Deeper than directional drilling goes; a larger value was typed in centimetres. */
export const MAX_DEPTH_M = 25;
const BUILT_LENGTH_TOLERANCE = 0.05;

export type ReportStatus = TaskStatus | FeatureStatus;

/** What a report form is opened for. A correction needs only `correctsReportId`. */
export interface ReportTarget {
  taskId?: string;
  featureId?: string;
  correctsReportId?: string;
}

export interface ReportValues {
  status: ReportStatus | null;
  progress: number | null;
  builtLengthM: number | null;
  depthM: number | null;
  layingMethod: LayingMethod | null;
  surface: Surface | null;
  note: string;
}

/** The task or feature as it was when the form opened. Plain JSON, so it outlives a deletion. */
export interface ReportSubject {
  taskId: string | null;
  name: string;
  status: ReportStatus | null;
  progress: number | null;
  feature: { id: string; name: string; kind: FeatureKind; lengthM: number | null } | null;
  lastBuiltLengthM: number | null;
  correctedReport: (ReportValues & { id: string; reviewNote: string | null }) | null;
}

export function listReportStatuses(subject: ReportSubject, canManage: boolean): ReportStatus[] {
  if (subject.taskId) return [...TASK_STATUSES];
  if (!subject.feature) return [];
  return FEATURE_STATUSES.filter((status) => canManage || status !== 'documented');
}

export function exceedsRouteLength(builtLengthM: number, routeLengthM: number): boolean {
  return builtLengthM > routeLengthM * (1 + BUILT_LENGTH_TOLERANCE);
}

/**
 * Drops a status or progress that the user left as it was. Reporting it would undo a colleague's
 * change that this phone has not received yet.
 */
export function omitUnchangedState(subject: ReportSubject, values: ReportValues): ReportValues {
  const progress = values.status === 'done' ? 100 : values.progress;
  return {
    ...values,
    status: values.status === subject.status ? null : values.status,
    progress: progress === subject.progress ? null : progress,
  };
}

export function hasReportValues(values: ReportValues): boolean {
  return Object.values(values).some((value) => value !== null && value !== '');
}
