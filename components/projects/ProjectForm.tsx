import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  ChipField,
  DateField,
  FieldRow,
  FormScreen,
  NumberField,
  SelectField,
  showErrorToast,
  TextField,
  useDiscardGuard,
} from '@/components/ui';
import { PROJECT_STATUSES, SECTORS } from '@/domain/entities';
import { useFormatter } from '@/hooks/useFormatter';
import { useZodForm } from '@/hooks/useZodForm';
import { i18n } from '@/i18n';
import { createDecimalSchema, createTextSchema } from '@/i18n/validation';

const projectSchema = z
  .object({
    name: createTextSchema({ minLength: 3, maxLength: 120 }),
    sector: z.enum(SECTORS),
    status: z.enum(PROJECT_STATUSES),
    description: createTextSchema({ maxLength: 10_000 }),
    startDate: z.iso.date(),
    endDate: z.iso.date().nullable(),
    evidenceIntervalM: createDecimalSchema(z.number().min(1).max(100_000)),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: () => i18n.t('projects.form.endBeforeStart'),
  });

export type ProjectValues = z.output<typeof projectSchema>;

interface ProjectFormProps {
  title: string;
  submitLabel: string;
  initialValues: ProjectValues;
  /** Throws if the values cannot be stored. */
  onSave(values: ProjectValues): void;
  onSaved(): void;
  /** Content below the fields; `allowLeaving` lifts the discard guard. */
  renderExtra?(allowLeaving: () => void): ReactNode;
}

export function ProjectForm({
  title,
  submitLabel,
  initialValues,
  onSave,
  onSaved,
  renderExtra,
}: ProjectFormProps) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();
  const { name, sector, status, description, startDate, endDate } = initialValues;
  const { control, formState, handleSubmit, setError } = useZodForm(projectSchema, {
    name,
    sector,
    status,
    description,
    startDate,
    endDate,
    evidenceIntervalM: formatDecimalInput(initialValues.evidenceIntervalM),
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const minimumEndDate = useWatch({ control, name: 'startDate' });

  const submit = handleSubmit((values) => {
    try {
      onSave(values);
    } catch (error) {
      setError('root', { type: 'save' });
      showErrorToast(error);
      return;
    }
    allowLeaving();
    onSaved();
  });

  return (
    <FormScreen
      title={title}
      footer={
        <Button label={submitLabel} loading={isSubmitting || isSubmitSuccessful} onPress={submit} />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('projects.form.name')}
        placeholder={t('projects.form.namePlaceholder')}
        enterKeyHint="done"
      />
      <SelectField
        control={control}
        name="sector"
        label={t('projects.form.sector')}
        options={SECTORS.map((value) => ({ value, label: t(`common.sector.${value}`) }))}
      />
      <ChipField
        segmented
        control={control}
        name="status"
        label={t('projects.form.status')}
        options={PROJECT_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }))}
      />
      <FieldRow>
        <DateField control={control} name="startDate" label={t('projects.form.startDate')} />
        <DateField
          clearable
          control={control}
          name="endDate"
          label={t('projects.form.endDate')}
          placeholder={t('projects.form.noEndDate')}
          minimumDate={minimumEndDate}
        />
      </FieldRow>
      <NumberField
        control={control}
        name="evidenceIntervalM"
        unit="m"
        label={t('projects.form.evidenceInterval')}
        hint={t('projects.form.evidenceHint')}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('projects.form.description')}
      />
      {renderExtra?.(allowLeaving)}
    </FormScreen>
  );
}
