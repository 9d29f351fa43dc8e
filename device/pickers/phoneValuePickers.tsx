import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { formatISO, parseISO } from 'date-fns';
import { Platform } from 'react-native';

import type {
  DatePickerAdapter,
  DatePickerProps,
  OptionPickerAdapter,
  OptionPickerProps,
} from './types';

const IS_IOS = Platform.OS === 'ios';

function PhoneDatePicker(props: DatePickerProps) {
  // parseISO reads a calendar date as local midnight; new Date() would read it as UTC.
  return (
    <DateTimePicker
      mode="date"
      display={IS_IOS ? 'inline' : 'default'}
      themeVariant="light"
      locale={props.locale}
      accessibilityLabel={props.accessibilityLabel}
      value={parseISO(props.value)}
      minimumDate={props.minimumDate ? parseISO(props.minimumDate) : undefined}
      maximumDate={props.maximumDate ? parseISO(props.maximumDate) : undefined}
      onValueChange={(_event, date) => props.onChange(formatISO(date, { representation: 'date' }))}
      onDismiss={props.onDismiss}
    />
  );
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

export const phoneDatePicker: DatePickerAdapter = {
  presentation: IS_IOS ? 'inline' : 'dialog',
  View: PhoneDatePicker,
};

export const phoneOptionPicker: OptionPickerAdapter = {
  presentation: IS_IOS ? 'wheel' : 'dropdown',
  View: PhoneOptionPicker,
};
