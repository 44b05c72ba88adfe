import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from 'react-native-paper';
import type { DateTimePickerProps } from '../types/device';

/** iOS shows its compact picker in place; Android opens a dialog from a button. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const options = {
    mode: props.mode,
    value: props.value,
    timeZoneName: props.timezone,
    onValueChange: (_event: unknown, value: Date) => props.onChange(value),
  };
  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        {...options}
        display="compact"
        locale={props.locale}
        themeVariant={props.isDark ? 'dark' : 'light'}
        accessibilityLabel={props.accessibilityLabel}
      />
    );
  }
  return (
    <Button
      mode="outlined"
      accessibilityLabel={`${props.accessibilityLabel}, ${props.valueLabel}`}
      hitSlop={4}
      onPress={() => DateTimePickerAndroid.open(options)}
    >
      {props.valueLabel}
    </Button>
  );
}
