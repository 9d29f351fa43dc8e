import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { confirmDiscard } from './useDiscardGuard';

interface FormSheetProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  title: string;
  submitLabel: string;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** A sheet, open while mounted, that shows its form's root error and asks before discarding. */
export function FormSheet<Values extends FieldValues, Output>({
  control,
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values, Output>) {
  const { isDirty, isSubmitting, errors } = useFormState({ control });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={requestClose}
      footer={
        <>
          {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
          <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
