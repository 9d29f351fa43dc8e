import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { translateIssue } from '@/i18n/validation';

/** A form that validates with `schema` and reports its issues in the user's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: translateIssue }),
  });
}
