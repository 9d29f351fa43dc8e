import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DateField,
  goBack,
  ProgressBar,
  Screen,
  SelectField,
  Sheet,
  showToast,
  StackHeader,
  TextField,
  useDiscardGuard,
} from '@/components/ui';
import type { WorkPackage } from '@/db/types';
import { createFeatureTaskTitle } from '@/domain/tasks';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useUserServices } from '@/hooks/useServices';
import { createSubmitHandler, useZodForm } from '@/hooks/useZodForm';
import { createFeatureTasks } from '@/services/tasks/createFeatureTasks';

import { FeatureChecklist, type FeatureSelection } from './FeatureChecklist';
import { PlanningGate } from './PlanningGate';
import { featureTasksSchema } from './taskSchema';
import { useAssigneeOptions } from './useAssigneeOptions';

interface FeatureTasksFormProps {
  workPackages: WorkPackage[];
  initialPackageId?: string;
}

function FeatureTasksForm({ workPackages, initialPackageId }: FeatureTasksFormProps) {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const services = useUserServices();
  const assigneeOptions = useAssigneeOptions(projectId);
  const [selection, setSelection] = useState<FeatureSelection>(new Map());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [percent, setPercent] = useState(0);
  const form = useZodForm(featureTasksSchema, {
    workPackageId: initialPackageId ?? workPackages[0]?.id,
    titlePrefix: '',
    assigneeId: null,
    dueDate: null,
  });
  const { control, formState } = form;
  const { isSubmitting, errors } = formState;
  const [workPackageId, titlePrefix] = useWatch({
    control,
    name: ['workPackageId', 'titlePrefix'],
  });
  const [firstName = ''] = selection.values();
  const allowLeaving = useDiscardGuard(selection.size > 0);

  const submitForm = createSubmitHandler(form, async (values) => {
    const request = { ...values, projectId, featureIds: new Set(selection.keys()) };
    const count = await createFeatureTasks(services, request, setPercent);
    showToast(t('work.bulk.created', { count }));
    setIsSheetOpen(false);
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      footer={
        <Button
          label={t('work.bulk.next', { count: selection.size })}
          disabled={selection.size === 0}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <StackHeader leading="close" title={t('work.bulk.title')} />
      <FeatureChecklist
        workPackageId={workPackageId}
        selection={selection}
        onChange={setSelection}
        header={
          <SelectField
            control={control}
            name="workPackageId"
            label={t('task.form.workPackage')}
            options={workPackages.map(({ id, name }) => ({ value: id, label: name }))}
          />
        }
      />
      <Sheet
        visible={isSheetOpen}
        title={t('work.bulk.title')}
        // The sheet stays open while tasks are written, so that the screen cannot be left.
        onClose={() => setIsSheetOpen(isSubmitting)}
        footer={
          <>
            {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
            {isSubmitting && <ProgressBar percent={percent} label={t('work.bulk.progress')} />}
            <Button
              label={t('work.bulk.create', { count: selection.size })}
              loading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <TextField
          control={control}
          name="titlePrefix"
          label={t('work.bulk.taskTitle')}
          placeholder={t('work.bulk.taskTitlePlaceholder')}
          hint={t('work.bulk.titleExample', {
            title: createFeatureTaskTitle(titlePrefix, firstName),
          })}
        />
        <SelectField
          control={control}
          name="assigneeId"
          label={t('task.form.assignee')}
          emptyLabel={t('task.unassigned')}
          options={assigneeOptions}
        />
        <DateField clearable control={control} name="dueDate" label={t('task.form.dueDate')} />
      </Sheet>
    </Screen>
  );
}

export function FeatureTasksScreen({ workPackageId }: { workPackageId?: string }) {
  const { t } = useTranslation();
  return (
    <PlanningGate title={t('work.bulk.title')}>
      {(workPackages) => (
        <FeatureTasksForm workPackages={workPackages} initialPackageId={workPackageId} />
      )}
    </PlanningGate>
  );
}
