import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnixSeconds } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useAccount, useRuntime } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeContext';
import { Row } from '../Layout';
import { Field, type FieldProps } from './Field';

type Props = FieldProps & {
  mode: 'date' | 'time' | 'dateTime';
  value: UnixSeconds;
  onChange(value: UnixSeconds): void;
};

/** The platform's date and time pickers, in the fleet's time zone. */
export function DateTimeField({ mode, value, onChange, ...fieldProps }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useRuntime().native;
  const { timezone } = useAccount().fleet;
  const { isDark } = useTheme();
  const format = useFormat(timezone);
  const pickerModes = mode === 'dateTime' ? (['date', 'time'] as const) : [mode];
  return (
    <Field {...fieldProps}>
      <Row gap="sm" wrap>
        {pickerModes.map(pickerMode => (
          <DateTimePicker
            key={pickerMode}
            mode={pickerMode}
            value={new Date(value * 1000)}
            valueLabel={pickerMode === 'date' ? format.date(value) : format.time(value)}
            accessibilityLabel={
              mode === 'dateTime'
                ? `${fieldProps.label}, ${t(`common.${pickerMode}`)}`
                : fieldProps.label
            }
            timezone={timezone}
            locale={i18n.language}
            isDark={isDark}
            onChange={date => onChange(Math.floor(date.getTime() / 60_000) * 60)}
          />
        ))}
      </Row>
    </Field>
  );
}
