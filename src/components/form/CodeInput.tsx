import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Layout';
import { Field, type FieldProps } from './Field';
import { useField, type ControlledProps } from './useField';

type Props = FieldProps & {
  length: number;
  /** A `pin` takes digits only and hides them. */
  kind?: 'code' | 'pin';
  autoFocus?: boolean;
  value: string;
  onChange(value: string): void;
};

/** One box for each character, over a single input so that pasting and autofill work. */
export function CodeInput({
  length,
  kind = 'code',
  autoFocus,
  value,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isPin = kind === 'pin';
  const getBorderColor = (index: number): string => {
    if (fieldProps.errorText) {
      return colors.danger;
    }
    return isFocused && index === Math.min(value.length, length - 1)
      ? colors.accent
      : colors.border;
  };
  return (
    <Field {...fieldProps}>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.card, borderColor: getBorderColor(index) },
              ]}
            >
              <AppText variant="title">{isPin && value[index] ? '•' : value[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          accessibilityLabel={fieldProps.label}
          value={value}
          onChangeText={text =>
            onChange(
              text
                .toUpperCase()
                .replace(isPin ? /\D/g : /[^A-Z0-9]/g, '')
                .slice(0, length),
            )
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode={isPin ? 'numeric' : 'text'}
          secureTextEntry={isPin}
          autoComplete={isPin ? 'off' : 'one-time-code'}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={autoFocus}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

type FormProps<Values extends FieldValues> = ControlledProps<Values> &
  Omit<Props, 'value' | 'onChange' | 'errorText'>;

export function FormCodeInput<Values extends FieldValues>(props: FormProps<Values>): ReactNode {
  const { control, name, rule, validate, ...inputProps } = props;
  const { field, errorText } = useField({ control, name, rule, validate });
  return (
    <CodeInput
      {...inputProps}
      value={field.value ?? ''}
      onChange={field.onChange}
      errorText={errorText}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.input,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
