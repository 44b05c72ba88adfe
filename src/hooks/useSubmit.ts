import { useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { toApiError } from '../api/apiError';

export type Submission = {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. Show it with `ErrorBanner`. */
  error?: unknown;
};

/** Validates a form and saves it once. The server's field errors appear beside their fields. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
): Submission {
  const [error, setError] = useState<unknown>();
  const isSavingRef = useRef(false);

  const handleValidValues = async (values: Values): Promise<void> => {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setError(undefined);
    try {
      await save(values);
    } catch (failure) {
      const fieldErrors = toApiError(failure).fieldErrors.filter(
        ({ field }) => typeof get(values, field) === 'string',
      );
      fieldErrors.forEach(({ field, code }) =>
        form.setError(field as FieldPath<Values>, { type: code }, { shouldFocus: true }),
      );
      setError(fieldErrors.length === 0 ? failure : undefined);
    } finally {
      isSavingRef.current = false;
    }
  };
  return {
    submit: () => form.handleSubmit(handleValidValues)(),
    isSubmitting: form.formState.isSubmitting,
    error,
  };
}
