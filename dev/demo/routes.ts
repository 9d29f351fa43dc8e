import { getLengthM, getPositionAlongLine } from '@/domain/geometry/geodesy';
import type { Position } from '@/domain/geometry/types';

import { createDocument, createRow, updateRow } from './apiClient';
import { type DemoProject, getDateInDays, getPastTimestamp } from './context';
import { createTrenchPhoto } from './files';

const PHOTO_INTERVAL_M = 45;
const REPORT_INTERVAL_M = 135;
const REVIEW_DELAY_DAYS = 3;

const NOTES = [
  'Trench open to 60 cm. Sand bed and warning tape laid.',
  'Duct is in. Gas line crosses at 80 cm, dug by hand.',
  'Backfilled and compacted in layers. Barriers moved on.',
];

export interface RoutePlan {
  name: string;
  path: Position[];
  taskTitle: string;
  dueInDays: number;
  /** Absent for a route on which work has not started. */
  work?: {
    builtShare: number;
    lastReportDaysAgo: number;
    isBlocked?: boolean;
    /** The index of a photo to leave out, which leaves a gap in the evidence. */
    missingPhotoIndex?: number;
  };
}

export interface RouteRows {
  plan: RoutePlan;
  featureId: string;
  taskId: string;
}

function getFeatureStatus({ work }: RoutePlan) {
  if (!work) {
    return 'planned';
  }
  if (work.builtShare < 1) {
    return 'in_progress';
  }
  return work.missingPhotoIndex === undefined ? 'documented' : 'built';
}

function getTaskStatus(progress: number, isBlocked: boolean) {
  if (isBlocked) {
    return 'blocked';
  }
  return progress === 100 ? 'done' : 'in_progress';
}

/** Files one day's report, with photos along the stretch from `startM` to `endM`. */
async function createReport(
  { projectId, manager, crewLeader }: DemoProject,
  { plan, featureId, taskId }: RouteRows,
  stretch: { startM: number; endM: number; daysAgo: number; isBlocked: boolean },
) {
  const { startM, endM, daysAgo, isBlocked } = stretch;
  const capturedAt = getPastTimestamp(daysAgo);
  const locateEvidence = (chainageM: number) => {
    const [lon, lat] = getPositionAlongLine(plan.path, chainageM);
    return { lon, lat, accuracyM: 4, capturedAt };
  };
  const photoChainagesM = Array.from(
    { length: Math.ceil((endM - startM) / PHOTO_INTERVAL_M) },
    (_, index) => Math.min(startM + (index + 0.5) * PHOTO_INTERVAL_M, endM),
  ).filter(
    (chainageM) => Math.floor(chainageM / PHOTO_INTERVAL_M) !== plan.work?.missingPhotoIndex,
  );
  const progress = Math.round((100 * endM) / getLengthM(plan.path));

  const reportId = await createRow(crewLeader, projectId, 'fieldReport', {
    taskId,
    featureId,
    progress,
    status: getTaskStatus(progress, isBlocked),
    builtLengthM: Math.round(endM),
    note: isBlocked
      ? 'Unmarked power cable in the trench. Work stopped until the grid operator has been here.'
      : NOTES[daysAgo % NOTES.length],
    depthM: 0.6,
    layingMethod: 'open_trench',
    surface: 'paving',
    photoCount: photoChainagesM.length,
    ...locateEvidence(endM),
  });
  for (const [sortOrder, chainageM] of photoChainagesM.entries()) {
    const photo = await createTrenchPhoto(
      `${plan.name} ${Math.round(chainageM)} m.jpg`,
      Math.round(chainageM),
    );
    await createDocument(crewLeader, projectId, photo, {
      folder: 'photos',
      fieldReportId: reportId,
      taskId,
      featureId,
      sortOrder,
      ...locateEvidence(chainageM),
    });
  }
  if (daysAgo > REVIEW_DELAY_DAYS) {
    const report = { id: reportId, version: 1 };
    await updateRow(manager, projectId, 'fieldReport', report, { reviewState: 'approved' });
  }
}

/** Creates the route, its task, and the daily reports that lead to its planned state. */
async function createRoute(
  project: DemoProject,
  workPackageId: string,
  plan: RoutePlan,
): Promise<RouteRows> {
  const { projectId, manager, crewLeader } = project;
  const featureId = await createRow(manager, projectId, 'feature', {
    kind: 'route',
    name: plan.name,
    status: getFeatureStatus(plan),
    geometry: { type: 'LineString', coordinates: plan.path },
  });
  const taskId = await createRow(manager, projectId, 'task', {
    workPackageId,
    featureId,
    title: plan.taskTitle,
    description: 'Open trench in the pavement, 60 cm cover. Photograph before backfilling.',
    assigneeId: crewLeader.id,
    dueDate: getDateInDays(plan.dueInDays),
    weight: 3,
  });
  const rows = { plan, featureId, taskId };
  if (!plan.work) {
    return rows;
  }

  const builtLengthM = getLengthM(plan.path) * plan.work.builtShare;
  const reportCount = Math.ceil(builtLengthM / REPORT_INTERVAL_M);
  for (let index = 0; index < reportCount; index++) {
    const remainingCount = reportCount - 1 - index;
    await createReport(project, rows, {
      startM: index * REPORT_INTERVAL_M,
      endM: Math.min((index + 1) * REPORT_INTERVAL_M, builtLengthM),
      daysAgo: plan.work.lastReportDaysAgo + remainingCount * 2,
      isBlocked: remainingCount === 0 && Boolean(plan.work.isBlocked),
    });
  }
  return rows;
}

/** Creates a work package with one task for each route, and returns the routes' rows. */
export async function createRoutePackage(
  project: DemoProject,
  workPackage: { name: string; order: number },
  plans: RoutePlan[],
): Promise<RouteRows[]> {
  const plannedLengthM = Math.round(plans.reduce((sum, { path }) => sum + getLengthM(path), 0));
  const workPackageId = await createRow(project.manager, project.projectId, 'workPackage', {
    ...workPackage,
    plannedLengthM,
  });
  const routes = [];
  for (const plan of plans) {
    routes.push(await createRoute(project, workPackageId, plan));
  }
  return routes;
}
