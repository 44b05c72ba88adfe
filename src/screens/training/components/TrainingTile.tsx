import type { ReactNode } from 'react';

export function TrainingTile(): ReactNode {
  return null; // UNIMPLEMENTED
}
