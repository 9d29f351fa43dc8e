import { listTaskCandidates } from '@/db/queries/featureTasks';
import { getNextTaskOrder } from '@/db/queries/work';
import { createFeatureTaskTitle } from '@/domain/tasks';

import type { UserServices } from '../createUserServices';
import { yieldToUi } from '../yieldToUi';

/** SQLite calls are synchronous, so the screen can draw only between transactions. */
const TASKS_PER_TRANSACTION = 50;

export interface FeatureTasksRequest {
  projectId: string;
  workPackageId: string;
  featureIds: ReadonlySet<string>;
  titlePrefix: string;
  assigneeId: string | null;
  dueDate: string | null;
}

/**
 * Creates one task per feature and returns their count. Features that already have a task in the
 * package are skipped, so repeating an interrupted request creates no duplicates.
 */
export async function createFeatureTasks(
  { db, writer }: Pick<UserServices, 'db' | 'writer'>,
  { projectId, featureIds, titlePrefix, ...fields }: FeatureTasksRequest,
  onProgress?: (percent: number) => void,
): Promise<number> {
  const { workPackageId } = fields;
  const firstOrder = getNextTaskOrder(db, projectId, workPackageId);
  const payloads = listTaskCandidates(db, projectId, { workPackageId, type: null, search: '' })
    .filter(({ id }) => featureIds.has(id))
    .map((feature, index) => ({
      ...fields,
      featureId: feature.id,
      title: createFeatureTaskTitle(titlePrefix, feature.name),
      order: firstOrder + index,
    }));

  for (let offset = 0; offset < payloads.length; offset += TASKS_PER_TRANSACTION) {
    onProgress?.((offset / payloads.length) * 100);
    await yieldToUi();
    writer.createTasks(projectId, payloads.slice(offset, offset + TASKS_PER_TRANSACTION));
  }
  return payloads.length;
}
