import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findRuleViolation, type FieldRule } from '../../domain/fieldRule';
import { describeFieldError } from '../../i18n/describeError';

export type ControlledProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** An entry of api/generated/fieldRules, so that the form checks what the server checks. */
  rule?: FieldRule;
  /** A further check, which returns the translated message of a failure. */
  validate?(text: string): string | undefined;
};

/** Binds a text input to a form, and translates its error from either the rule or the server. */
export function useField<Values extends FieldValues>(
  props: ControlledProps<Values>,
): { field: ControllerRenderProps<Values>; errorText?: string } {
  const { control, name, rule } = props;
  const { t } = useTranslation();
  const validate = (text: string = ''): string | undefined => {
    const code = rule && findRuleViolation(text, rule);
    return code ? describeFieldError(t, name, code, rule) : props.validate?.(text);
  };
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { error } = fieldState;
  return {
    field,
    errorText: error && (error.message || describeFieldError(t, name, error.type, rule)),
  };
}
