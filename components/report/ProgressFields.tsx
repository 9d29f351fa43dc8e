import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldRow, NumberField, SegmentedControl } from '@/components/ui';
import { listReportStatuses, type ReportStatus, type ReportSubject } from '@/domain/report';
import { getStatusForProgress } from '@/domain/tasks';
import { useFormatter } from '@/hooks/useFormatter';
import { parseDecimal } from '@/i18n/decimal';

import { ProgressSteps } from './ProgressSteps';
import type { ReportForm } from './useReportForm';

interface FieldsProps {
  form: ReportForm;
  subject: ReportSubject;
}

function readNumber(text: string): number | null {
  const result = parseDecimal(text);
  return result.kind === 'number' ? result.value : null;
}

function BuiltLengthField({ form, subject }: FieldsProps) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const builtLengthM = readNumber(useWatch({ control: form.control, name: 'builtLengthM' }));
  const { lastBuiltLengthM } = subject;

  function getHint(): string {
    if (lastBuiltLengthM === null) {
      return t('report.routeLength', { length: formatLength(subject.feature?.lengthM ?? 0) });
    }
    if (builtLengthM === null) {
      return t('report.lastLength', { length: formatLength(lastBuiltLengthM) });
    }
    const changeM = builtLengthM - lastBuiltLengthM;
    const sign = changeM < 0 ? '−' : '+';
    return t('report.lengthChange', { change: sign + formatLength(Math.abs(changeM)) });
  }

  return (
    <NumberField
      control={form.control}
      name="builtLengthM"
      label={t('report.builtLength')}
      unit="m"
      hint={getHint()}
    />
  );
}

/** Status, progress and built length, as far as they apply to the subject. */
export function ProgressFields({ form, subject, canManage }: FieldsProps & { canManage: boolean }) {
  const { t } = useTranslation();
  const { control, setValue, formState } = form;
  const [status, progress] = useWatch({ control, name: ['status', 'progress'] });
  const statuses = listReportStatuses(subject, canManage);
  const isTask = subject.taskId !== null;
  const isRoute = subject.feature?.kind === 'route';

  function setProgress(text: string): void {
    setValue('progress', text, { shouldValidate: formState.isSubmitted });
  }

  function changeStatus(newStatus: ReportStatus): void {
    setValue('status', newStatus);
    if (newStatus === 'done') setProgress('100');
    else if (status === 'done') setProgress(String(subject.progress));
  }

  function changeProgress(text: string): void {
    setProgress(text);
    const value = readNumber(text);
    if (value !== null) setValue('status', getStatusForProgress(status, value));
  }

  if (statuses.length === 0) return null;
  return (
    <View className="gap-3">
      <SegmentedControl
        label={t('report.status')}
        options={statuses.map((value) => ({ value, label: t(`common.status.${value}`) }))}
        value={status}
        onChange={changeStatus}
      />
      {(isTask || isRoute) && (
        <FieldRow>
          {isTask && (
            <NumberField
              integer
              control={control}
              name="progress"
              label={t('report.progress')}
              unit="%"
              onChangeText={changeProgress}
            />
          )}
          {isRoute && <BuiltLengthField form={form} subject={subject} />}
        </FieldRow>
      )}
      {isTask && !isRoute && (
        <ProgressSteps
          value={readNumber(progress)}
          onChange={(step) => changeProgress(String(step))}
        />
      )}
    </View>
  );
}
