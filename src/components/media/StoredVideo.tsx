import type { ReactNode } from 'react';

type Props = { fileId: string; accessibilityLabel: string; onEnd?(): void };

export function StoredVideo(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}
