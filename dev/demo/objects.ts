import type { Position } from '@/domain/geometry/types';

import { createRow } from './apiClient';
import { type DemoProject, getDateInDays, getPastTimestamp } from './context';

export interface ObjectPlan {
  name: string;
  objectType: string;
  position: Position;
  taskTitle: string;
  dueInDays: number;
  progress: number;
}

function getFeatureStatus(progress: number) {
  if (progress === 0) {
    return 'planned';
  }
  return progress === 100 ? 'built' : 'in_progress';
}

/** Creates a work package with one task for each object, and returns the objects' ids. */
export async function createObjectPackage(
  { projectId, manager, splicer }: DemoProject,
  workPackage: { name: string; order: number },
  plans: ObjectPlan[],
): Promise<string[]> {
  const workPackageId = await createRow(manager, projectId, 'workPackage', workPackage);
  const featureIds = [];
  for (const { name, objectType, position, taskTitle, dueInDays, progress } of plans) {
    const featureId = await createRow(manager, projectId, 'feature', {
      kind: 'object',
      name,
      objectType,
      status: getFeatureStatus(progress),
      geometry: { type: 'Point', coordinates: position },
    });
    const taskId = await createRow(manager, projectId, 'task', {
      workPackageId,
      featureId,
      title: taskTitle,
      assigneeId: splicer.id,
      dueDate: getDateInDays(dueInDays),
    });
    if (progress > 0) {
      await createRow(splicer, projectId, 'fieldReport', {
        taskId,
        featureId,
        progress,
        status: progress === 100 ? 'done' : 'in_progress',
        note: progress === 100 ? 'Finished and labelled.' : 'Started. Continuing tomorrow.',
        capturedAt: getPastTimestamp(Math.max(2, -dueInDays)),
      });
    }
    featureIds.push(featureId);
  }
  return featureIds;
}
