import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { phoneDatePicker } from './phoneValuePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const IS_ANDROID = Platform.OS === 'android';

function createDatePicker(onChange = jest.fn()) {
  return (
    <phoneDatePicker.View
      value="2027-01-31"
      locale="de"
      accessibilityLabel="Due date"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

function getNativeProps() {
  const nativePicker = IS_ANDROID ? DateTimePickerAndroid.open : DateTimePicker;
  return (nativePicker as jest.Mock).mock.lastCall[0];
}

it('opens on the local calendar date', async () => {
  await render(createDatePicker());

  expect(getNativeProps().value).toEqual(new Date(2027, 0, 31));
});

it('returns the local calendar date late in the evening', async () => {
  const onChange = jest.fn();
  await render(createDatePicker(onChange));

  getNativeProps().onValueChange({}, new Date(2027, 1, 1, 23, 59));

  expect(onChange).toHaveBeenCalledWith('2027-02-01');
});

if (IS_ANDROID) {
  it('does not reopen the dialog when its parent renders again', async () => {
    await render(createDatePicker());

    await screen.rerender(createDatePicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
