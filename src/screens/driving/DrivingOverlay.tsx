import type { ReactNode } from 'react';

export function DrivingOverlay(): ReactNode {
  return null; // UNIMPLEMENTED
}
