import type { ReactNode } from 'react';

type Props = {
  label: string;
  fileId?: string;
  onChange(fileId: string | undefined): void;
  errorText?: string;
};

/** Stores a drawn signature on the phone. Call `queueUploads` once the record is queued. */
export function SignatureField(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}
