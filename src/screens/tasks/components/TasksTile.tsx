import type { ReactNode } from 'react';

export function TasksTile(): ReactNode {
  return null; // UNIMPLEMENTED
}
