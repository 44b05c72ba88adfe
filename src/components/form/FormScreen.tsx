import type { PropsWithChildren, ReactNode } from 'react';
import type { Submission } from '../../hooks/useSubmit';
import { Button } from '../Button';
import { StackHeader } from '../Headers';
import { Screen } from '../Screen';
import { ErrorBanner } from '../States';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  submitLabel: string;
  submission: Submission;
}>;

/** A pushed screen of fields, with its submit button and any failure above the keyboard. */
export function FormScreen({
  title,
  subtitle,
  submitLabel,
  submission,
  children,
}: Props): ReactNode {
  const footer = (
    <>
      <ErrorBanner error={submission.error} />
      <Button label={submitLabel} isLoading={submission.isSubmitting} onPress={submission.submit} />
    </>
  );
  return (
    <Screen header={<StackHeader title={title} subtitle={subtitle} />} footer={footer}>
      {children}
    </Screen>
  );
}
