import type { ReactNode } from 'react';

type Props = { title: string; onCaptured(fileId: string): void; onClose(): void };

/** Takes one photo while it is mounted. */
export function CameraSheet(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}
