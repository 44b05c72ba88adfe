import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date('2026-06-10T15:00:00Z');

function renderPicker(platform, onChange = jest.fn()) {
  Platform.OS = platform;
  render(
    <DateTimePicker
      mode="time"
      value={VALUE}
      timezone="America/Chicago"
      locale="es"
      isDark
      accessibilityLabel="Start"
      valueLabel="10:00 AM"
      onChange={onChange}
    />,
  );
}

test('iOS shows the picker in the given zone, language and theme', () => {
  renderPicker('ios');

  expect(NativePicker.mock.lastCall[0]).toMatchObject({
    timeZoneName: 'America/Chicago',
    locale: 'es',
    themeVariant: 'dark',
  });
});

test('Android opens the dialog from a button', () => {
  renderPicker('android');

  fireEvent.press(screen.getByRole('button', { name: 'Start, 10:00 AM' }));

  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
    mode: 'time',
    value: VALUE,
    timeZoneName: 'America/Chicago',
  });
});

test('passes on the chosen value', () => {
  const onChange = jest.fn();
  const chosenValue = new Date('2026-06-10T16:30:00Z');
  renderPicker('ios', onChange);

  NativePicker.mock.lastCall[0].onValueChange({}, chosenValue);

  expect(onChange).toHaveBeenCalledWith(chosenValue);
});
