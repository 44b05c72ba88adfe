import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextBox } from '../../src/components/form/TextBox';
import { getInstantAt, getLogDate, getWallTime } from '../../src/domain/logDay';
import type { DateTimePickerProps } from '../../src/native/types/device';

const PATTERNS = { date: /^\d{4}-\d\d-\d\d$/, time: /^\d\d:\d\d$/ };

/** Takes a date as YYYY-MM-DD, or a time as HH:mm. */
export function DateTimePicker({
  mode,
  value,
  valueLabel,
  timezone,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  const [draft, setDraft] = useState<string>();
  const seconds = value.getTime() / 1000;
  const parts = { date: getLogDate(seconds, timezone), time: getWallTime(seconds, timezone) };
  const handleChange = (text: string): void => {
    setDraft(text);
    const { date, time } = mode === 'date' ? { ...parts, date: text } : { ...parts, time: text };
    const instant = PATTERNS[mode].test(text) ? getInstantAt(date, time, timezone) : NaN;
    if (!Number.isNaN(instant)) {
      onChange(new Date(instant * 1000));
    }
  };
  return (
    <View style={styles.picker}>
      <TextBox
        accessibilityLabel={accessibilityLabel}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        placeholder={parts[mode]}
        selectTextOnFocus
        value={draft ?? valueLabel}
        onChangeText={handleChange}
        onBlur={() => setDraft(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1, minWidth: 130 } });
