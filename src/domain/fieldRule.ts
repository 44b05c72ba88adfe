/** The constraints that openapi.yaml declares for one text field. */
export type FieldRule = {
  required: boolean;
  minLength?: number;
  maxLength?: number;
  pattern?: RegExp;
};

/** Returns the schema keyword that `text` fails, which is also the server's field error code. */
export function findRuleViolation(text: string, rule: FieldRule): string | undefined {
  if (text.trim() === '') {
    return rule.required ? 'required' : undefined;
  }
  const characterCount = [...text].length;
  if (characterCount < (rule.minLength ?? 0)) {
    return 'minLength';
  }
  if (characterCount > (rule.maxLength ?? Infinity)) {
    return 'maxLength';
  }
  return rule.pattern?.test(text) === false ? 'pattern' : undefined;
}
