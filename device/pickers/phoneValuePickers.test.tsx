import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { phoneDatePicker } from './phoneValuePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));

async function renderDatePicker(onChange = jest.fn()) {
  await render(
    <phoneDatePicker.View
      value="2027-01-31"
      locale="de"
      accessibilityLabel="Due date"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );
  return (DateTimePicker as jest.Mock).mock.lastCall[0];
}

it('opens on the local calendar date', async () => {
  const nativeProps = await renderDatePicker();

  expect(nativeProps.value).toEqual(new Date(2027, 0, 31));
});

it('returns the local calendar date late in the evening', async () => {
  const onChange = jest.fn();
  const nativeProps = await renderDatePicker(onChange);

  nativeProps.onValueChange({}, new Date(2027, 1, 1, 23, 59));

  expect(onChange).toHaveBeenCalledWith('2027-02-01');
});
