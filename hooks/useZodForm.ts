import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { getErrorMessage } from '@/i18n/getErrorMessage';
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

/** Validates `form` and calls `save`. An error that `save` throws becomes the form's root error. */
export function createSubmitHandler<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => unknown,
) {
  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  });
}
