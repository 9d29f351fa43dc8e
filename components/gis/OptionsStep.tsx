import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, SelectField, TextField } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import {
  useImportActions,
  useImportComparison,
  type ImportDetail,
  type ImportLayer,
} from '@/hooks/useImports';
import { useWorkPackages } from '@/hooks/useWork';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { ImportColumn } from '@/services/api/generated';

import { ChangeFigures } from './ChangeFigures';
import { describeProblem } from './describeProblem';
import { getDraftForm, updateImportDraft } from './importDrafts';
import { listColumns, listIdColumns, sumLayers } from './importLayers';
import {
  clearMissingColumns,
  convertToOptions,
  getSuggestedForm,
  importFormSchema,
  NEW_WORK_PACKAGE,
} from './importOptions';
import { ImportStepScreen } from './ImportStepScreen';

interface OptionsStepProps {
  detail: ImportDetail;
  layers: ImportLayer[];
  onBack(): void;
}

function convertToOption({ name, sampleValue }: ImportColumn) {
  return { value: name, label: sampleValue ? `${name} (${sampleValue})` : name };
}

export function OptionsStep({ detail, layers, onBack }: OptionsStepProps) {
  const { t } = useTranslation();
  const { apply } = useImportActions(detail.id);
  const { data: workPackages = [] } = useWorkPackages(detail.projectId);
  const { control, handleSubmit, subscribe } = useZodForm(
    importFormSchema,
    clearMissingColumns(getDraftForm(detail.id) ?? getSuggestedForm(detail), layers),
  );
  const [nameColumn, typeColumn, idColumn, workPackage] = useWatch({
    control,
    name: ['nameColumn', 'typeColumn', 'idColumn', 'workPackage'],
  });
  const layerIds = layers.map(({ id }) => id);
  const comparison = useImportComparison(detail.id, { layerIds, nameColumn, typeColumn, idColumn });
  const columnOptions = listColumns(layers).map(convertToOption);
  const idOptions = listIdColumns(layers).map(convertToOption);
  const problem = comparison.data?.error ?? detail.error;
  const requestError = apply.error ?? comparison.error;
  useAndroidBack(true, onBack);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateImportDraft(detail.id, { form: { ...values } }),
      }),
    [subscribe, detail.id],
  );

  return (
    <ImportStepScreen
      detail={detail}
      step="import"
      onBack={onBack}
      footer={
        <>
          {problem && <Banner tone="danger" message={describeProblem(problem)} />}
          {requestError && <Banner tone="danger" message={getErrorMessage(requestError)} />}
          <Button
            label={t('gis.options.submit', { count: sumLayers(layers, 'featureCount') })}
            loading={apply.isPending || comparison.isLoading}
            disabled={Boolean(comparison.data?.error)}
            onPress={handleSubmit((form) => apply.mutate(convertToOptions(form, layers)))}
          />
        </>
      }
    >
      {columnOptions.length > 0 && (
        <>
          <SelectField
            control={control}
            name="nameColumn"
            label={t('gis.options.nameColumn')}
            emptyLabel={t('gis.options.numberedNames')}
            options={columnOptions}
          />
          <SelectField
            control={control}
            name="typeColumn"
            label={t('gis.options.typeColumn')}
            emptyLabel={t('common.none')}
            options={columnOptions}
          />
        </>
      )}
      {idOptions.length > 0 && (
        <SelectField
          control={control}
          name="idColumn"
          label={t('gis.options.idColumn')}
          hint={t('gis.options.idHint')}
          emptyLabel={t('gis.options.addAll')}
          options={idOptions}
        />
      )}
      {comparison.data && !comparison.data.error && (
        <Card className="p-4">
          <ChangeFigures counts={comparison.data} />
        </Card>
      )}
      <SelectField
        control={control}
        name="workPackage"
        label={t('gis.options.tasks')}
        hint={t('gis.options.tasksHint')}
        emptyLabel={t('gis.options.noTasks')}
        options={[
          { value: NEW_WORK_PACKAGE, label: t('gis.options.newPackage') },
          ...workPackages.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      {workPackage === NEW_WORK_PACKAGE && (
        <TextField
          control={control}
          name="newWorkPackageName"
          label={t('gis.options.packageName')}
        />
      )}
    </ImportStepScreen>
  );
}
