import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LinkField } from '@/components/links/LinkField';
import {
  Banner,
  Button,
  ChipField,
  DateField,
  FieldRow,
  FormScreen,
  goBack,
  NumberField,
  SelectField,
  showToast,
  TextField,
  useDiscardGuard,
} from '@/components/ui';
import { getNextTaskOrder } from '@/db/queries/work';
import type { Task, WorkPackage } from '@/db/types';
import { TASK_STATUSES } from '@/domain/entities';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useUserServices } from '@/hooks/useServices';
import { createSubmitHandler, useZodForm } from '@/hooks/useZodForm';

import { taskSchema, type TaskValues } from './taskSchema';
import { useAssigneeOptions } from './useAssigneeOptions';
import { resolveStatus } from './useTaskUpdate';

interface TaskFormProps {
  /** Null for a new task. */
  task: Task | null;
  /** A colleague deleted `task` while the form was open; saving creates it again. */
  isDeleted: boolean;
  workPackages: WorkPackage[];
  initialLinks: { workPackageId?: string; featureId?: string };
}

export function TaskForm({ task, isDeleted, workPackages, initialLinks }: TaskFormProps) {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const { db, writer } = useUserServices();
  // The base of the edit: a colleague's change that arrives meanwhile is merged, not overwritten.
  const [original] = useState(task);
  const assigneeOptions = useAssigneeOptions(projectId, original?.assigneeId);
  const form = useZodForm(taskSchema, {
    title: original?.title ?? '',
    description: original?.description ?? '',
    workPackageId: original?.workPackageId ?? initialLinks.workPackageId ?? workPackages[0]?.id,
    featureId: original ? original.featureId : (initialLinks.featureId ?? null),
    assigneeId: original?.assigneeId ?? null,
    dueDate: original?.dueDate ?? null,
    status: original?.status ?? 'open',
    progress: String(original?.progress ?? 0),
    weight: String(original?.weight ?? 1),
  });
  const { control, formState } = form;
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = formState;
  const isDone = useWatch({ control, name: 'status' }) === 'done';
  const allowLeaving = useDiscardGuard(isDirty);

  async function applyProgressRules(values: TaskValues): Promise<TaskValues> {
    if (values.status === 'done') return { ...values, progress: 100 };
    if (values.progress === (original?.progress ?? 0)) return values;
    return { ...values, status: await resolveStatus(values.status, values.progress) };
  }

  function saveTask(values: TaskValues): void {
    const isAppended = values.workPackageId !== original?.workPackageId;
    const order = isAppended
      ? getNextTaskOrder(db, projectId, values.workPackageId)
      : original.order;
    if (original && !isDeleted) writer.update('task', original.id, { ...values, order }, original);
    else writer.create('task', projectId, { ...values, order });
  }

  const submitForm = createSubmitHandler(form, async (values) => {
    if (!workPackages.some(({ id }) => id === values.workPackageId)) {
      // A dropdown whose value is gone shows its first option, which cannot be chosen again.
      form.setValue('workPackageId', workPackages[0]?.id ?? '');
      return form.setError('workPackageId', { message: t('task.form.packageDeleted') });
    }
    saveTask(await applyProgressRules(values));
    showToast(t(original ? 'task.form.saved' : 'task.form.created'));
    allowLeaving();
    goBack();
  });

  return (
    <FormScreen
      title={t(original ? 'task.edit' : 'work.newTask')}
      footer={
        <>
          {isDeleted && <Banner message={t('task.form.taskDeleted')} />}
          {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
          <Button
            label={t(original ? 'common.save' : 'task.form.create')}
            loading={isSubmitting || isSubmitSuccessful}
            onPress={submitForm}
          />
        </>
      }
    >
      <TextField
        autoFocus={!original}
        control={control}
        name="title"
        label={t('task.form.title')}
        placeholder={t('task.form.titlePlaceholder')}
      />
      <SelectField
        control={control}
        name="workPackageId"
        label={t('task.form.workPackage')}
        options={workPackages.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <Controller
        control={control}
        name="featureId"
        render={({ field }) => (
          <LinkField
            only="feature"
            projectId={projectId}
            label={t('task.form.feature')}
            value={{ featureId: field.value, taskId: null }}
            onChange={({ featureId }) => field.onChange(featureId)}
          />
        )}
      />
      <SelectField
        control={control}
        name="assigneeId"
        label={t('task.form.assignee')}
        emptyLabel={t('task.unassigned')}
        options={assigneeOptions}
      />
      <DateField clearable control={control} name="dueDate" label={t('task.form.dueDate')} />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('task.form.description')}
      />
      <ChipField
        segmented
        control={control}
        name="status"
        label={t('task.form.status')}
        options={TASK_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }))}
      />
      <FieldRow>
        {!isDone && (
          <NumberField
            integer
            control={control}
            name="progress"
            unit="%"
            label={t('task.form.progress')}
          />
        )}
        <NumberField
          integer
          control={control}
          name="weight"
          label={t('task.form.weight')}
          hint={t('task.form.weightHint')}
        />
      </FieldRow>
    </FormScreen>
  );
}
