import { z } from 'zod';

import { TASK_STATUSES } from '@/domain/entities';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/domain/tasks';
import { createDecimalSchema, createTextSchema } from '@/i18n/validation';

export const taskSchema = z.object({
  title: createTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH }),
  description: createTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }),
  workPackageId: z.uuid(),
  featureId: z.uuid().nullable(),
  assigneeId: z.uuid().nullable(),
  dueDate: z.iso.date().nullable(),
  status: z.enum(TASK_STATUSES),
  progress: createDecimalSchema(
    z
      .int()
      .min(0)
      .max(100)
      .nullable()
      .transform((value) => value ?? 0),
  ),
  weight: createDecimalSchema(
    z
      .int()
      .min(1)
      .max(10)
      .nullable()
      .transform((value) => value ?? 1),
  ),
});

export type TaskValues = z.output<typeof taskSchema>;

export const featureTasksSchema = taskSchema
  .pick({ workPackageId: true, assigneeId: true, dueDate: true })
  .extend({ titlePrefix: createTextSchema({ maxLength: MAX_NAME_LENGTH / 2 }) });
