import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';
import { useField, type ControlledProps } from './useField';

type Props<Values extends FieldValues> = ControlledProps<Values> &
  Omit<TextBoxProps, 'accessibilityLabel'> & { label: string; hint?: string };

export function FormTextField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, name, rule, validate, label, hint, ...boxProps } = props;
  const { field, errorText } = useField({ control, name, rule, validate });
  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <TextBox
        {...boxProps}
        ref={field.ref}
        accessibilityLabel={label}
        isInvalid={errorText !== undefined}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
}
