import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../AppText';
import { Column } from '../Layout';

export type FieldProps = { label: string; hint?: string; errorText?: string };

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  errorText,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {errorText || hint ? (
        <AppText
          variant="caption"
          role={errorText ? 'alert' : undefined}
          tone={errorText ? 'danger' : undefined}
          color="muted"
        >
          {errorText ?? hint}
        </AppText>
      ) : null}
    </Column>
  );
}
