import { z } from 'zod';

import type { Link } from '@/db/queries/links';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema } from '@/i18n/validation';

export const MAX_SCAN_NAME_LENGTH = 160;

const scanFormSchema = z.object({
  name: createTextSchema({ minLength: 1, maxLength: MAX_SCAN_NAME_LENGTH }),
  link: z.object({ featureId: z.string().nullable(), taskId: z.string().nullable() }),
});

export interface ScanFormValues {
  name: string;
  link: Link;
}

export function useScanForm({ name, link }: ScanFormValues) {
  return useZodForm(scanFormSchema, { name, link });
}

export type ScanForm = ReturnType<typeof useScanForm>;
