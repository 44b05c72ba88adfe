import type { ReactNode } from 'react';

type Props = {
  fileId: string;
  accessibilityLabel: string;
  size: 'thumbnail' | 'full' | 'signature';
};

/** Shows the phone's copy of a file, or downloads it. Pressing it opens it full screen. */
export function StoredImage(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}
