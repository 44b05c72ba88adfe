import type { ReactNode } from 'react';

export function TrainingSection(): ReactNode {
  return null; // UNIMPLEMENTED
}
