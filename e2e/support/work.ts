import { createRow } from '@/dev/demo/apiClient';
import { getRowPath } from '@/dev/town/streetGrid';

import type { Team } from './fixtures';

/** The task "Lay duct bundle" on the route "Lindenallee east", assigned to the field user. */
export async function createRouteTask({ manager, field }: Team, projectId: string) {
  const coordinates = getRowPath('Lindenallee', 'Bahnhofstraße', 'Kirchstraße');
  const featureId = await createRow(manager, projectId, 'feature', {
    kind: 'route',
    name: 'Lindenallee east',
    geometry: { type: 'LineString', coordinates },
  });
  const workPackageId = await createRow(manager, projectId, 'workPackage', { name: 'Civil works' });
  const task = { workPackageId, featureId, title: 'Lay duct bundle', assigneeId: field.id };
  return { featureId, workPackageId, taskId: await createRow(manager, projectId, 'task', task) };
}
