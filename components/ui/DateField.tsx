import { formatISO } from 'date-fns';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';

import { Button } from './Button';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import type { BoundFieldProps } from './TextField';

interface DateFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  minimumDate?: string;
  maximumDate?: string;
  clearable?: boolean;
  placeholder?: string;
}

/** The form value is `YYYY-MM-DD` or null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  maximumDate,
  clearable = false,
  ...fieldProps
}: DateFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { datePicker } = useDevice();
  const { formatDate, language } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const [draftDate, setDraftDate] = useState<string | null>(null);
  const closePicker = () => setDraftDate(null);

  function openPicker() {
    const today = formatISO(new Date(), { representation: 'date' });
    setDraftDate(field.value ?? (minimumDate && minimumDate > today ? minimumDate : today));
  }

  function commitDate(date: string | null) {
    closePicker();
    field.onChange(date);
  }

  const isInline = datePicker.presentation === 'inline';
  const picker = draftDate !== null && (
    <datePicker.View
      value={draftDate}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={language}
      accessibilityLabel={fieldProps.label}
      onChange={isInline ? setDraftDate : commitDate}
      onDismiss={closePicker}
    />
  );

  return (
    <>
      <PickerField
        icon="calendar-outline"
        text={field.value ? formatDate(field.value) : null}
        placeholder={t('common.chooseDate')}
        error={fieldState.error?.message}
        onPress={openPicker}
        onClear={clearable ? () => commitDate(null) : undefined}
        {...fieldProps}
      />
      {isInline ? (
        <Sheet
          visible={draftDate !== null}
          title={fieldProps.label}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={() => commitDate(draftDate)} />}
        >
          {picker}
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
}
