import type { ReactNode } from 'react';

export function DocumentsTile(): ReactNode {
  return null; // UNIMPLEMENTED
}
