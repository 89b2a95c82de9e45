import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const VALUE = new Date(2020, 6, 15);

/** Renders the Android dialog, then renders it again with new handlers. */
function renderDialogTwice() {
  openDialog.mockClear();
  jest.replaceProperty(Platform, 'OS', 'android');
  const { View } = createNativeDateTimePicker();
  const props = { mode: 'date', value: VALUE, language: 'en' } as const;
  const onChange = jest.fn();
  const { rerender } = render(<View {...props} onChange={jest.fn()} onCancel={jest.fn()} />);
  rerender(<View {...props} onChange={onChange} onCancel={jest.fn()} />);
  return onChange;
}

test('a render does not open the Android dialog again', () => {
  renderDialogTwice();
  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the Android dialog reports to the latest handler', () => {
  const onChange = renderDialogTwice();
  const event = { nativeEvent: { timestamp: VALUE.getTime(), utcOffset: 0 } };
  openDialog.mock.lastCall?.[0].onValueChange?.(event, VALUE);
  expect(onChange).toHaveBeenCalledWith(VALUE);
});
