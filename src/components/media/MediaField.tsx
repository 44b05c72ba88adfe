import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../AppText';
import { Column } from '../Layout';

type Props = PropsWithChildren<{ label: string; errorText?: string; isLabelHidden?: boolean }>;

/** Like `Field`, but screen readers read its label, because the buttons inside have labels of their own. */
export function MediaField({ label, errorText, isLabelHidden, children }: Props): ReactNode {
  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {errorText ? (
        <AppText variant="caption" role="alert" tone="danger">
          {errorText}
        </AppText>
      ) : null}
    </Column>
  );
}
