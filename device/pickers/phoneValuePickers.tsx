import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { formatISO, parseISO } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type {
  DatePickerAdapter,
  DatePickerProps,
  OptionPickerAdapter,
  OptionPickerProps,
} from './types';

const IS_IOS = Platform.OS === 'ios';

function getNativeDateProps(props: DatePickerProps) {
  // parseISO reads a calendar date as local midnight; new Date() would read it as UTC.
  return {
    mode: 'date' as const,
    value: parseISO(props.value),
    minimumDate: props.minimumDate ? parseISO(props.minimumDate) : undefined,
    maximumDate: props.maximumDate ? parseISO(props.maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      props.onChange(formatISO(date, { representation: 'date' })),
    onDismiss: props.onDismiss,
  };
}

function InlineDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getNativeDateProps(props)}
      display="inline"
      themeVariant="light"
      locale={props.locale}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}

/** Opens once. The library's component resets the dialog's selection whenever a callback changes. */
function DialogDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(getNativeDateProps(props)));
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function PhoneOptionPicker({ value, options, accessibilityLabel, onChange }: OptionPickerProps) {
  return (
    <Picker
      mode="dropdown"
      selectedValue={value}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(selectedValue) => onChange(selectedValue)}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

export const phoneDatePicker: DatePickerAdapter = IS_IOS
  ? { presentation: 'inline', View: InlineDatePicker }
  : { presentation: 'dialog', View: DialogDatePicker };

export const phoneOptionPicker: OptionPickerAdapter = {
  presentation: IS_IOS ? 'wheel' : 'dropdown',
  View: PhoneOptionPicker,
};
