import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, NumberField, TextField } from '@/components/ui';
import { listWorkPackages } from '@/db/queries/work';
import type { WorkPackage } from '@/db/types';
import { MAX_NAME_LENGTH } from '@/domain/tasks';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserServices } from '@/hooks/useServices';
import { createSubmitHandler, useZodForm } from '@/hooks/useZodForm';
import { createDecimalSchema, createTextSchema } from '@/i18n/validation';

const MAX_PLANNED_LENGTH_M = 10_000_000;

const packageSchema = z.object({
  name: createTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH }),
  plannedLengthM: createDecimalSchema(z.number().min(0).max(MAX_PLANNED_LENGTH_M).nullable()),
});

interface PackageFormSheetProps {
  /** The row as it was when the sheet opened; absent for a new package. */
  original?: WorkPackage;
  onCreated?(workPackageId: string): void;
  onClose(): void;
}

export function PackageFormSheet({ original, onCreated, onClose }: PackageFormSheetProps) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();
  const { projectId } = useCurrentProject();
  const { db, writer } = useUserServices();
  const form = useZodForm(packageSchema, {
    name: original?.name ?? '',
    plannedLengthM: formatDecimalInput(original?.plannedLengthM),
  });
  const { control } = form;

  const submitForm = createSubmitHandler(form, (values) => {
    if (original) {
      writer.update('workPackage', original.id, values, original);
    } else {
      const order = (listWorkPackages(db, projectId).at(-1)?.order ?? 0) + 1;
      const id = writer.create('workPackage', projectId, { ...values, order });
      onCreated?.(id);
    }
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={t(original ? 'work.package.edit' : 'work.newPackage')}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        autoFocus={!original}
        control={control}
        name="name"
        label={t('work.package.name')}
        placeholder={t('work.package.namePlaceholder')}
      />
      <NumberField
        control={control}
        name="plannedLengthM"
        unit="m"
        label={t('work.package.plannedLength')}
        hint={t('work.package.plannedLengthHint')}
      />
    </FormSheet>
  );
}
