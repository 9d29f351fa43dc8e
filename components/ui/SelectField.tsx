import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '@/hooks/useServices';

import { Button } from './Button';
import { ChipGroup, type Option } from './Chip';
import { Field, getFieldBoxClassName } from './Field';
import { PickerField } from './PickerField';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import type { BoundFieldProps } from './TextField';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  options: readonly Option[];
}

/** The platform's own picker. `emptyLabel` adds a first option whose form value is null. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  emptyLabel,
  ...fieldProps
}: ChoiceFieldProps<Values, Output> & { emptyLabel?: string }) {
  const { t } = useTranslation();
  const { optionPicker } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const error = fieldState.error?.message;
  const value: string = field.value ?? '';
  const allOptions = emptyLabel ? [{ value: '', label: emptyLabel }, ...options] : options;

  const picker = (
    <optionPicker.View
      value={value}
      options={allOptions}
      accessibilityLabel={fieldProps.label}
      onChange={(nextValue) => field.onChange(nextValue === '' ? null : nextValue)}
    />
  );

  if (optionPicker.presentation === 'dropdown') {
    return (
      <Field error={error} {...fieldProps}>
        <View className={`${getFieldBoxClassName(Boolean(error))} overflow-hidden`}>
          <View className="flex-1 pr-2">{picker}</View>
        </View>
      </Field>
    );
  }
  return (
    <>
      <PickerField
        text={allOptions.find((option) => option.value === value)?.label}
        error={error}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet
        visible={isOpen}
        title={fieldProps.label}
        scrollable={false}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

/** A choice of a few options that are all visible. `segmented` fills one row with up to four. */
export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  segmented = false,
  ...fieldProps
}: ChoiceFieldProps<Values, Output> & { segmented?: boolean }) {
  const { field, fieldState } = useController({ control, name });
  const groupProps = {
    label: fieldProps.label,
    options,
    value: field.value,
    onChange: field.onChange,
  };
  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      {segmented ? <SegmentedControl {...groupProps} /> : <ChipGroup {...groupProps} />}
    </Field>
  );
}
