import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useConfirmDocumented } from '@/components/evidence/useConfirmDocumented';
import { ChipField, FormSheet, TextField } from '@/components/ui';
import { FEATURE_STATUSES, type FeatureKind } from '@/domain/entities';
import { getObjectTypes } from '@/domain/objectTypes';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import type { FeatureFields } from '@/hooks/useDrawing';
import { createSubmitHandler, useZodForm } from '@/hooks/useZodForm';

import { getFeatureIcon, getFeatureTypeName } from '../featureAppearance';
import { nameSchema } from './nameSchema';

const featureFormSchema = z.object({
  name: nameSchema,
  objectType: z.string().nullable(),
  status: z.enum(FEATURE_STATUSES),
});

interface FeatureFormSheetProps {
  kind: FeatureKind;
  /** Absent for a new feature, which starts as planned. */
  feature?: FeatureFields & { id: string };
  /** An error that it throws is shown in the sheet. */
  onSubmit(fields: FeatureFields): void;
  onClose(): void;
}

export function FeatureFormSheet({ kind, feature, onSubmit, onClose }: FeatureFormSheetProps) {
  const { t } = useTranslation();
  const sectorTypes = getObjectTypes(useCurrentProject().project.sector);
  const defaultType = kind === 'object' ? (sectorTypes[0] ?? null) : null;
  const form = useZodForm(featureFormSchema, {
    name: feature?.name ?? '',
    objectType: feature ? feature.objectType : defaultType,
    status: feature?.status ?? 'planned',
  });
  const confirmDocumented = useConfirmDocumented();
  const submitForm = createSubmitHandler(form, async (fields) => {
    const needsConfirmation = feature && fields.status === 'documented';
    if (needsConfirmation && !(await confirmDocumented(feature.id))) return;
    onSubmit(fields);
  });
  const objectTypes = new Set<string>([
    ...sectorTypes,
    ...(feature?.objectType ? [feature.objectType] : []),
  ]);

  return (
    <FormSheet
      control={form.control}
      title={feature ? t('map.form.editTitle') : t(`map.form.title.${kind}`)}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('map.form.name')}
        placeholder={t(`map.form.placeholder.${kind}`)}
        autoFocus={!feature && kind !== 'object'}
        enterKeyHint="done"
      />
      {kind === 'object' && (
        <ChipField
          control={form.control}
          name="objectType"
          label={t('map.form.type')}
          options={[...objectTypes].map((objectType) => ({
            value: objectType,
            label: getFeatureTypeName({ kind, objectType }),
            icon: getFeatureIcon({ kind, objectType }),
          }))}
        />
      )}
      {feature && (
        <ChipField
          control={form.control}
          name="status"
          label={t('map.form.status')}
          options={FEATURE_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }))}
        />
      )}
    </FormSheet>
  );
}
