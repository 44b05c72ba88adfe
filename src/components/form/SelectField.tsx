import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ChoiceSheet, type Choice } from '../ChoiceList';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useField, type ControlledProps } from './useField';

type Props<Value> = FieldProps & {
  choices: Choice<Value>[];
  value?: Value;
  onChange(value: Value): void;
};

type BoxProps = { label: string; valueLabel?: string; isInvalid: boolean; onPress(): void };

/** The closed state of any field that opens a sheet. */
export function SelectBox({ label, valueLabel, isInvalid, onPress }: BoxProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = valueLabel ?? t('common.choose');
  return (
    <Touchable
      accessibilityLabel={`${label}, ${text}`}
      onPress={onPress}
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: isInvalid ? colors.danger : colors.border },
      ]}
    >
      <AppText color={valueLabel ? 'text' : 'muted'}>{text}</AppText>
      <Icon name="chevron-down" size={18} color="muted" />
    </Touchable>
  );
}

/** A field that opens its choices in a sheet. */
export function SelectField<Value extends string>({
  choices,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  const { label, errorText } = fieldProps;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = choices.find(choice => choice.value === value)?.label;
  return (
    <Field {...fieldProps}>
      <SelectBox
        label={label}
        valueLabel={valueLabel}
        isInvalid={errorText !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

type FormProps<Values extends FieldValues> = ControlledProps<Values> &
  Omit<Props<string>, 'value' | 'onChange' | 'errorText'>;

export function FormSelectField<Values extends FieldValues>(props: FormProps<Values>): ReactNode {
  const { control, name, rule, validate, ...selectProps } = props;
  const { field, errorText } = useField({ control, name, rule, validate });
  return (
    <SelectField
      {...selectProps}
      value={field.value}
      onChange={field.onChange}
      errorText={errorText}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
