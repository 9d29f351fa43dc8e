import { findRow } from '@/db/rows';
import type { Task } from '@/db/types';
import type { Role } from '@/domain/entities';

import { createScreenContext } from './renderScreen';

/** A signed-in user whose project has the synced task "Lay duct", created by a colleague. */
export async function createTaskContext(role: Role, task: Partial<Task> = {}) {
  const context = await createScreenContext(role);
  const { server, colleague, projectId, user } = context;
  const { id: workPackageId } = server.rows.create(colleague, 'workPackage', projectId, {
    name: 'Civil works',
  });
  const createTask = (fields: Partial<Task>) =>
    server.rows.create(colleague, 'task', projectId, { workPackageId, ...fields }).id;
  const taskId = createTask({ title: 'Lay duct', ...task });
  await user.sync.syncNow();
  return {
    ...context,
    workPackageId,
    taskId,
    createTask,
    findTask: () => findRow(user.db, 'task', taskId),
  };
}
