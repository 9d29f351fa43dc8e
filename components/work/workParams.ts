import { z } from 'zod';

import { TASK_STATUSES, type Role } from '@/domain/entities';
import { DUE_FILTERS, type TaskFilter } from '@/domain/tasks';

const workParamsSchema = z.object({
  assignee: z.enum(['me', 'all']).optional().catch(undefined),
  status: z.enum(TASK_STATUSES).optional().catch(undefined),
  due: z.enum(DUE_FILTERS).optional().catch(undefined),
  workPackageId: z.uuid().optional().catch(undefined),
});

/** The Work tab's route parameters. They hold its filter, so that other screens can link to one. */
export type WorkParams = z.infer<typeof workParamsSchema>;

/** Unknown values are ignored. Without any parameter, a field user gets their own tasks. */
export function parseTaskFilter(params: unknown, role: Role, userId: string): TaskFilter {
  const { assignee, ...filter } = workParamsSchema.parse(params);
  const isDefault = !assignee && !Object.values(filter).some(Boolean);
  const isMine = assignee === 'me' || (isDefault && role === 'field');
  return { ...filter, assigneeId: isMine ? userId : undefined };
}

/** Names every parameter, because the router merges them into the current ones. */
export function createWorkParams({
  assigneeId,
  status,
  due,
  workPackageId,
}: TaskFilter): WorkParams {
  return { assignee: assigneeId ? 'me' : 'all', status, due, workPackageId };
}
