import { z } from 'zod';

import { FEATURE_STATUSES, LAYING_METHODS, SURFACES, TASK_STATUSES } from '@/domain/entities';
import {
  MAX_BUILT_LENGTH_M,
  MAX_DEPTH_M,
  MAX_NOTE_LENGTH,
  type ReportSubject,
  type ReportValues,
} from '@/domain/report';
import { i18n } from '@/i18n';
import type { Formatter } from '@/i18n/format';
import { createDecimalSchema, createTextSchema } from '@/i18n/validation';
import type { ReportInput } from '@/services/reports/reportDrafts';

export const reportSchema: z.ZodType<ReportValues, ReportInput> = z.object({
  status: z.enum([...TASK_STATUSES, ...FEATURE_STATUSES]).nullable(),
  progress: createDecimalSchema(z.int().min(0).max(100).nullable()),
  builtLengthM: createDecimalSchema(z.number().min(0).max(MAX_BUILT_LENGTH_M).nullable()),
  depthM: createDecimalSchema(
    z
      .number()
      .min(0)
      .max(MAX_DEPTH_M, { error: () => i18n.t('report.asBuilt.depthTooLarge') })
      .nullable(),
  ),
  layingMethod: z.enum(LAYING_METHODS).nullable(),
  surface: z.enum(SURFACES).nullable(),
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
});

/** A correction starts from the returned report; status and progress from the task as it is now. */
export function createInitialInput(subject: ReportSubject, formatter: Formatter): ReportInput {
  const routeValues = subject.feature?.kind === 'route' ? subject.correctedReport : null;
  return {
    status: subject.status,
    progress: formatter.formatDecimalInput(subject.progress),
    builtLengthM: formatter.formatDecimalInput(routeValues?.builtLengthM),
    depthM: formatter.formatDecimalInput(routeValues?.depthM),
    layingMethod: routeValues?.layingMethod ?? null,
    surface: routeValues?.surface ?? null,
    note: subject.correctedReport?.note ?? '',
  };
}
