import type { ReactNode } from 'react';

export type UploadedFile = { fileId: string; mimeType: string; name: string };

type Props = {
  label: string;
  accept: ('image' | 'video' | 'pdf')[];
  file?: UploadedFile;
  onChange(file: UploadedFile | undefined): void;
  errorText?: string;
};

/** Picks a file and uploads it at once. */
export function UploadField(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}
