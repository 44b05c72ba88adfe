import type { ReactNode } from 'react';

type Props = {
  label: string;
  fileIds: string[];
  maxCount: number;
  onChange(fileIds: string[]): void;
  errorText?: string;
  size?: 'thumbnails' | 'large';
};

/** Takes photos, resizes them and stores them on the phone. Call `queueUploads` once the record is queued. */
export function PhotoField(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}
