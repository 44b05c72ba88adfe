import type { ReactNode } from 'react';

export function RecapShortcut(): ReactNode {
  return null; // UNIMPLEMENTED
}
